import { LANGUAGES, type Step } from '@field-service/domain';
import { Button, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { ListTable } from '../lists/list-table.tsx';
import { countOf, optionsOf } from '../ui/wording.ts';
import { translate, translatedFrom } from './rewording.ts';
import { type Edit, wordingsOf } from './template-edits.ts';

const { en, ...OTHER_LANGUAGES } = LANGUAGES;

export const countUntranslated = (steps: Step[], language: string): number =>
  steps.flatMap(wordingsOf).filter(({ wording }) => !wording[language]).length;

export const countUnchecked = (steps: Step[], language: string): number =>
  steps.flatMap(wordingsOf).filter(({ wording }) => translatedFrom(wording, language)).length;

export function Translations({ steps, edit }: { steps: Step[]; edit: Edit }) {
  const [language, setLanguage] = useState(Object.keys(OTHER_LANGUAGES)[0] as string);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];

  const store = (id: string, text: string): void =>
    edit((draft) => {
      const found = wordingsOf(draft[stepIndex] as Step).find((other) => other.id === id);
      if (found) translate(found.wording, language, text);
    });

  const stepOptions = steps.map((other, index) => {
    const missing = countUntranslated([other], language);
    const unchecked = countUnchecked([other], language);
    const work = [missing > 0 && `${missing} missing`, unchecked > 0 && `${unchecked} to check`]
      .filter(Boolean)
      .join(', ');
    return { value: String(index), label: `${index + 1}. ${other.title.en}${work && ` (${work})`}` };
  });
  return (
    <>
      <Group px="var(--edge)" py={12} align="flex-end">
        <NativeSelect
          label="Language"
          w={160}
          data={optionsOf(OTHER_LANGUAGES)}
          value={language}
          onChange={({ target }) => setLanguage(target.value)}
        />
        <NativeSelect
          label="Step"
          w={280}
          data={stepOptions}
          value={stepIndex}
          onChange={({ target }) => setStepIndex(Number(target.value))}
        />
        <Text size="sm" c="dimmed" pb={8}>
          Still in {en} in this form: {countOf(countUntranslated(steps, language), 'text')}. To check:{' '}
          {countOf(countUnchecked(steps, language), 'text')}.
        </Text>
      </Group>
      {step && (
        <ListTable
          rows={wordingsOf(step)}
          columns={[
            { title: 'Part', cell: ({ part }) => part },
            {
              title: en,
              cell: ({ part, wording }) => (
                <Text size="sm" maw={400} fw={part === 'Label' ? 600 : undefined} pl={part === 'Option' ? 16 : 0}>
                  {wording.en}
                </Text>
              ),
            },
            {
              title: 'Translation',
              cell: ({ id, wording }) => (
                <>
                  {' '}
                  <TextInput
                    aria-label={`Translation of ${wording.en}`}
                    placeholder="Not translated"
                    lang={language}
                    miw={360}
                    maxLength={500}
                    value={wording[language] ?? ''}
                    onChange={({ target }) => store(id, target.value)}
                  />
                  {translatedFrom(wording, language) && (
                    <Group gap={12} mt={4} wrap="nowrap" justify="space-between">
                      <Text size="sm" maw={400} className="warning">
                        Check this. The English was: {translatedFrom(wording, language)}
                      </Text>
                      <Button variant="default" flex="none" onClick={() => store(id, wording[language] ?? '')}>
                        Still right
                      </Button>
                    </Group>
                  )}
                </>
              ),
            },
          ]}
        />
      )}
    </>
  );
}
