import type { ImportKind } from '@field-service/domain';
import { IMPORT_FIELDS } from '@field-service/domain';
import { Refusal } from '../refusal.ts';

/** Headings and keywords are compared without case, spaces or punctuation. */
export const squash = (words: string): string =>
  words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** By field, the headings that may hold it, the likeliest first. */
export function wantedHeadings(kind: ImportKind, map: Record<string, string>): Map<string, string[]> {
  const fields: Record<string, { aliases: string[] }> = IMPORT_FIELDS[kind];
  const unknown = Object.keys(map).find((field) => !Object.hasOwn(fields, field));
  if (unknown)
    throw new Refusal(
      400,
      'invalid',
      `There is no field "${unknown}". The fields are ${Object.keys(fields).join(', ')}.`,
    );
  return new Map(
    Object.entries(fields).map(([field, { aliases }]) => {
      const names = field in map ? [map[field] as string] : aliases.includes(field) ? aliases : [field, ...aliases];
      return [field, names.map(squash).filter(Boolean)];
    }),
  );
}

/** The place of each field's column, and what stands in the way of reading the file. */
export function matchColumns(
  kind: ImportKind,
  map: Record<string, string>,
  headings: string[],
): { places: Map<string, number>; faults: string[] } {
  const squashed = headings.map(squash);
  const places = new Map<string, number>();
  const faults: string[] = [];
  const fields: Record<string, { required: boolean }> = IMPORT_FIELDS[kind];
  for (const [field, names] of wantedHeadings(kind, map)) {
    const name = names.find((candidate) => squashed.includes(candidate));
    if (name) places.set(field, squashed.indexOf(name));
    if (name && squashed.lastIndexOf(name) !== places.get(field))
      faults.push(`Two columns are headed "${headings[squashed.indexOf(name)]}". Rename or remove one.`);
    if (!name && map[field]) faults.push(`There is no column "${map[field]}" for ${field}.`);
    else if (!name && fields[field]?.required)
      faults.push(`No column holds the ${field}. Choose one of: ${headings.filter(Boolean).join(', ').slice(0, 500)}.`);
  }
  return { places, faults };
}
