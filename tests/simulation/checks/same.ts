import assert from 'node:assert/strict';

export function same(label: string, found: unknown, expected: unknown): void {
  assert.deepEqual(
    found,
    expected,
    `${label}\nfound    ${JSON.stringify(found)}\nexpected ${JSON.stringify(expected)}`,
  );
}

export const none = (label: string, found: unknown[]): void => same(label, found, []);

export const repeatsIn = (keys: unknown[]): unknown[] => keys.filter((key, index) => keys.indexOf(key) !== index);
