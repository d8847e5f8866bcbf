import { expect, test } from 'vitest';
import { checkField, checkForm, missedBand } from './validation.ts';
import { visibleForm } from './visibility.ts';

const field = (kind, more = {}) => ({ key: 'answer', kind, label: { en: 'Answer' }, required: true, ...more });

test.each([
  ['number', { min: 0, max: 480 }, 0, undefined],
  ['number', { min: 0, max: 480 }, 480, undefined],
  ['number', { min: 0, max: 480 }, 480.1, 'above_max'],
  ['number', { min: 0, max: 480 }, -1, 'below_min'],
  ['number', { integer: true }, 1.5, 'not_whole'],
  ['number', {}, '1,250', 'ambiguous_number'],
  ['number', { required: false }, '1.2.3', 'not_a_number'],
  ['text', {}, '  ', 'required'],
  ['text', { input: 'digits' }, '०९८', undefined],
  ['text', { input: 'digits' }, '98a', 'digits_only'],
  ['text', { min: 4 }, 'abc', 'too_short'],
  ['checkbox', {}, false, 'must_tick'],
  ['choice', { options: ['yes', 'no'] }, 'maybe', 'unknown_option'],
  ['multi_choice', { options: ['fan'] }, [], 'required'],
  ['photo', {}, [], 'required'],
  ['photo', { min: 2 }, ['a', 'a'], 'too_few_photos'],
  ['photo', {}, Array.from({ length: 21 }, (_, index) => `p${index}`), 'too_many_photos'],
  ['before_after', {}, { before: 'a', after: null }, 'missing_after'],
  ['before_after', { required: false }, { before: null, after: 'a' }, 'missing_before'],
  ['signature', {}, { signerName: ' ', strokes: 1, mediaId: 'a' }, 'missing_signer'],
  ['signature', {}, { signerName: 'Asha', strokes: 0, mediaId: 'a' }, 'missing_signature'],
  ['gps', {}, { lat: 91, lng: 0, accuracyM: 5, capturedAt: 1 }, 'wrong_shape'],
  ['gps', {}, { lat: 12, lng: 77, accuracyM: 900, capturedAt: 1 }, undefined],
])('a %s field with %j answered %j has the fault %s', (kind, more, answer, code) => {
  expect(checkField(field(kind, more), { answer })?.code).toBe(code);
});

test('a reading outside its healthy band is noted and blocks nothing', () => {
  const cabinet = field('number', { max: 60, healthy: [{ min: 1, max: 8 }] });
  expect(checkField(cabinet, { answer: 28 })).toBeNull();
  expect(missedBand(cabinet, { answer: 28 })).toEqual({ min: 1, max: 8 });
  expect(missedBand(cabinet, { answer: 8 })).toBeUndefined();
});

test('a hidden field is not required', () => {
  const fields = [
    field('choice', { key: 'powered', options: ['yes', 'no'] }),
    field('number', { showIf: { field: 'powered', in: ['yes'] } }),
  ];
  const faults = (powered) => checkForm(visibleForm([{ id: 'run', title: { en: 'Run' }, fields }], { powered }));
  expect(faults('no')).toEqual([]);
  expect(faults('yes')).toMatchObject([{ code: 'required', stepIndex: 0 }]);
});
