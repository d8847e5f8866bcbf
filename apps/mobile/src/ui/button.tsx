import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon';
import { type Ink, inkOf, Text } from './text';
import { size, space, themedStyles, useColors } from './theme';

type Action = () => unknown;

const DOUBLE_TAP_MS = 350;

/** A double tap acts once, and an action that returns a promise cannot start again until it ends. */
function useSinglePress(action: Action): { press(): void; busy: boolean } {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const lastPress = useRef(Number.NEGATIVE_INFINITY);
  function press(): void {
    if (running.current || performance.now() - lastPress.current < DOUBLE_TAP_MS) return;
    lastPress.current = performance.now();
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return { press, busy };
}

const INKS = { primary: 'onInk', secondary: 'ink', plain: 'ink', danger: 'bad' } satisfies Record<string, Ink>;

type Props = {
  label: string;
  onPress: Action;
  kind?: keyof typeof INKS;
  icon?: Glyph;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, kind = 'primary', icon, disabled = false, style }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { press, busy } = useSinglePress(onPress);
  const ink = disabled ? 'quiet' : INKS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        styles[kind],
        pressed && (kind === 'primary' ? styles.primaryPressed : styles.pressed),
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={inkOf(colors, ink)} /> : icon && <Icon glyph={icon} color={ink} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = {
  label: string;
  icon: Glyph;
  onPress: Action;
  color?: Ink;
  disabled?: boolean;
  /** Its row goes when it is tapped, and the next row's button slides under the finger. */
  removes?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Shared by all buttons that remove, since the two halves of a double tap land on different ones. */
let lastRemoval = Number.NEGATIVE_INFINITY;

function removeOnce(action: Action): void {
  if (performance.now() - lastRemoval < DOUBLE_TAP_MS) return;
  lastRemoval = performance.now();
  action();
}

/** Takes every tap unless it `removes`, so it also suits paging and zooming. */
export function IconButton({
  label,
  icon,
  onPress,
  color = 'ink',
  disabled = false,
  removes = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => (removes ? removeOnce(onPress) : onPress())}
      style={({ pressed }) => [
        styles.iconButton,
        style,
        pressed &&
          (color === 'onBand' ? styles.bandPressed : color === 'onInk' ? styles.primaryPressed : styles.pressed),
        disabled && styles.faint,
      ]}
    >
      <Icon glyph={icon} color={color} />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: size.radius,
    borderWidth: 2,
  },
  primary: { backgroundColor: colors.ink, borderColor: colors.ink },
  secondary: { backgroundColor: colors.sheet, borderColor: colors.ink },
  danger: { backgroundColor: colors.sheet, borderColor: colors.tones.bad.text },
  plain: { minHeight: size.touch, borderColor: 'transparent', paddingHorizontal: space.s },
  primaryPressed: { backgroundColor: colors.inkPressed },
  pressed: { backgroundColor: colors.wash },
  bandPressed: { backgroundColor: colors.bandPressed },
  disabled: { backgroundColor: colors.desk, borderColor: colors.rule },
  faint: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
  },
}));
