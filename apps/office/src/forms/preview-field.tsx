import {
  type Answers,
  type FieldDef,
  inLocale,
  missedBand,
  optionLabel,
  readTypedNumber,
  readValue,
} from '@field-service/domain';
import { Checkbox, Input, Radio, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { useState } from 'react';
import { showRange } from '../ui/wording.ts';
import { KIND_NAMES } from './field-words.ts';

/** What a phone would capture, so that the steps after it can be tried at a desk. */
function pretendedCapture({ kind, min = 1 }: FieldDef): unknown {
  if (kind === 'photo') return Array.from({ length: Math.min(100, Math.max(1, min)) }, (_, index) => `photo-${index}`);
  if (kind === 'before_after') return { before: 'before', after: 'after' };
  if (kind === 'signature') return { signerName: 'Owner', strokes: 1, mediaId: 'signature' };
  if (kind === 'gps') return { lat: 0, lng: 0, accuracyM: 10, capturedAt: 0 };
  return kind === 'voice' ? ['voice'] : 'outlet';
}

type Props = { field: FieldDef; language: string; answers: Answers; error?: string; onAnswer(value: unknown): void };

function Control({ field, language, answers, error, onAnswer }: Props) {
  const value = answers[field.key];
  const [typed, setTyped] = useState(String(value ?? ''));
  const shared = {
    label: inLocale(field.label, language) + (field.unit ? ` (${field.unit})` : ''),
    description: field.hint && inLocale(field.hint, language),
    error,
  };
  const asked = { ...shared, withAsterisk: field.required };
  const optionList = (Option: typeof Radio | typeof Checkbox) => (
    <Stack gap={8} my={8}>
      {field.options?.map((option) => (
        <Option key={option} value={option} label={optionLabel(field, option, language)} />
      ))}
    </Stack>
  );

  function typeNumber(text: string): void {
    const read = readTypedNumber(text);
    setTyped(text);
    onAnswer(read.kind === 'number' ? read.value : text);
  }

  switch (field.kind) {
    case 'text': {
      const Box = field.input === 'multiline' ? Textarea : TextInput;
      return (
        <Box {...asked} value={readValue('text', value) ?? ''} onChange={({ target }) => onAnswer(target.value)} />
      );
    }
    case 'number':
      return (
        <TextInput {...asked} inputMode="decimal" value={typed} onChange={({ target }) => typeNumber(target.value)} />
      );
    case 'choice':
      return (
        <Radio.Group {...asked} value={readValue('choice', value)} onChange={onAnswer}>
          {optionList(Radio)}
        </Radio.Group>
      );
    case 'multi_choice':
      return (
        <Checkbox.Group {...asked} value={readValue('multi_choice', value) ?? []} onChange={onAnswer}>
          {optionList(Checkbox)}
        </Checkbox.Group>
      );
    case 'checkbox':
      return <Checkbox {...shared} checked={value === true} onChange={({ target }) => onAnswer(target.checked)} />;
    default:
      return (
        <Input.Wrapper {...asked} labelElement="div">
          <Checkbox
            my={4}
            label={`${KIND_NAMES[field.kind]}: pretend it is given`}
            checked={value !== null}
            onChange={({ target }) => onAnswer(target.checked ? pretendedCapture(field) : null)}
          />
        </Input.Wrapper>
      );
  }
}

export function PreviewField(props: Props) {
  const { field, answers, error } = props;
  const band = missedBand(field, answers);
  const isFlagged = field.flagOptions?.some((option) => [answers[field.key]].flat().includes(option));
  return (
    <div>
      <Control {...props} />
      {!error && (band || isFlagged) && (
        <Text size="sm" fw={600} mt={4}>
          Flagged for review{band && `: the healthy range is ${showRange(band, field.unit)}`}.
        </Text>
      )}
    </div>
  );
}
