import { missedBand } from '../forms/validation.ts';
import { type GeoTag, normalSerial, readValue } from '../forms/values.ts';
import { answerByRole, type VisibleForm } from '../forms/visibility.ts';
import { distanceM, type Point, pointOf } from '../geo.ts';
import { LIMITS, MINUTE } from '../limits.ts';

/** Something that a reviewer should look at. A flag never blocks a submission. */
export type Flag =
  | { code: 'off_site'; fieldKey: string; distanceM: number }
  | { code: 'no_pin'; fieldKey: string }
  | { code: 'rough_pin'; fieldKey: null; accuracyM: number }
  | { code: 'poor_accuracy'; fieldKey: string; accuracyM: number }
  | { code: 'mocked_location'; fieldKey: string }
  | { code: 'serial_mismatch'; fieldKey: string; expected: string; found: string }
  | { code: 'out_of_band'; fieldKey: string; value: number; min?: number; max?: number }
  | { code: 'flagged_option'; fieldKey: string; option: string }
  | { code: 'wrong_clock'; fieldKey: null; minutes: number }
  | { code: 'possible_duplicate'; fieldKey: null; outletName: string }
  | { code: 'reused_photo'; fieldKey: string; mediaId: string; match: PhotoMatch };

/** The earlier photo, on another job, that a photo repeats. */
export type PhotoMatch = {
  id: string;
  remoteKey: string;
  sizeBytes: number;
  capturedAt: number;
  jobId: string;
  outletName: string;
};

/** What the server knows about a visit besides its answers. */
export type VisitFacts = {
  outlet: Point | null;
  /** Set if the outlet's pin was captured in the field. */
  pinAccuracyM: number | null;
  destination: Point | null;
  serial: string | null;
  clockOffsetMs: number;
  /** For an outlet added in the field, the name of a known one that it may repeat. */
  duplicateOf: string | null;
};

const isRough = (accuracyM: number | null | undefined): boolean => (accuracyM ?? 0) > LIMITS.gpsAccuracyM;

function positionFlags(form: VisibleForm, facts: VisitFacts): Flag[] {
  const inWorkshop = answerByRole(form, 'place') === 'workshop';
  const toDestination = answerByRole(form, 'destination') !== null;
  const flags: Flag[] = [];
  for (const { key: fieldKey, kind, role } of form.fields) {
    const fix = kind === 'gps' ? readValue('gps', form.answers[fieldKey]) : null;
    if (!fix) continue;
    if (fix.mocked) flags.push({ code: 'mocked_location', fieldKey });
    if (fix.accuracyM > LIMITS.gpsAccuracyM)
      flags.push({ code: 'poor_accuracy', fieldKey, accuracyM: Math.round(fix.accuracyM) });
    // A workshop or a depot has no pin to be measured against.
    if (role === 'destination_gps' ? !toDestination : inWorkshop) continue;
    const pin = role === 'destination_gps' ? facts.destination : facts.outlet;
    const distance = pin && distanceM(pin, fix);
    if (distance === null) flags.push({ code: 'no_pin', fieldKey });
    else if (distance > LIMITS.offSiteM) flags.push({ code: 'off_site', fieldKey, distanceM: Math.round(distance) });
  }
  return flags;
}

function answerFlags({ fields, answers }: VisibleForm, facts: VisitFacts): Flag[] {
  const flags: Flag[] = [];
  for (const field of fields) {
    const fieldKey = field.key;
    const value = answers[fieldKey];
    const band = missedBand(field, answers);
    if (band && typeof value === 'number')
      flags.push({ code: 'out_of_band', fieldKey, value, min: band.min, max: band.max });
    for (const option of field.flagOptions ?? []) {
      if ([value].flat().includes(option)) flags.push({ code: 'flagged_option', fieldKey, option });
    }
    if (
      field.role === 'serial' &&
      facts.serial &&
      typeof value === 'string' &&
      normalSerial(value) !== normalSerial(facts.serial)
    ) {
      flags.push({ code: 'serial_mismatch', fieldKey, expected: facts.serial, found: value });
    }
  }
  return flags;
}

export function flagsOf(form: VisibleForm, facts: VisitFacts): Flag[] {
  const flags = [...positionFlags(form, facts), ...answerFlags(form, facts)];
  const clockError = Math.abs(facts.clockOffsetMs);
  if (clockError > LIMITS.clockErrorMs)
    flags.push({ code: 'wrong_clock', fieldKey: null, minutes: Math.round(clockError / MINUTE) });
  if (isRough(facts.pinAccuracyM))
    flags.push({ code: 'rough_pin', fieldKey: null, accuracyM: Math.round(facts.pinAccuracyM ?? 0) });
  if (facts.duplicateOf) flags.push({ code: 'possible_duplicate', fieldKey: null, outletName: facts.duplicateOf });
  return flags;
}

/** Where the technician stood on arrival. */
export function arrivalFix(form: VisibleForm): GeoTag | null {
  const field = form.fields.find(({ kind, role }) => kind === 'gps' && role !== 'destination_gps');
  return field ? readValue('gps', form.answers[field.key]) : null;
}

/** The position to which a reviewer may move the outlet's pin: a good fix, when the pin is missing or in doubt. */
export function offeredPin(
  form: VisibleForm,
  outlet: { lat: number | null; lng: number | null; accuracyM?: number | null } | null,
): Point | null {
  const pin = pointOf(outlet);
  const fix = arrivalFix(form);
  if (!fix || fix.mocked || fix.accuracyM > LIMITS.pinAccuracyM || answerByRole(form, 'place') === 'workshop')
    return null;
  const inDoubt =
    !pin ||
    isRough(outlet?.accuracyM) ||
    distanceM(pin, fix) > LIMITS.offSiteM ||
    answerByRole(form, 'pin_correct') === 'no';
  return inDoubt ? { lat: fix.lat, lng: fix.lng } : null;
}
