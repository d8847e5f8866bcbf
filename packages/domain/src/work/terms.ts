// What the server tells a technician to do. It seals these terms, and work comes back under the ones that it was done on.

/** Where a round is done, on which unit and with which version of the form. */
export type Terms = { outletId: string; equipmentId: string | null; templateId: string };

export const termsOf = ({ outletId, equipmentId, templateId }: Terms): Terms => ({ outletId, equipmentId, templateId });

export const haveSameTerms = (one: Terms, other: Terms): boolean =>
  one.outletId === other.outletId && one.equipmentId === other.equipmentId && one.templateId === other.templateId;

/** A job's seal starts with its `givenAt`, so that two can be put in order. One of 0.1.0 does not, and comes before all. */
export const givenAtOf = (seal: string): number => (seal.includes('.') ? Number.parseInt(seal, 36) : -1);
