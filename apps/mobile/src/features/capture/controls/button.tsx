import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { layout, useColors } from './theme';

const DOUBLE_TAP_MS = 350;

const styles = StyleSheet.create({
  button: { minHeight: 56, minWidth: 56, paddingHorizontal: 12, paddingVertical: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 8, gap: 12, borderBottomWidth: 1 },
});

type Props = {
  label: string;
  onPress(): unknown;
  kind?: 'main' | 'outline' | 'plain' | 'band';
  icon?: LucideIcon;
  iconOnly?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A main button rests until its work is done and a double tap is over, so that it acts once. */
export function Button({ label, onPress, kind = 'outline', icon: Icon, iconOnly, disabled, style }: Props): ReactNode {
  const colors = useColors();
  const acting = useRef(false);
  const [resting, setResting] = useState(false);
  async function actOnce(): Promise<void> {
    if (acting.current) return;
    acting.current = true;
    setResting(true);
    try {
      await Promise.all([onPress(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
    } finally {
      acting.current = false;
      setResting(false);
    }
  }
  const color = disabled ? 'quiet' : ({ main: 'sheet', outline: 'ink', plain: 'ink', band: 'onBand' } as const)[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || resting}
      onPress={kind === 'main' ? actOnce : () => onPress()}
      style={({ pressed }) => [
        layout.row,
        layout.centred,
        layout.box,
        styles.button,
        {
          borderColor: kind === 'outline' ? colors[color] : 'transparent',
          backgroundColor: kind === 'main' ? colors[disabled ? 'rule' : 'ink'] : 'transparent',
          opacity: pressed ? 0.7 : 1,
        },
        style,
      ]}
    >
      {Icon && <Icon color={colors[color]} size={22} />}
      {!iconOnly && (
        <Text kind="label" color={color} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

type RowProps = { title: string; detail?: string; icon?: LucideIcon; tone?: 'quiet' | 'danger'; onPress?: () => void };

/** A ruled row that leads somewhere; without `onPress`, one that does not yet. */
export function LinkRow({ title, detail, icon: Icon, tone = 'quiet', onPress }: RowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [
        layout.row,
        styles.row,
        { borderColor: colors.rule, backgroundColor: pressed ? colors.wash : colors.sheet },
      ]}
    >
      {Icon && <Icon color={colors[tone]} size={22} />}
      <View style={layout.fill}>
        <Text kind="label" color={onPress ? 'ink' : 'quiet'}>
          {title}
        </Text>
        {detail ? (
          <Text kind="small" color={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <ChevronRight color={colors.quiet} size={20} />}
    </Pressable>
  );
}
