import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PLANTED_BUGS } from './bugs.ts';

const inProject = (path: string): URL => new URL(`../../../${path}`, import.meta.url);

test.each(PLANTED_BUGS)('can still be planted: $name', ({ file, right, caughtBy }) => {
  expect(readFileSync(inProject(file), 'utf8').split(right)).toHaveLength(2);
  expect(caughtBy).not.toEqual([]);
  expect(caughtBy.filter((name) => !existsSync(inProject(name)))).toEqual([]);
});
