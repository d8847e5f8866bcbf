import { FieldKey, type Wording } from '@field-service/domain';
import { ActionIcon, Button, Group, TextInput, type TextInputProps } from '@mantine/core';
import { ArrowDown, ArrowUp, type LucideIcon, Trash2 } from 'lucide-react';
import { useState } from 'react';
import * as v from 'valibot';
import { capitalised } from '../ui/wording.ts';
import { needsChecking } from './rewording.ts';

export function IconButton({
  icon: Icon,
  label,
  disabled,
  onClick,
}: {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onClick(): void;
}) {
  return (
    <ActionIcon variant="default" size={36} aria-label={label} title={label} disabled={disabled} onClick={onClick}>
      <Icon />
    </ActionIcon>
  );
}

type ArrangeProps = { name: string; index: number; count: number; onMove(to: number): void; onRemove(): void };

/** Moves or removes one item of a list. */
export function Arrange({ name, index, count, onMove, onRemove }: ArrangeProps) {
  return (
    <Group gap={4} wrap="nowrap">
      <IconButton icon={ArrowUp} label={`Move ${name} up`} disabled={index === 0} onClick={() => onMove(index - 1)} />
      <IconButton
        icon={ArrowDown}
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onClick={() => onMove(index + 1)}
      />
      <IconButton icon={Trash2} label={`Remove ${name}`} onClick={onRemove} />
    </Group>
  );
}

/** Asks for a name first, since the new item's key is made from it. */
export function AddByName({ noun, onAdd }: { noun: string; onAdd(name: string): void }) {
  const [name, setName] = useState('');
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onAdd(name.trim());
        setName('');
      }}
    >
      <Group gap={4} wrap="nowrap">
        <TextInput
          flex={1}
          aria-label={`New ${noun}`}
          placeholder={`New ${noun}`}
          required
          pattern=".*\S.*"
          maxLength={500}
          value={name}
          onChange={({ target }) => setName(target.value)}
        />
        <Button type="submit" variant="default" px={12} aria-label={`Add ${noun}`}>
          Add
        </Button>
      </Group>
    </form>
  );
}

type KeyProps = Omit<TextInputProps, 'value'> & { value: string; taken: string[]; onRename(key: string): void };

/** Renames only once typing ends, since a half-typed key could be another's and would capture its rules. */
export function KeyInput({ value, taken, onRename, ...props }: KeyProps) {
  const [typed, setTyped] = useState<string | null>(null);
  const isChanged = typed !== null && typed !== value;
  const fault =
    isChanged && (taken.includes(typed) ? 'is already in use' : v.safeParse(FieldKey, typed).issues?.[0].message);
  return (
    <TextInput
      {...props}
      styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
      value={typed ?? value}
      error={fault && `${capitalised(fault)}. It stays ${value}.`}
      onChange={({ target }) => setTyped(target.value)}
      onBlur={() => {
        if (fault) return;
        if (isChanged) onRename(typed);
        setTyped(null);
      }}
    />
  );
}

type WordingProps = { label: string; placeholder?: string; wording: Wording | undefined; onChange(en: string): void };

/** The English of a text. Its note goes below, so that the field does not move while it is typed in. */
export function WordingInput({ wording, onChange, ...props }: WordingProps) {
  return (
    <TextInput
      {...props}
      description={needsChecking(wording) && 'Its translations are kept, and marked for checking.'}
      inputWrapperOrder={['label', 'input', 'description']}
      value={wording?.en ?? ''}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
