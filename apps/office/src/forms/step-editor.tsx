import type { Step } from '@field-service/domain';
import { Stack } from '@mantine/core';
import { Section } from '../ui/section.tsx';
import { countOf } from '../ui/wording.ts';
import { Arrange, WordingInput } from './editor-controls.tsx';
import { reword } from './rewording.ts';
import { RuleEditor } from './rule-editor.tsx';
import { type Edit, fieldsBefore, moveItem, type Place } from './template-edits.ts';

type Props = { steps: Step[]; step: Step; place: Place; edit: Edit; goTo(place: Place): void };

export function StepEditor({ steps, step, place: { step: index }, edit, goTo }: Props) {
  const set = (changes: Partial<Step>): void => edit((draft) => draft.splice(index, 1, { ...step, ...changes }));

  function move(to: number): void {
    edit((draft) => moveItem(draft, index, to));
    goTo({ step: to });
  }

  function remove(): void {
    if (!confirm(`Remove "${step.title.en}" with its ${countOf(step.fields.length, 'field')}?`)) return;
    edit((draft) => draft.splice(index, 1));
    goTo({ step: Math.max(0, index - 1) });
  }

  return (
    <Section
      title={`Step ${index + 1}`}
      aside={<Arrange name="step" index={index} count={steps.length} onMove={move} onRemove={remove} />}
    >
      <Stack p={24}>
        <WordingInput label="Title" wording={step.title} onChange={(en) => set({ title: reword(step.title, en) })} />
        <RuleEditor
          legend="Shown when"
          rule={step.showIf}
          earlier={fieldsBefore(steps, { step: index })}
          onChange={(showIf) => set({ showIf })}
        />
      </Stack>
    </Section>
  );
}
