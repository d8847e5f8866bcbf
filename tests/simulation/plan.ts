// What one run does, as plain data, so that fast-check can shrink a failing run to its cause.
import * as fc from 'fast-check';

const weighted = <Name extends string>(weights: Record<Name, number>): fc.Arbitrary<Name> =>
  fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name as Name), weight })),
  );

const FATES = {
  delivered: 10,
  dropped: 1,
  replyLost: 2,
  twiceAtOnce: 1,
  repeatedLater: 1,
  late: 1,
  slowRequest: 2,
  slowReply: 2,
  failsBefore: 1,
  failsAfter: 1,
  loginPage: 1,
};
export type Fate = keyof typeof FATES;

const ACTIONS = {
  sync: 10,
  edit: 12,
  capture: 5,
  removePhoto: 1,
  submit: 8,
  reopen: 1,
  startJob: 1,
  editMaterials: 4,
  photographMaterials: 1,
  submitMaterials: 3,
  decide: 10,
  message: 4,
  clip: 2,
  freeSpace: 1,
  assign: 1,
  reassign: 3,
  cancel: 1,
  publish: 1,
  opsMessage: 1,
  changeRegions: 1,
  toggleSignal: 3,
  setClock: 2,
  switchUser: 2,
  release: 4,
  wait: 2,
  restart: 1,
  backup: 1,
  restore: 1,
};
export type Action = keyof typeof ACTIONS;

const MISHAPS = { killedBefore: 1, killedAfter: 1, diskFull: 1 };

/** Strikes a phone after that many more uses of its database, files or network. */
export type Mishap = { kind: keyof typeof MISHAPS; after: number };

/** `who`, `what` and `how` each choose among whatever is possible at that moment. */
export type Step = { action: Action; who: number; what: number; how: number; fates: Fate[]; mishap: Mishap | null };

const choice = fc.noBias(fc.nat(59));
const mishap = fc.record({ kind: weighted(MISHAPS), after: fc.noBias(fc.oneof(fc.nat(10), fc.nat(70))) });

const step: fc.Arbitrary<Step> = fc.record({
  action: weighted(ACTIONS),
  who: choice,
  what: choice,
  how: choice,
  fates: fc.array(weighted(FATES), { maxLength: 3 }),
  mishap: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, { arbitrary: mishap, weight: 1 }),
});

export const plans: fc.Arbitrary<Step[]> = fc.noBias(fc.array(step, { maxLength: 100, size: 'max' }));
