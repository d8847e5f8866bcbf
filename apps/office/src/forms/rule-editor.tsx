import { type Condition, type FieldDef, hasOptions, optionLabel } from '@field-service/domain';
import { Box, Button, Fieldset, Group, MultiSelect, NativeSelect, Stack, Text } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { type Option, optionsOf } from '../ui/wording.ts';
import { IconButton } from './editor-controls.tsx';
import { LimitInput } from './limit-input.tsx';
import type { Comparison } from './template-edits.ts';

export const optionChoices = (field: FieldDef | undefined): Option[] =>
  field ? [...new Set(field.options)].map((value) => ({ value, label: optionLabel(field, value, 'en') })) : [];

/** A field that was moved or removed must not show as another one. */
export const withMissing = (fields: Option[], key: string | undefined): Option[] =>
  !key || fields.some(({ value }) => value === key)
    ? fields
    : [{ value: key, label: `${key} (not an earlier field)` }, ...fields];

function comparisonOn(field: FieldDef): Comparison {
  return field.kind === 'number'
    ? { field: field.key, above: 0 }
    : { field: field.key, in: field.options?.slice(0, 1) ?? [] };
}

/** `onChange` without a rule removes it. */
type Props<Rule> = { rule: Rule; earlier: FieldDef[]; onChange(rule?: Condition): void };

function ComparisonEditor({ rule, earlier, onChange }: Props<Comparison>) {
  const { field } = rule;
  const named = (key: string) => earlier.find((other) => other.key === key);
  const fields = earlier.map(({ key, label }) => ({ value: key, label: label.en }));
  const chosen = 'in' in rule ? rule.in : 'notIn' in rule ? rule.notIn : [];
  const compare = (negated: boolean, options: string[]) =>
    onChange(negated ? { field, notIn: options } : { field, in: options });
  return (
    <Stack gap={4}>
      <Group gap={4} wrap="nowrap">
        <NativeSelect
          flex={1}
          aria-label="Earlier field"
          data={withMissing(fields, field)}
          value={field}
          onChange={({ target }) => onChange(comparisonOn(named(target.value) as FieldDef))}
        />
        <IconButton icon={Trash2} label="Remove condition" onClick={() => onChange()} />
      </Group>
      {'above' in rule ? (
        <LimitInput label="is above" value={rule.above} onChange={(above = 0) => onChange({ field, above })} />
      ) : (
        <Group gap={4} align="flex-start">
          <NativeSelect
            aria-label="Comparison"
            data={optionsOf({ in: 'is one of', notIn: 'is none of' })}
            value={'in' in rule ? 'in' : 'notIn'}
            onChange={({ target }) => compare(target.value === 'notIn', chosen)}
          />
          <MultiSelect
            flex="1 1 10rem"
            aria-label="Options"
            data={optionChoices(named(field))}
            value={chosen}
            onChange={(options) => compare('notIn' in rule, options)}
          />
        </Group>
      )}
    </Stack>
  );
}

function AddButtons({
  earlier,
  onAdd,
  withGroup,
}: {
  earlier: FieldDef[];
  withGroup?: 'all' | 'any';
  onAdd(rule: Condition): void;
}) {
  const nearest = earlier.at(-1);
  if (!nearest) return null;
  return (
    <Group gap={8}>
      <Button variant="default" onClick={() => onAdd(comparisonOn(nearest))}>
        Add a condition
      </Button>
      {withGroup && (
        <Button variant="default" onClick={() => onAdd(groupOf(withGroup, [comparisonOn(nearest)]))}>
          Add a group
        </Button>
      )}
    </Group>
  );
}

const groupOf = (mode: string, parts: Condition[]): Condition => (mode === 'all' ? { all: parts } : { any: parts });

function ConditionEditor({ rule, earlier, onChange }: Props<Condition>) {
  if ('field' in rule) return <ComparisonEditor {...{ rule, earlier, onChange }} />;
  const [mode, parts] = 'all' in rule ? ['all', rule.all] : ['any', rule.any];
  const store = (next: Condition[]): void => onChange(next.length > 0 ? groupOf(mode, next) : undefined);
  return (
    <Stack gap={12} className="rule-group">
      <Group gap={4} justify="space-between">
        <NativeSelect
          aria-label="Group"
          data={optionsOf({ all: 'All of these hold', any: 'Any of these holds' })}
          value={mode}
          onChange={({ target }) => onChange(groupOf(target.value, parts))}
        />
        <IconButton icon={Trash2} label="Remove group" onClick={() => onChange()} />
      </Group>
      {parts.map((part, index) => (
        <ConditionEditor
          key={index}
          rule={part}
          earlier={earlier}
          onChange={(next) => store(next ? parts.with(index, next) : parts.toSpliced(index, 1))}
        />
      ))}
      <AddButtons
        earlier={earlier}
        withGroup={mode === 'all' ? 'any' : 'all'}
        onAdd={(added) => store([...parts, added])}
      />
    </Stack>
  );
}

/** A rule about earlier choices and numbers, nested to any depth. */
export function RuleEditor({
  legend,
  rule,
  earlier: all,
  onChange,
}: Props<Condition | undefined> & { legend: string }) {
  const earlier = all.filter((field) => hasOptions(field) || field.kind === 'number');
  return (
    <Fieldset legend={legend}>
      {rule ? (
        <ConditionEditor {...{ rule, earlier, onChange }} />
      ) : (
        <Text size="sm">Always{earlier.length === 0 && '. A rule needs an earlier choice or number.'}</Text>
      )}
      {(!rule || 'field' in rule) && (
        <Box mt={8}>
          <AddButtons earlier={earlier} onAdd={(added) => onChange(rule ? { all: [rule, added] } : added)} />
        </Box>
      )}
    </Fieldset>
  );
}
