import { type FieldDef, optionLabel, type Step } from '@field-service/domain';
import { Fieldset, Group, MultiSelect, Stack, TextInput } from '@mantine/core';
import { AddByName, Arrange, KeyInput } from './editor-controls.tsx';
import { reword } from './rewording.ts';
import { optionChoices } from './rule-editor.tsx';
import { addOption, moveItem, replaceOption } from './template-edits.ts';

type Props = { field: FieldDef; editField(change: (own: FieldDef, draft: Step[]) => void): void };

export function OptionsEditor({ field, editField }: Props) {
  const { options = [] } = field;
  const rename = (option: string, en: string): void =>
    editField((own) => {
      own.optionLabels = { ...own.optionLabels, [option]: reword(own.optionLabels?.[option], en) };
    });
  const replace = (option: string, key: string | null): void =>
    editField((own, draft) => replaceOption(draft, own, option, key));
  return (
    <Fieldset legend="Options and their keys">
      <Stack gap={8}>
        {options.map((option, index) => (
          <Group key={option} gap={4} wrap="nowrap" align="flex-start">
            <TextInput
              flex={1}
              aria-label={`Option ${index + 1}`}
              value={optionLabel(field, option, 'en')}
              onChange={({ target }) => rename(option, target.value)}
            />
            <KeyInput
              flex={1}
              aria-label={`Key of option ${index + 1}`}
              value={option}
              taken={options}
              onRename={(key) => replace(option, key)}
            />
            <Arrange
              name={`option ${index + 1}`}
              index={index}
              count={options.length}
              onMove={(to) => editField((own) => moveItem(own.options ?? [], index, to))}
              onRemove={() => replace(option, null)}
            />
          </Group>
        ))}
        <AddByName noun="option" onAdd={(label) => editField((own) => addOption(own, label))} />
        <MultiSelect
          label="Flag for review when chosen"
          data={optionChoices(field)}
          value={field.flagOptions ?? []}
          onChange={(flagged) =>
            editField((own) => Object.assign(own, { flagOptions: flagged.length > 0 ? flagged : undefined }))
          }
        />
      </Stack>
    </Fieldset>
  );
}
