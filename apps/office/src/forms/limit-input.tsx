import { readTypedNumber } from '@field-service/domain';
import { Button, Group, TextInput } from '@mantine/core';
import { useState } from 'react';

type Props = { label: string; value: number | undefined; whole?: boolean; onChange(value: number | undefined): void };

/** The numbers that a text can mean and that this limit can take. Undefined is no limit. */
function readingsOf(text: string, whole: boolean): (number | undefined)[] {
  const read = readTypedNumber(text);
  if (read.kind === 'empty') return [undefined];
  const numbers = read.kind === 'number' ? [read.value] : read.kind === 'ambiguous' ? read.readings : [];
  return numbers.filter((number) => !whole || (Number.isInteger(number) && number >= 0));
}

/** Reads a number as a phone does. While the text has no single meaning, the limit is what it was before the typing. */
export function LimitInput({ label, value, whole = false, onChange }: Props) {
  const [typing, setTyping] = useState<{ text: string; before: number | undefined; hasLeft: boolean } | null>(null);
  const readings = typing ? readingsOf(typing.text, whole) : [value];
  const meanwhile = value === undefined ? 'there is no limit' : `it stays ${value}`;
  // A lone minus sign is no mistake until the typing ends.
  const error =
    readings.length > 1
      ? `Which do you mean? Until you choose, ${meanwhile}.`
      : readings.length === 0 && typing?.hasLeft && `This is not a ${whole ? 'whole ' : ''}number, so ${meanwhile}.`;

  function type(text: string): void {
    const before = typing ? typing.before : value;
    const meanings = readingsOf(text, whole);
    setTyping({ text, before, hasLeft: false });
    onChange(meanings.length === 1 ? meanings[0] : before);
  }

  return (
    <div>
      <TextInput
        label={label}
        placeholder="None"
        inputMode={whole ? 'numeric' : undefined}
        value={typing?.text ?? value ?? ''}
        error={error}
        data-doubtful={readings.length === 1 ? undefined : true}
        onChange={({ target }) => type(target.value)}
        onBlur={() => setTyping(typing && readings.length !== 1 ? { ...typing, hasLeft: true } : null)}
      />
      {readings.length > 1 && (
        <Group gap={8} mt={8}>
          {readings.map((reading) => (
            <Button
              key={reading}
              variant="default"
              onClick={() => {
                onChange(reading);
                setTyping(null);
              }}
            >
              {reading}
            </Button>
          ))}
        </Group>
      )}
    </div>
  );
}
