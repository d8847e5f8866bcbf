import { checkTemplate, type FieldDef, FieldKey, type Step } from '@field-service/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { keyFrom, renameField, replaceOption } from './template-edits.ts';

function sample() {
  const door: FieldDef = {
    key: 'door',
    kind: 'choice',
    label: { en: 'Door' },
    required: true,
    options: ['ok', 'torn'],
    optionLabels: { torn: { en: 'Torn', hi: 'फटा' } },
    flagOptions: ['torn'],
  };
  const gap: FieldDef = {
    key: 'gap',
    kind: 'number',
    label: { en: 'Gap' },
    required: true,
    showIf: { any: [{ all: [{ field: 'door', in: ['ok', 'torn'] }] }] },
    healthy: [{ max: 2, when: { field: 'door', notIn: ['torn'] } }],
  };
  const steps: Step[] = [{ id: 'check', title: { en: 'Check' }, fields: [door, gap] }];
  return { door, gap, steps };
}

test('nested rules and translations follow a renamed field and option', () => {
  const { door, gap, steps } = sample();
  renameField(steps, door, 'seal');
  replaceOption(steps, door, 'torn', 'split');
  expect(gap.showIf).toEqual({ any: [{ all: [{ field: 'seal', in: ['ok', 'split'] }] }] });
  expect(gap.healthy).toEqual([{ max: 2, when: { field: 'seal', notIn: ['split'] } }]);
  expect(door).toMatchObject({ flagOptions: ['split'], optionLabels: { split: { hi: 'फटा' } } });
  expect(checkTemplate('amc', steps)).toEqual([]);
});

test('a rule that loses its only option is reported, not dropped', () => {
  const { door, steps } = sample();
  replaceOption(steps, door, 'torn', null);
  expect(checkTemplate('amc', steps)).toMatchObject([
    { step: 0, field: 1, message: 'Its rule on "door" names no option.' },
  ]);
});

test('any label gives a free and valid key', () => {
  expect(keyFrom('Señal de tensión?', ['senal_de_tension'])).toBe('senal_de_tension_2');
  for (const label of ['दरवाज़ा', '16 A', 'Constructor', 'x'.repeat(200)])
    expect(v.is(FieldKey, keyFrom(label, ['k']))).toBe(true);
});
