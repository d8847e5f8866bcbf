// How a schema says what is wrong, wherever it has no words of its own. The library's are meant for programmers.
import * as v from 'valibot';
import { showCount } from '../limits.ts';

type Issue = v.BaseIssue<unknown>;

const FIXED: Record<string, string> = {
  string: 'must be text',
  number: 'must be a number',
  finite: 'must be a number',
  boolean: 'must be true or false',
  array: 'must be a list',
  integer: 'must be a whole number',
  safe_integer: 'must be a whole number of at most 15 digits',
  digits: 'takes digits only',
  non_empty: 'must not be empty',
  parse_json: 'must be JSON text',
  url: 'must be a web address',
};

const NAMED_VALUES = ['object', 'strict_object', 'loose_object', 'object_with_rest', 'record', 'variant'];

/** How far an alternative got: the deeper its fault lies, and the more exact it is, the likelier it was meant. */
const progressOf = ({ path, input, kind }: Issue): number =>
  4 * (path?.length ?? 0) + (input === undefined ? 0 : 2) + (kind === 'validation' ? 1 : 0);

/** When a value fits none of several shapes, its fault in the one that it was meant to have. */
const likeliestOf = ({ issues }: Issue): Issue | undefined =>
  issues?.reduce((best, issue) => (progressOf(issue) > progressOf(best) ? issue : best));

function wordsFor(issue: Issue): string {
  const { type, input, expected, received, requirement } = issue;
  const limit = typeof requirement === 'number' ? showCount(requirement) : String(requirement);
  const units = typeof input === 'string' ? 'characters' : 'items';
  if (input === undefined) return 'is missing';
  if (expected === 'never') return 'is not known here';
  if (expected?.includes('"') || type === 'picklist')
    return `must be ${expected?.includes('|') ? 'one of ' : ''}${expected?.replace(/[()"]/g, '').replace(/ \| /g, ', ')}`;
  if (NAMED_VALUES.includes(type)) return 'must be a JSON object';
  switch (type) {
    case 'max_length':
      return `takes at most ${limit} ${units}, but has ${showCount(Number(received))}`;
    case 'min_length':
      return requirement === 1 ? 'must not be empty' : `needs at least ${limit} ${units}`;
    case 'max_entries':
      return `takes at most ${limit} entries`;
    case 'max_value':
      return `must be at most ${limit}`;
    case 'min_value':
      return `must be at least ${limit}`;
    case 'literal':
      return `must be ${expected}`;
    default:
      return FIXED[type] ?? 'is not allowed here';
  }
}

v.setGlobalMessage((issue) => likeliestOf(issue)?.message ?? wordsFor(issue));

function placeOf(issue: Issue): string[] {
  const cause = likeliestOf(issue);
  const own = v.getDotPath(issue);
  return [...(own ? [own] : []), ...(cause?.message === issue.message ? placeOf(cause) : [])];
}

/** The first problem that a schema found, with the place where it found it. */
export function describeIssues([issue]: readonly [Issue, ...Issue[]]): string {
  const place = placeOf(issue).join('.').slice(0, 200);
  const message = issue.message.slice(0, 200);
  return place ? `${place}: ${message}` : message;
}
