import { IMPORT_FIELDS, type ImportKind, type ImportOptions } from '@field-service/domain';
import { Refusal } from '../refusal.ts';
import { squash } from './cells.ts';
import { isPosition } from './coordinates.ts';
import { HEADINGS, type Headings } from './headings.ts';
import type { Score, Sheet } from './sheets.ts';

type Choices = Pick<ImportOptions, 'map' | 'defaults'>;

const ROWS_SAMPLED = 200;

const either = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** A heading may carry a remark, as in "Latitude (degrees)" or "Email [Required]". An export's "[key]" is none. */
const withoutRemark = (heading: string): string => squash(heading.replace(/\(.*?\)|\[[A-Z].*?\]/gs, ''));

/** By field, the headings that may hold it. */
function wantedHeadings(kind: ImportKind, { map, defaults }: Choices): Map<string, Required<Headings>> {
  const fields: Record<string, Headings> = HEADINGS[kind];
  const unknown = Object.keys({ ...map, ...defaults }).find((field) => !Object.hasOwn(fields, field));
  if (unknown)
    throw new Refusal(
      400,
      'invalid',
      `There is no field "${unknown}". The fields are ${Object.keys(fields).join(', ')}.`,
    );
  return new Map(
    Object.entries(fields).map(([field, known]) => {
      const { sure, maybe = [] }: Headings = field in map ? { sure: [map[field] as string] } : known;
      return [field, { sure: sure.map(squash).filter(Boolean), maybe: maybe.map(squash) }];
    }),
  );
}

export function scoreFor(kind: ImportKind, choices: Choices): Score {
  const wanted = [...wantedHeadings(kind, choices).values()].map(({ sure, maybe }) => [...sure, ...maybe]);
  return (cells) => {
    const headings = new Set([...cells.map(squash), ...cells.map(withoutRemark)]);
    // Far more rows of data say this than rows of headings.
    headings.delete('active');
    return wanted.filter((names) => names.some((name) => headings.has(name))).length;
  };
}

/** The places of the columns that fit a field best. More than one is for the user to settle. */
function findCandidates({ sure, maybe }: Required<Headings>, headings: string[]): number[] {
  const spellings = [headings.map(squash), headings.map(withoutRemark)];
  const tries = [...sure.map((name) => [name]), maybe].flatMap((names) =>
    spellings.map((spelt) => spelt.flatMap((heading, place) => (names.includes(heading) ? place : []))),
  );
  return tries.find((places) => places.length > 0) ?? [];
}

const sampleOf = ({ rows }: Sheet, place: number): string[] =>
  rows.slice(0, ROWS_SAMPLED).flatMap(({ cells }) => cells[place] || []);

/** Known by its cells, since a heading such as "Location" as often holds an address. */
function findPositions(sheet: Sheet): number[] {
  return [...sheet.heading.cells.keys()].filter((place) => {
    const cells = sampleOf(sheet, place);
    return cells.filter(isPosition).length > cells.length / 2;
  });
}

const countsRows = (cells: string[]): boolean =>
  cells.length > 1 && cells.every((cell, index) => cell === String(index + 1));

/** The place of each field's column, and what stands in the way of reading the file. */
export function matchColumns(
  kind: ImportKind,
  choices: Choices,
  sheet: Sheet,
): { places: Map<string, number>; faults: string[] } {
  const { map, defaults } = choices;
  const headings = sheet.heading.cells;
  const places = new Map<string, number>();
  const faults: string[] = [];
  const fields: Record<string, { required: boolean }> = IMPORT_FIELDS[kind];
  const offer = `Choose one of: ${headings.filter(Boolean).join(', ').slice(0, 500)}.`;
  for (const [field, { sure, maybe }] of wantedHeadings(kind, choices)) {
    const isSought = field === 'position' && !(field in map) && !places.has('lat') && !('lat' in map);
    const candidates = isSought
      ? findPositions(sheet)
      : findCandidates({ sure, maybe: defaults[field] ? [] : maybe }, headings);
    const names = [...new Set(candidates.map((place) => `"${headings[place]}"`))];
    const [place] = candidates;
    if (place === undefined) {
      if (map[field]) faults.push(`There is no column "${map[field]}" for ${field}. ${offer}`);
      else if (fields[field]?.required && !defaults[field]) faults.push(`No column holds the ${field}. ${offer}`);
    } else if (names.length > 1 && !map[field]) {
      faults.push(`The ${field} could be in ${either.format(names)}. Choose one.`);
    } else if (candidates.length > 1) {
      faults.push(`Two columns are headed ${names[0]}. Rename or remove one.`);
    } else if (field === 'serial' && !map.serial && countsRows(sampleOf(sheet, place))) {
      if (fields.serial?.required) faults.push(`${names[0]} only counts the rows. Choose the column of the serial.`);
    } else {
      places.set(field, place);
    }
  }
  return { places, faults };
}
