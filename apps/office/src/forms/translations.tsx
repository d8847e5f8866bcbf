import { LANGUAGES, type Step } from '@field-service/domain';
import { Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { ListTable } from '../lists/list-table.tsx';
import { countOf, optionsOf } from '../ui/wording.ts';
import { type Edit, wordingsOf } from './template-edits.ts';

const { en, ...OTHER_LANGUAGES } = LANGUAGES;

export const countUntranslated = (steps: Step[], language: string): number =>
  steps.flatMap(wordingsOf).filter(({ wording }) => !wording[language]).length;

export function Translations({ steps, edit }: { steps: Step[]; edit: Edit }) {
  const [language, setLanguage] = useState(Object.keys(OTHER_LANGUAGES)[0] as string);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];

  const translate = (id: string, text: string): void =>
    edit((draft) => {
      const found = wordingsOf(draft[stepIndex] as Step).find((other) => other.id === id);
      if (found && text) found.wording[language] = text;
      else delete found?.wording[language];
    });

  const stepOptions = steps.map((other, index) => {
    const missing = countUntranslated([other], language);
    return {
      value: String(index),
      label: `${index + 1}. ${other.title.en}${missing > 0 ? ` (${missing} missing)` : ''}`,
    };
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
          Still in {en} in this form: {countOf(countUntranslated(steps, language), 'text')}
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
                <TextInput
                  aria-label={`Translation of ${wording.en}`}
                  placeholder="Not translated"
                  lang={language}
                  miw={360}
                  maxLength={500}
                  value={wording[language] ?? ''}
                  onChange={({ target }) => translate(id, target.value)}
                />
              ),
            },
          ]}
        />
      )}
    </>
  );
}
