import { checkField, describeFault, inLocale, LANGUAGES, type Step, visibleForm } from '@field-service/domain';
import { Box, Button, Group, NativeSelect, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Section } from '../ui/section.tsx';
import { optionsOf } from '../ui/wording.ts';
import { PreviewField } from './preview-field.tsx';

/** The form as the phone's rules shape it. It opens at the step being edited, and can be walked from there. */
export function FormPreview({ steps, stepIndex }: { steps: Step[]; stepIndex: number }) {
  const [language, setLanguage] = useState('en');
  const [given, setGiven] = useState<Record<string, unknown>>({});
  const [view, setView] = useState({ follows: stepIndex, index: stepIndex, checked: false });
  if (view.follows !== stepIndex) setView({ follows: stepIndex, index: stepIndex, checked: false });

  const form = visibleForm(steps, given);
  const step = form.steps.find(({ index }) => index === view.index);
  const [back, next] = [
    form.steps.findLast(({ index }) => index < view.index),
    form.steps.find(({ index }) => index > view.index),
  ];
  const faults = new Map(step?.fields.map((field) => [field.key, checkField(field, form.answers)]));
  const isSound = ![...faults.values()].some(Boolean);
  const open = (index: number): void => setView({ ...view, index, checked: false });

  return (
    <Section
      title="Preview"
      aside={
        <NativeSelect
          aria-label="Preview language"
          data={optionsOf(LANGUAGES)}
          value={language}
          onChange={({ target }) => setLanguage(target.value)}
        />
      }
    >
      <Box bg="var(--band)" c="white" px={16} py={12}>
        <Text fw={700} lang={language}>
          {inLocale(steps[view.index]?.title ?? { en: 'No step' }, language)}
        </Text>
        <Group gap={4} mt={8} grow aria-hidden>
          {form.steps.map(({ index }) => (
            <Box key={index} h={8} bd="1px solid white" bg={index <= view.index ? 'white' : undefined} />
          ))}
        </Group>
      </Box>
      <Stack p={16}>
        {!step && <Text size="sm">The answers so far leave this step out. Go back and answer the earlier ones.</Text>}
        {step?.fields.map((field) => {
          const fault = (view.checked || field.key in given) && faults.get(field.key);
          return (
            <PreviewField
              key={`${field.key} ${field.kind}`}
              {...{ field, language }}
              answers={form.answers}
              error={fault ? describeFault({ ...fault, field, stepIndex: step.index }) : undefined}
              onAnswer={(value) => setGiven({ ...given, [field.key]: value })}
            />
          );
        })}
        {step && view.checked && isSound && !next && (
          <Text size="sm" fw={600}>
            This step is complete, and it is the last.
          </Text>
        )}
        <Group grow>
          <Button variant="default" disabled={!back} onClick={() => back && open(back.index)}>
            Back
          </Button>
          <Button onClick={() => (isSound && next ? open(next.index) : setView({ ...view, checked: true }))}>
            Next
          </Button>
        </Group>
      </Stack>
    </Section>
  );
}
