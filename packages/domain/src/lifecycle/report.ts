// What a visit's answers say about the equipment, read by the roles of their fields.

import type { FieldRole, Wording } from '../forms/template.ts';
import { answerByRole, fieldByRole, type VisibleForm } from '../forms/visibility.ts';
import type { JobType } from '../records/basics.ts';

/** By job type, the verdict options that approval acts on. */
export const VERDICTS: Partial<Record<JobType, readonly string[]>> = {
  recce: ['unsuitable'],
  installation: ['cannot_install'],
  amc: ['working', 'needs_workshop', 'needs_replacement'],
  refurbishment: ['scrap'],
  relocation: ['other_outlet', 'to_depot'],
};

export type VisitReport = {
  jobType: JobType;
  /** Null if the visit went ahead; otherwise the outcome that stopped it. */
  failure: string | null;
  verdict: string | null;
  /** The outcome of a failed visit, or else its verdict, in the form's own words. */
  result: Wording | null;
  inWorkshop: boolean;
} & Record<
  'serial' | 'newSerial' | 'model' | 'destination' | 'brand' | 'configuration' | 'agreement' | 'disposal',
  string | null
>;

export function readReport(jobType: JobType, form: VisibleForm): VisitReport {
  const read = (role: FieldRole): string | null => [answerByRole(form, role) ?? []].flat().join(', ').trim() || null;
  const failure = read('outcome') === 'can_proceed' ? null : read('outcome');
  const chosen = failure ?? read('verdict');
  const labels = fieldByRole(form, failure ? 'outcome' : 'verdict')?.optionLabels;
  return {
    jobType,
    failure,
    verdict: read('verdict'),
    result: chosen ? (labels?.[chosen] ?? { en: chosen }) : null,
    inWorkshop: read('place') === 'workshop',
    serial: read('serial'),
    newSerial: read('new_serial'),
    model: read('model'),
    destination: read('destination'),
    brand: read('brand'),
    configuration: read('configuration'),
    agreement: read('agreement'),
    disposal: read('disposal'),
  };
}

/** The job that a failed visit or a bad result calls for. */
export function followUpOf({ jobType, failure, verdict }: VisitReport): JobType | null {
  if (failure || (jobType === 'installation' && verdict === 'cannot_install')) return jobType;
  if (jobType !== 'amc' || verdict === null || verdict === 'working') return null;
  return verdict === 'needs_workshop' ? 'refurbishment' : verdict === 'needs_replacement' ? 'replacement' : 'amc';
}

/** The others survey a place or bring a new unit to it, so a unit that already stands there is not theirs. */
export const isForStandingUnit = (jobType: JobType): boolean =>
  !['recce', 'installation', 'deployment'].includes(jobType);
