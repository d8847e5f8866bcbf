import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { size, space, themedStyles, type, typeface, useColors } from './theme';

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.error}>
      <Icon glyph={CircleAlert} color="bad" size={size.smallIcon} />
      <Text variant="small" color="bad" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

type Props = TextInputProps & {
  label: string;
  /** For a search box, or a field whose label stands elsewhere. Screen readers still hear it. */
  hideLabel?: boolean;
  error?: string | null;
  icon?: Glyph;
  /** A unit or an icon button inside the box. */
  end?: ReactNode;
};

export function TextField({
  label,
  hideLabel,
  error,
  icon,
  end,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon glyph={icon} color="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.quiet}
          {...input}
          style={[typeface, styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {end}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.s },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
    backgroundColor: colors.sheet,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: size.radius,
  },
  focused: { borderColor: colors.ink, backgroundColor: colors.wash },
  invalid: { borderColor: colors.tones.bad.text },
  // The box shows the focus, so the browser's own ring is not drawn as well.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: type.body.fontSize,
    color: colors.ink,
    paddingVertical: space.m,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * size.touch, textAlignVertical: 'top' },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  errorText: { flex: 1, fontWeight: '600' },
}));
