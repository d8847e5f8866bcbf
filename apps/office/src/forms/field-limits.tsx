import type { Band, FieldDef, FieldKind } from '@field-service/domain';
import { Box, Button, Checkbox, Fieldset, Group, NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import { FieldRow } from '../ui/field-row.tsx';
import { optionsOf } from '../ui/wording.ts';
import { Arrange } from './editor-controls.tsx';
import { INPUT_NAMES } from './field-words.ts';
import { LimitInput } from './limit-input.tsx';
import { RuleEditor, withMissing } from './rule-editor.tsx';
import { moveItem } from './template-edits.ts';

const LIMIT_NAMES: Partial<Record<FieldKind, [min: string, max: string]>> = {
  text: ['Fewest characters', 'Most characters'],
  number: ['Lowest allowed', 'Highest allowed'],
  photo: ['Fewest photos', 'Most photos'],
};

type Props = { field: FieldDef; earlier: FieldDef[]; set(changes: Partial<FieldDef>): void };

function HealthyRanges({ field: { healthy = [] }, earlier, set }: Props) {
  const store = (bands: Band[]): void => set({ healthy: bands.length > 0 ? bands : undefined });
  function move(from: number, to: number): void {
    const bands = [...healthy];
    moveItem(bands, from, to);
    store(bands);
  }
  return (
    <Fieldset legend="Healthy range">
      <Stack gap={12}>
        <Text size="sm" c="dimmed">
          A reading outside the first range that applies is flagged for review, never refused.
        </Text>
        {healthy.map((band, index) => {
          const change = (changes: Band): void => store(healthy.with(index, { ...band, ...changes }));
          return (
            <Stack key={index} gap={8} className="rule-group">
              <Group align="flex-start" wrap="nowrap" gap={8}>
                <LimitInput label="Healthy from" value={band.min} onChange={(min) => change({ min })} />
                <LimitInput label="Healthy to" value={band.max} onChange={(max) => change({ max })} />
                <Box mt={25}>
                  <Arrange
                    name="range"
                    index={index}
                    count={healthy.length}
                    onMove={(to) => move(index, to)}
                    onRemove={() => store(healthy.toSpliced(index, 1))}
                  />
                </Box>
              </Group>
              <RuleEditor
                legend="Applies when"
                rule={band.when}
                earlier={earlier}
                onChange={(when) => change({ when })}
              />
            </Stack>
          );
        })}
        <Button variant="default" mr="auto" onClick={() => store([...healthy, {}])}>
          Add a range
        </Button>
      </Stack>
    </Fieldset>
  );
}

/** What only some kinds of field have. */
export function FieldLimits({ field, earlier, set }: Props) {
  const { kind } = field;
  const names = LIMIT_NAMES[kind];
  if (!names) return null;
  const texts = earlier
    .filter((other) => other.kind === 'text')
    .map(({ key, label }) => ({ value: key, label: label.en }));
  return (
    <>
      <FieldRow>
        <LimitInput label={names[0]} whole={kind !== 'number'} value={field.min} onChange={(min) => set({ min })} />
        <LimitInput label={names[1]} whole={kind !== 'number'} value={field.max} onChange={(max) => set({ max })} />
        {kind === 'number' && (
          <TextInput
            label="Unit"
            placeholder="None"
            maxLength={20}
            value={field.unit ?? ''}
            onChange={({ target }) => set({ unit: target.value || undefined })}
          />
        )}
      </FieldRow>
      {kind === 'text' && (
        <FieldRow>
          <NativeSelect
            label="Entered as"
            data={optionsOf(INPUT_NAMES)}
            value={field.input ?? ''}
            onChange={({ target }) => set({ input: (target.value as FieldDef['input']) || undefined })}
          />
          <NativeSelect
            label="Must differ from"
            data={[{ value: '', label: 'No other answer' }, ...withMissing(texts, field.differsFrom)]}
            value={field.differsFrom ?? ''}
            onChange={({ target }) => set({ differsFrom: target.value || undefined })}
          />
        </FieldRow>
      )}
      {kind === 'number' && (
        <>
          <Checkbox
            label="Whole numbers only"
            checked={field.integer ?? false}
            onChange={({ target }) => set({ integer: target.checked || undefined })}
          />
          <HealthyRanges {...{ field, earlier, set }} />
        </>
      )}
    </>
  );
}
