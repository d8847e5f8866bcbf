import { IMPORT_FIELDS, type ImportKind, type ImportOptions, type ImportOutcome } from '@field-service/domain';
import { Group, NativeSelect, Radio, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { Facts, Row, Section } from '../ui/section.tsx';
import { KINDS } from './kinds.ts';

export type Choices = Omit<ImportOptions, 'dryRun' | 'skipErrors'>;

/** The fields that a whole list may have in common, and so leave out. */
const SHARED_FIELDS = ['region', 'role', 'type', 'technician', 'date'];

type Props = {
  kind: ImportKind;
  outcome: ImportOutcome | null;
  choices: Choices;
  onChange?(changed: Partial<Choices>): void;
};

/** Before a file is chosen, it tells which columns one can have. */
export function ColumnChoices({ kind, outcome, choices: { map, defaults, dateOrder }, onChange }: Props) {
  const fields: Record<string, { required: boolean }> = IMPORT_FIELDS[kind];
  const columns = (outcome?.columns ?? []).map((column) => ({ value: column, label: column }));
  const described = Object.entries(KINDS[kind].fields);
  if (columns.length === 0)
    return (
      <Section title="2. Columns" aside="Found by their headings">
        <Facts
          of={Object.fromEntries(
            described.map(([field, [label, hint]]) => [fields[field]?.required ? `${label} (needed)` : label, hint]),
          )}
        />
      </Section>
    );
  return (
    <Section title="2. Columns">
      <Row>
        <SimpleGrid cols={{ base: 1, sm: 2, md: 3 }} pb={8}>
          {described.map(([field, [label, hint]]) => (
            <Stack key={field} gap={4}>
              <NativeSelect
                label={label}
                description={hint}
                required={fields[field]?.required}
                disabled={!onChange}
                data={[
                  { value: '', label: fields[field]?.required ? 'Choose a column' : 'Not in this file' },
                  ...columns,
                ]}
                value={map[field] ?? outcome?.mapping[field] ?? ''}
                onChange={({ target }) => onChange?.({ map: { ...map, [field]: target.value } })}
              />
              {!outcome?.mapping[field] && SHARED_FIELDS.includes(field) && (
                <TextInput
                  key={outcome?.sheet}
                  aria-label={`${label} for every row`}
                  placeholder="Or type one for every row"
                  disabled={!onChange}
                  defaultValue={defaults[field]}
                  onKeyDown={({ key, currentTarget }) => key === 'Enter' && currentTarget.blur()}
                  onBlur={({ target: { value } }) =>
                    value !== (defaults[field] ?? '') && onChange?.({ defaults: { ...defaults, [field]: value } })
                  }
                />
              )}
            </Stack>
          ))}
        </SimpleGrid>
      </Row>
      {(outcome?.needsDateOrder || dateOrder) && (
        <Row>
          <Radio.Group
            label="In this file, which day is 03/04/2027?"
            value={dateOrder ?? null}
            onChange={(order) => onChange?.({ dateOrder: order as Choices['dateOrder'] })}
          >
            <Group my={8}>
              <Radio value="dmy" label="3 April (day first)" />
              <Radio value="mdy" label="March 4 (month first)" />
            </Group>
          </Radio.Group>
        </Row>
      )}
    </Section>
  );
}
