// Reads coordinates as lists and maps write them.
import { distanceM, type Point, readTypedNumber, showPoint } from '@field-service/domain';
import { badRow, isBlank } from './cells.ts';

const SEXAGESIMAL = /^(-?)(\d+)\s*[°º]\s*([0-5]?\d(?:[.,]\d+)?)\s*['′’]\s*(?:([0-5]?\d(?:[.,]\d+)?)\s*(?:["″”]|''))?$/;
const DEGREES = String.raw`[-−+]?\d{1,3}(?:[.,]\d+\s*°?|\s*[°º][\d\s.'′’"″”]*)\s*[NSEW]?`;
/** A survey tool adds height and accuracy after the pair. */
const PAIR = new RegExp(String.raw`^\(?(${DEGREES})(?:[,;/]\s*|\s)(${DEGREES})(?:\s-?[\d.]+){0,2}\)?$`, 'i');
const WKT_POINT = /^POINT\s*Z?\s*\(\s*(?<lng>[-\d.]+)\s+(?<lat>[-\d.]+)[-\d.\s]*\)$/i;
const MAP_LINK = /^https?:\S+[?&](?:q|query|ll)=(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;
const LONGEST_CELL = 300;

/** Hardly a shop lies nearer to a pole, but most of India would with its coordinates swapped. */
const POLAR_DEGREES = 72;
const FAR_AWAY_M = 3_000_000;

/** Seven decimals are a centimetre, and a spreadsheet's rounding lies beyond them. */
export const roundDegrees = (degrees: number | null): number | null => degrees && Number(degrees.toFixed(7));

/** No coordinate reaches a thousand, so a comma can only be a decimal mark. */
function toNumber(typed: string): number {
  const [, sign, degrees, minutes = '0', seconds = '0'] = typed.match(SEXAGESIMAL) ?? [];
  if (degrees) return (sign ? -1 : 1) * (Number(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600);
  const read = readTypedNumber(typed.normalize('NFKC'));
  if (read.kind === 'number') return read.value;
  if (read.kind === 'ambiguous') return read.readings[1];
  return /^-?[\d.,]+e[-+]?\d+$/i.test(typed) ? Number(typed.replace(',', '.')) : Number.NaN;
}

export function readDegrees(cell: string, field: 'lat' | 'lng'): number | null {
  if (isBlank(cell)) return null;
  if (isPosition(cell)) throw badRow(`${field}: "${cell}" holds both coordinates. Choose its column as the position.`);
  const [sides, most] = field === 'lat' ? [/^[NS]|[NS]$/i, 90] : [/^[EW]|[EW]$/i, 180];
  const value = toNumber(
    cell
      .replace(sides, '')
      .trim()
      .replace(/ ?[°º]$/, ''),
  );
  if (!(Math.abs(value) <= most)) {
    const advice = Math.abs(value) <= 180 ? ' Are latitude and longitude swapped?' : '';
    throw badRow(`${field}: "${cell}" is not a number of degrees from -${most} to ${most}.${advice}`);
  }
  return roundDegrees(/[SW]/i.test(cell) ? -Math.abs(value) : value);
}

function matchPosition(cell: string): string[] | undefined {
  if (cell.length > LONGEST_CELL) return undefined;
  const point = cell.match(WKT_POINT)?.groups;
  if (point) return [point.lat, point.lng] as string[];
  return (cell.match(PAIR) ?? cell.match(MAP_LINK))?.slice(1).map((part) => part.trim());
}

export const isPosition = (cell: string): boolean => matchPosition(cell) !== undefined;

/** The latitude and longitude of a cell that holds both, in that order unless its heading gives the other. */
export function splitPosition(cell: string, heading: string): string[] {
  if (isBlank(cell) || /^[0,; ]+$/.test(cell)) return [];
  const parts = matchPosition(cell);
  if (!parts) throw badRow(`position: "${cell}" is not a latitude and longitude, as 12.9716, 77.5946.`);
  return PAIR.test(cell) && /(lon|lng).*lat|^x\W*y$/i.test(heading) ? parts.reverse() : parts;
}

const median = (numbers: number[]): number => numbers.sort((one, other) => one - other)[numbers.length >> 1] ?? 0;

/** Returns a function that refuses a pin which lies far from a file's others, but would not with its halves swapped. */
export function swapCheck(pins: Point[]): (pin: Point) => void {
  const sound = pins.filter(({ lat }) => Math.abs(lat) <= POLAR_DEGREES);
  const middle = { lat: median(sound.map(({ lat }) => lat)), lng: median(sound.map(({ lng }) => lng)) };
  const isClustered = sound.filter((pin) => distanceM(middle, pin) < FAR_AWAY_M).length > sound.length * 0.7;
  return (pin) => {
    const distance = distanceM(middle, pin);
    const isStray =
      isClustered && distance > FAR_AWAY_M && distanceM(middle, { lat: pin.lng, lng: pin.lat }) < distance / 3;
    if ((isStray || Math.abs(pin.lat) > POLAR_DEGREES) && Math.abs(pin.lng) <= POLAR_DEGREES)
      throw badRow(`Latitude and longitude look swapped in ${showPoint(pin)}. Exchange them, or their columns.`);
  };
}
