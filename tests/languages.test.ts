import { globSync, readFileSync } from 'node:fs';
import { LANGUAGES, REASONS } from '@field-service/domain';
import { expect, test } from 'vitest';
import { publishStarters } from '../apps/server/src/templates/starters/publish.ts';
import { useServer } from './support/phones.ts';

const LOCALES = 'apps/mobile/src/locales';

function textsOf(language: string): Map<string, string> {
  const flatten = (path, value) =>
    typeof value === 'string'
      ? [[path, value]]
      : Object.entries(value).flatMap(([key, inner]) => flatten(`${path}.${key}`, inner));
  return new Map(
    globSync('*.json', { cwd: `${LOCALES}/${language}` }).flatMap((file) =>
      flatten(file, JSON.parse(readFileSync(`${LOCALES}/${language}/${file}`, 'utf8'))),
    ),
  );
}

const placeholders = (text: string | undefined) => text?.match(/{{\w+}}/g)?.sort() ?? (text && []);

test.each(Object.keys(LANGUAGES))(
  '%s has every text of the interface, with its placeholders and plural forms',
  (language) => {
    const texts = textsOf(language);
    for (const [key, english] of textsOf('en')) {
      const forms = key.endsWith('_other')
        ? new Intl.PluralRules(language).resolvedOptions().pluralCategories.map((form) => key.replace(/other$/, form))
        : [key];
      for (const form of forms) expect(placeholders(texts.get(form)), form).toEqual(placeholders(english));
    }
  },
);

test('the starter forms are published in every language', async () => {
  const { services } = await useServer();
  await services.write(publishStarters);
  const templates = await services.db.selectFrom('form_templates').select('steps').execute();
  expect(templates).toHaveLength(8);
  for (const { steps } of templates) {
    JSON.parse(steps, (_key, value) => {
      if (value?.en) expect(Object.keys(value).sort(), value.en).toEqual(Object.keys(LANGUAGES).sort());
      return value;
    });
  }
});

test('every reason that the server gives, and every failure that the phone raises, has words', () => {
  const sources = globSync('{packages/client,apps/mobile}/src/**/*.{ts,tsx}').map((file) => readFileSync(file, 'utf8'));
  const raised = sources.flatMap((source) => [...source.matchAll(/new Failure\(\s*'(\w+)'/g)].map(([, code]) => code));
  const keys = [...raised, ...Object.keys(REASONS).map((reason) => `refusal.${reason}`)];
  const texts = textsOf('en');
  expect(raised).toContain('storage_full');
  expect(keys.filter((key) => !texts.has(`failures.json.${key}`))).toEqual([]);
});
