import { expect, test } from 'vitest';
import { readTypedNumber } from './typed-number.ts';

test.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  ['२३०', 230],
  ['٢٣٠', 230],
  ['௨௩௦', 230],
  ['0', 0],
  ['-0', 0],
  ['−18.5', -18.5],
  ['0,250', 0.25],
  ['12.', 12],
  ['1,25,000', 125_000],
  ['1,250.5', 1250.5],
])('%s is read as %d', (typed, value) => {
  expect(readTypedNumber(typed)).toEqual({ kind: 'number', value });
});

test('1,250 has two readings, so neither is taken', () => {
  expect(readTypedNumber('1,250')).toEqual({ kind: 'ambiguous', readings: [1250, 1.25] });
});

test.each(['1.2.3', '-', '1e3', '0x10', 'Infinity', '2 3', '--4'])('%s is not a number', (typed) => {
  expect(readTypedNumber(typed)).toEqual({ kind: 'invalid' });
});

test('spaces are no answer', () => {
  expect(readTypedNumber('  ')).toEqual({ kind: 'empty' });
});
