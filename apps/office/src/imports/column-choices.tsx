import { IMPORT_FIELDS, type ImportKind, type ImportOptions, type ImportOutcome } from '@field-service/domain';
import { Group, NativeSelect, Radio, SimpleGrid } from '@mantine/core';
import { Row, Section } from '../ui/section.tsx';
import { KINDS } from './kinds.ts';

type Choices = Pick<ImportOptions, 'map' | 'dateOrder'>;

type Props = {
  kind: ImportKind;
  outcome: ImportOutcome | null;
  choices: Choices;
  onChange?(changed: Partial<Choices>): void;
};

/** Before a file is chosen, it tells which columns one can have. */
export function ColumnChoices({ kind, outcome, choices: { map, dateOrder }, onChange }: Props) {
  const fields: Record<string, { required: boolean }> = IMPORT_FIELDS[kind];
  const columns = (outcome?.columns ?? []).map((column) => ({ value: column, label: column }));
  return (
    <Section title="2. Columns">
      <Row>
        <SimpleGrid cols={{ base: 1, sm: 2, md: 3 }} pb={8}>
          {Object.entries(KINDS[kind].fields).map(([field, [label, hint]]) => (
            <NativeSelect
              key={field}
              label={label}
              description={hint}
              required={fields[field]?.required}
              disabled={!outcome || !onChange}
              data={[{ value: '', label: outcome ? 'Not in this file' : 'Matched by its heading' }, ...columns]}
              value={map[field] ?? outcome?.mapping[field] ?? ''}
              onChange={({ target }) => onChange?.({ map: { ...map, [field]: target.value } })}
            />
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
