import type { Step, TemplateFault } from '@field-service/domain';
import { Box, UnstyledButton } from '@mantine/core';
import { GitBranch, TriangleAlert } from 'lucide-react';
import { Section } from '../ui/section.tsx';
import { AddByName } from './editor-controls.tsx';
import { type Edit, fieldsOf, keyFrom, type Place } from './template-edits.ts';

type Props = { steps: Step[]; faults: TemplateFault[]; place: Place; edit: Edit; goTo(place: Place): void };

/** Every step, with the fields of the open one. */
export function FormOutline({ steps, faults, place, edit, goTo }: Props) {
  function entry(at: Place, name: string, hasRule: boolean) {
    const isStep = at.field === undefined;
    const faulty = faults.some(({ step, field }) => step === at.step && (isStep || field === at.field));
    return (
      <UnstyledButton
        className="section-link"
        fw={isStep ? 700 : undefined}
        pl={isStep ? 20 : 36}
        pr={12}
        aria-current={(at.step === place.step && at.field === place.field) || undefined}
        onClick={() => goTo(at)}
      >
        <Box component="span" flex={1}>
          {name}
        </Box>
        {hasRule && <GitBranch role="img" aria-label="has a rule" />}
        {faulty && <TriangleAlert className="warning" role="img" aria-label="has a fault" />}
      </UnstyledButton>
    );
  }

  function addField(en: string): void {
    const key = keyFrom(
      en,
      fieldsOf(steps).map((field) => field.key),
    );
    edit((draft) => draft[place.step]?.fields.push({ key, kind: 'text', label: { en }, required: false }));
    goTo({ step: place.step, field: steps[place.step]?.fields.length });
  }

  function addStep(en: string): void {
    edit((draft) =>
      draft.push({
        id: keyFrom(
          en,
          steps.map(({ id }) => id),
        ),
        title: { en },
        fields: [],
      }),
    );
    goTo({ step: steps.length });
  }

  return (
    <Section title="Steps">
      <div className="outline">
        {steps.map(({ id, title, showIf, fields }, step) => (
          <div key={id} className="ruled">
            {entry({ step }, `${step + 1}. ${title.en}`, Boolean(showIf))}
            {step === place.step && (
              <>
                {fields.map((field, index) => (
                  <div key={field.key}>
                    {entry({ step, field: index }, field.label.en || field.key, Boolean(field.showIf))}
                  </div>
                ))}
                <Box pl={40} pr={12} py={8}>
                  <AddByName noun="field" onAdd={addField} />
                </Box>
              </>
            )}
          </div>
        ))}
        <Box className="ruled" pl={24} pr={12} py={8}>
          <AddByName noun="step" onAdd={addStep} />
        </Box>
      </div>
    </Section>
  );
}
