// What one run does, as plain data, so that fast-check can shrink a failing run to its cause.
import * as fc from 'fast-check';

const weighted = <Name extends string>(weights: Record<Name, number>): fc.Arbitrary<Name> =>
  fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name as Name), weight })),
  );

const FATES = {
  delivered: 10,
  stalls: 3,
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
  sync: 8,
  allSync: 2,
  edit: 10,
  editOnTwoPhones: 1,
  capture: 5,
  removePhoto: 1,
  submit: 8,
  reopen: 1,
  startJob: 1,
  editMaterials: 4,
  photographMaterials: 1,
  submitMaterials: 3,
  decide: 10,
  wholeVisit: 1,
  message: 4,
  clip: 2,
  openFile: 1,
  freeSpace: 1,
  failUploads: 1,
  signOut: 1,
  switchUser: 2,
  copyPhone: 1,
  assign: 1,
  assignOnUnit: 1,
  reassign: 3,
  cancel: 1,
  publish: 1,
  opsMessage: 1,
  changeRegions: 1,
  addOutlet: 1,
  editOutlet: 1,
  addUnit: 1,
  editUnit: 1,
  setContract: 1,
  signDeviceOut: 1,
  toggleSignal: 3,
  setClock: 2,
  release: 5,
  wait: 2,
  nextDay: 1,
  restart: 1,
  backup: 1,
  restore: 1,
};
export type Action = keyof typeof ACTIONS;

/** A fault that takes five particular steps is too rare in an even mix, so most runs have more of some related actions. */
const THEMES: Record<string, Partial<Record<Action, number>>> = {
  even: {},
  equipment: {
    assignOnUnit: 22,
    wholeVisit: 36,
    startJob: 4,
    addOutlet: 6,
    addUnit: 5,
    editUnit: 6,
    setContract: 5,
    nextDay: 6,
    publish: 6,
    cancel: 5,
    allSync: 12,
    restore: 7,
  },
  regions: {
    changeRegions: 16,
    editOutlet: 14,
    editUnit: 5,
    startJob: 8,
    submit: 18,
    decide: 18,
    openFile: 8,
    toggleSignal: 12,
    allSync: 10,
  },
  erasing: {
    signOut: 14,
    freeSpace: 14,
    failUploads: 5,
    signDeviceOut: 6,
    capture: 22,
    wholeVisit: 10,
    submit: 14,
    restore: 12,
    allSync: 8,
  },
  devices: { editOnTwoPhones: 20, edit: 24, copyPhone: 5, submit: 14, toggleSignal: 8, allSync: 8 },
};

const MISHAPS = { killedBefore: 1, killedAfter: 1, diskFull: 1 };

/** Strikes a phone after that many more uses of its database, files or network. */
export type Mishap = { kind: keyof typeof MISHAPS; after: number };

/** After a step its requests are answered in turn, or overlap in the server, or are still under way at the next step. */
const PACES = { inTurn: 4, overlapped: 2, hurried: 2 };

/** `who`, `what` and `how` each choose among whatever is possible at that moment. */
export type Step = {
  action: Action;
  who: number;
  what: number;
  how: number;
  fates?: Fate[];
  mishap?: Mishap | null;
  pace?: keyof typeof PACES;
};

const choice = fc.noBias(fc.nat(59));
const mishap = fc.record({ kind: weighted(MISHAPS), after: fc.noBias(fc.oneof(fc.nat(10), fc.nat(70))) });

const stepOf = (actions: Record<Action, number>): fc.Arbitrary<Step> =>
  fc.record({
    action: weighted(actions),
    who: choice,
    what: choice,
    how: choice,
    fates: fc.array(weighted(FATES), { maxLength: 3 }),
    mishap: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, { arbitrary: mishap, weight: 1 }),
    pace: weighted(PACES),
  });

export const plans: fc.Arbitrary<Step[]> = fc.noBias(
  fc.oneof(
    ...Object.values(THEMES).map((theme) =>
      fc.array(stepOf({ ...ACTIONS, ...theme }), { maxLength: 100, size: 'max' }),
    ),
  ),
);
