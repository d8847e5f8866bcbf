// What approving a visit does to the equipment. The server finds the units and stores the outcome.

import { normalSerial } from '../forms/values.ts';
import type { EquipmentStatus, JobType } from '../records/basics.ts';
import type { Equipment } from '../records/pulled.ts';
import type { VisitReport } from './report.ts';

export const UNIT_FACTS = [
  'installedOn',
  'inServiceOn',
  'agreement',
  'lastServicedOn',
  'condition',
  'brand',
  'configuration',
  'grade',
  'refurbishedOn',
  'missingSince',
  'whereabouts',
  'retiredOn',
  'replaces',
  'replacedBy',
] as const;
export type UnitFacts = Partial<Record<(typeof UNIT_FACTS)[number], string>>;

export type Unit = Equipment & {
  facts: UnitFacts;
  /** The time of the latest approved visit that moved it, and of the latest of any kind; 0 for none. */
  movedAt: number;
  visitedAt: number;
};

export type UnitChange = { before: Unit | null; after: Unit };

export const CLASHES = {
  unknown_unit: 'No unit with this serial is known yet.',
  unit_elsewhere: 'This unit is not recorded at this outlet.',
  serial_live_elsewhere: 'This serial is in use at another outlet.',
  unit_retired: 'This unit has been scrapped.',
  moved_since: 'A later visit has already moved this unit.',
  no_serial: 'The new unit has no readable serial.',
  unknown_destination: 'The destination outlet is not known.',
} as const;
export type Clash = keyof typeof CLASHES;

export type Situation = {
  outletId: string;
  /** When the work was done, and on which day of the calendar. */
  at: number;
  day: string;
  linkedUnitId: string | null;
  /** Every unit at the outlet, the job's own, and any with a serial that the visit names. */
  units: readonly Unit[];
  destinationKnown: boolean;
  /** For a unit that the visit brings into the records. */
  newId: string;
};

type Outcome = UnitChange[] | Clash;
type Update = Partial<Omit<Unit, 'id' | 'facts'>> & { facts?: { [Name in keyof UnitFacts]?: string | null } };

const isLive = (unit: Unit): boolean => unit.status === 'installed' || unit.status === 'in_service';

const withSerial = ({ units }: Situation, serial: string | null): Unit | undefined =>
  serial ? units.find((unit) => unit.serial && normalSerial(unit.serial) === normalSerial(serial)) : undefined;

/** A visit that is approved after a later one only fills gaps, so that the order of approvals does not matter. */
function change({ at, newId }: Situation, before: Unit | undefined, { facts = {}, ...columns }: Update): UnitChange {
  const unit: Unit = before ?? {
    id: newId,
    outletId: null,
    serial: null,
    model: '',
    status: 'surveyed',
    facts: {},
    movedAt: 0,
    visitedAt: 0,
  };
  const given = Object.entries(facts).filter(([, value]) => value !== undefined);
  const merged =
    at >= unit.visitedAt ? [...Object.entries(unit.facts), ...given] : [...given, ...Object.entries(unit.facts)];
  const kept = Object.entries(Object.fromEntries(merged)).filter(([, value]) => value !== null);
  const moved = columns.outletId !== undefined && columns.outletId !== unit.outletId;
  return {
    before: before ?? null,
    after: {
      ...unit,
      ...columns,
      facts: Object.fromEntries(kept),
      movedAt: moved ? at : unit.movedAt,
      visitedAt: Math.max(at, unit.visitedAt),
    },
  };
}

/** The unit that was worked on. A serial that matches no unit is taken for a slip if the job names one. */
function findWorkedUnit(report: VisitReport, situation: Situation): Unit | undefined {
  const { units, linkedUnitId, outletId } = situation;
  const here = units.filter((unit) => unit.outletId === outletId && isLive(unit));
  // A survey or an installation is not about a unit that already stands there.
  const bringsUnit = report.jobType === 'recce' || report.jobType === 'installation';
  const sole = !bringsUnit && here.length === 1 && !(report.serial && here[0]?.serial) ? here[0] : undefined;
  return withSerial(situation, report.serial) ?? units.find(({ id }) => id === linkedUnitId) ?? sole;
}

/** Puts a known or new unit at the outlet, in the place of the survey's placeholder if it has none of its own. */
function bringIn(
  situation: Situation,
  serial: string | null,
  model: string | null,
  update: Update,
  linked?: Unit,
): Outcome {
  const { units, outletId, at } = situation;
  const known = withSerial(situation, serial) ?? (serial && linked?.serial ? undefined : linked);
  const placeholder = units.find((unit) => unit.outletId === outletId && unit.status === 'surveyed' && !unit.serial);
  if (known?.facts.retiredOn) return 'unit_retired';
  if (known?.outletId && known.outletId !== outletId && isLive(known)) return 'serial_live_elsewhere';
  if (known && known.movedAt > at) return 'moved_since';
  const unit = known ?? placeholder;
  const placed = change(situation, unit, {
    ...update,
    outletId,
    serial: unit?.serial ?? serial,
    model: model ?? unit?.model ?? '',
    ...(unit?.status === 'in_service' && { status: 'in_service' }),
    facts: { installedOn: situation.day, whereabouts: null, missingSince: null, ...update.facts },
  });
  const spare =
    placeholder && placeholder !== unit ? [change(situation, placeholder, { status: 'removed', outletId: null })] : [];
  return [placed, ...spare];
}

const takenOut = ({ day }: Situation, whereabouts: string, facts: Update['facts'] = {}): Update => ({
  status: 'removed',
  outletId: null,
  facts: { ...facts, whereabouts, retiredOn: whereabouts === 'scrap' ? day : undefined },
});

function replace(report: VisitReport, situation: Situation, old: Unit): Outcome {
  if (!report.newSerial) return 'no_serial';
  if (withSerial(situation, report.newSerial) === old) return 'serial_live_elsewhere';
  const { agreement } = old.facts;
  const facts = { agreement, inServiceOn: situation.day, replaces: old.serial ?? old.id };
  const brought = bringIn(situation, report.newSerial, report.model, { status: 'in_service', facts });
  if (typeof brought === 'string') return brought;
  const link = { replacedBy: report.newSerial };
  // The form asks where the old unit goes unless it was stolen.
  const update = old.outletId ? takenOut(situation, report.disposal ?? 'unknown', link) : { facts: link };
  return [change(situation, old, update), ...brought];
}

function updateOf(report: VisitReport, situation: Situation, unit: Unit): Update {
  const { day } = situation;
  const verdict = report.verdict ?? undefined;
  switch (report.jobType) {
    case 'deployment':
      return {
        status: isLive(unit) ? 'in_service' : unit.status,
        facts: { inServiceOn: day, agreement: report.agreement ?? undefined },
      };
    case 'amc':
      return { facts: { lastServicedOn: day, condition: verdict } };
    case 'changeover':
      return { facts: { brand: report.brand ?? undefined, configuration: report.configuration ?? undefined } };
    case 'refurbishment': {
      const facts = { grade: verdict, refurbishedOn: day };
      if (verdict === 'scrap') return takenOut(situation, 'scrap', facts);
      return report.inWorkshop ? takenOut(situation, 'stock', facts) : { facts };
    }
    default:
      if (verdict === 'to_depot') return takenOut(situation, 'depot');
      return report.destination ? { outletId: report.destination } : {};
  }
}

/** The changes that approval makes, the worked unit's first, or the clash that holds them back. */
export function planEffect(report: VisitReport, situation: Situation): Outcome {
  const { jobType, verdict } = report;
  const { units, outletId, at } = situation;
  const unit = findWorkedUnit(report, situation);
  if (report.failure) {
    if (unit?.outletId !== outletId) return [];
    const missing = report.failure === 'cooler_missing' && at >= unit.visitedAt;
    // Even a visit that changes nothing belongs to the unit's history.
    return [
      missing
        ? change(situation, unit, { facts: { missingSince: unit.facts.missingSince ?? situation.day } })
        : { before: unit, after: unit },
    ];
  }
  if (jobType === 'recce') {
    // A placeholder is there already, or an installation that followed the survey was approved before it.
    const needless = units.some(
      (other) => other.outletId === outletId && (other.status === 'surveyed' || other.movedAt > at),
    );
    return verdict === 'unsuitable' || needless ? [] : [change(situation, undefined, { outletId })];
  }
  if (jobType === 'installation') {
    const linked = units.find(({ id }) => id === situation.linkedUnitId);
    return verdict === 'cannot_install'
      ? []
      : bringIn(situation, report.serial, report.model, { status: 'installed' }, linked);
  }
  if (!unit) return 'unknown_unit';
  if (report.destination && !situation.destinationKnown) return 'unknown_destination';
  const update = jobType === 'replacement' ? null : updateOf(report, situation, unit);
  if (unit.movedAt > at) {
    // A replaced unit's overhaul may be approved first, and the new unit must still come in.
    if (update ? update.outletId !== undefined : unit.outletId !== null || unit.facts.replacedBy) return 'moved_since';
  } else if (unit.facts.retiredOn) {
    return 'unit_retired';
  } else if (!(unit.outletId === outletId && isLive(unit)) && !(report.inWorkshop && unit.outletId === null)) {
    return 'unit_elsewhere';
  }
  if (!update) return replace(report, situation, unit);
  // Whatever the work, the unit has been seen, and perhaps its plate read for the first time.
  const seen = { serial: unit.serial ?? report.serial, facts: { missingSince: null, ...update.facts } };
  return [change(situation, unit, { ...update, ...seen })];
}

/** What a reviewer is shown of an effect. Outlets are named, since a phone may not hold them. */
export type EffectSummary = {
  state: 'planned' | 'applied' | 'held' | 'reversed' | 'dismissed';
  clash: Clash | null;
  followUp: JobType | null;
  units: {
    id: string;
    serial: string | null;
    status: [before: EquipmentStatus | null, after: EquipmentStatus];
    outlet: [before: string | null, after: string | null];
    /** The facts that the visit sets. */
    facts: UnitFacts;
  }[];
};
