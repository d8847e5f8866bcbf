import {
  FIELD_ROLES,
  type FieldDef,
  type FieldKind,
  type FieldRole,
  hasOptions,
  type JobType,
  meaningfulOptions,
  ROLE_KINDS,
  type Step,
} from '@field-service/domain';
import { Checkbox, NativeSelect, Stack } from '@mantine/core';
import { FieldRow } from '../ui/field-row.tsx';
import { Section } from '../ui/section.tsx';
import { optionsOf } from '../ui/wording.ts';
import { Arrange, KeyInput, WordingInput } from './editor-controls.tsx';
import { FieldLimits } from './field-limits.tsx';
import { KIND_NAMES, ROLE_WORDS } from './field-words.ts';
import { OptionsEditor } from './options-editor.tsx';
import { reword, rewordHint } from './rewording.ts';
import { RuleEditor } from './rule-editor.tsx';
import { type Edit, fieldsBefore, fieldsOf, moveItem, type Place, renameField, withKind } from './template-edits.ts';

function RoleChoice({
  jobType,
  field: { kind, role },
  onChange,
}: {
  jobType: JobType;
  field: FieldDef;
  onChange(role?: FieldRole): void;
}) {
  const roles = FIELD_ROLES.filter((other) => ROLE_KINDS[other] === kind || other === role);
  if (roles.length === 0) return null;
  const needed = role ? meaningfulOptions(jobType, role) : [];
  const meaning = role
    ? ROLE_WORDS[role][1]
    : 'A role lets flags and approvals act on the answer. Without one, it is only recorded.';
  return (
    <NativeSelect
      label="Role"
      description={needed.length > 0 ? `${meaning} It needs the option keys ${needed.join(', ')}.` : meaning}
      data={[{ value: '', label: 'None' }, ...roles.map((value) => ({ value, label: ROLE_WORDS[value][0] }))]}
      value={role ?? ''}
      onChange={({ target }) => onChange((target.value as FieldRole) || undefined)}
    />
  );
}

type Props = {
  jobType: JobType;
  steps: Step[];
  field: FieldDef;
  place: Required<Place>;
  edit: Edit;
  goTo(place: Place): void;
};

export function FieldEditor({ jobType, steps, field, place, edit, goTo }: Props) {
  const siblingsIn = (draft: Step[]): FieldDef[] => (draft[place.step] as Step).fields;
  const editField = (change: (own: FieldDef, draft: Step[]) => void): void =>
    edit((draft) => change(siblingsIn(draft)[place.field] as FieldDef, draft));
  const set = (changes: Partial<FieldDef>): void => editField((own) => Object.assign(own, changes));
  const earlier = fieldsBefore(steps, place);

  function move(to: number): void {
    edit((draft) => moveItem(siblingsIn(draft), place.field, to));
    goTo({ ...place, field: to });
  }

  function moveToStep(step: number): void {
    edit((draft) => draft[step]?.fields.push(...siblingsIn(draft).splice(place.field, 1)));
    goTo({ step, field: steps[step]?.fields.length });
  }

  function remove(): void {
    if (!confirm(`Remove "${field.label.en}"?`)) return;
    edit((draft) => siblingsIn(draft).splice(place.field, 1));
    goTo({ step: place.step });
  }

  function changeKind(kind: FieldKind): void {
    const changed = withKind(field, kind);
    const loses = Object.entries(field).some(([name, value]) => value !== undefined && !(name in changed));
    if (!loses || confirm('Its role, limits and options may not fit the new kind, and are then removed. Go on?'))
      edit((draft) => siblingsIn(draft).splice(place.field, 1, changed));
  }

  return (
    <Section
      title="Field"
      aside={
        <Arrange name="field" index={place.field} count={siblingsIn(steps).length} onMove={move} onRemove={remove} />
      }
    >
      <Stack p={24}>
        <WordingInput label="Label" wording={field.label} onChange={(en) => set({ label: reword(field.label, en) })} />
        <WordingInput
          label="Hint"
          placeholder="None"
          wording={field.hint}
          onChange={(en) => set({ hint: rewordHint(field.hint, en) })}
        />
        <FieldRow>
          <NativeSelect
            label="Kind"
            data={optionsOf(KIND_NAMES)}
            value={field.kind}
            onChange={({ target }) => changeKind(target.value as FieldKind)}
          />
          <NativeSelect
            label="In step"
            data={steps.map(({ title }, index) => ({ value: String(index), label: `${index + 1}. ${title.en}` }))}
            value={place.step}
            onChange={({ target }) => moveToStep(Number(target.value))}
          />
        </FieldRow>
        <Checkbox
          label="Required"
          checked={field.required}
          onChange={({ target }) => set({ required: target.checked })}
        />
        {hasOptions(field) && <OptionsEditor field={field} editField={editField} />}
        <FieldLimits field={field} earlier={earlier} set={set} />
        <RuleEditor legend="Shown when" rule={field.showIf} earlier={earlier} onChange={(showIf) => set({ showIf })} />
        <RoleChoice jobType={jobType} field={field} onChange={(role) => set({ role })} />
        <KeyInput
          label="Key"
          description="Names its column in exports. A new key starts a new column."
          value={field.key}
          taken={fieldsOf(steps).map(({ key }) => key)}
          onRename={(key) => editField((own, draft) => renameField(draft, own, key))}
        />
      </Stack>
    </Section>
  );
}
