import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Dialog } from './overlay';
import { ChoiceRow } from './rows';
import { Text } from './text';
import { size, space, themedStyles } from './theme';

type Props<Value> = {
  label: string;
  /** The first option is the one that filters nothing. */
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Shown in place of the chosen option's words, where there is no room for them. */
  icon?: Glyph;
};

export function ChoiceDialog<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value> & { onClose(): void }): ReactElement {
  return (
    <Dialog title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value ?? ''}
            label={option.label}
            chosen={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** A button that opens a short list to choose one from. */
export function Filter<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  icon,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const active = value !== options[0]?.value;
  const ink = active ? 'onInk' : 'ink';
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.filter, pressed && styles.pressed, active && styles.active]}
      >
        {!icon && (
          <Text variant="small" color={ink} numberOfLines={2} style={styles.chosen}>
            {chosen}
          </Text>
        )}
        <Icon glyph={icon ?? ChevronDown} color={ink} />
      </Pressable>
      {open && (
        <ChoiceDialog
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  filter: {
    flexShrink: 1,
    minHeight: size.touch,
    minWidth: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    backgroundColor: colors.sheet,
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: size.radius,
  },
  pressed: { backgroundColor: colors.wash },
  active: { backgroundColor: colors.ink },
  chosen: { flexShrink: 1, fontWeight: '600' },
}));
