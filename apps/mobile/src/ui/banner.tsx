import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { space, type Tone, useColors } from './theme';

type Props = {
  tone: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  /** It does not scroll away, so large text must not let it crowd out the screen. */
  pinned?: boolean;
  /** A plain button with the next step. */
  action?: ReactNode;
  end?: ReactNode;
  children?: ReactNode;
};

/** A full-width notice. */
export function Banner({
  tone,
  icon = tone === 'bad' ? CircleAlert : Info,
  title,
  message,
  pinned,
  action,
  end,
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors.tones[tone].fill, borderColor: colors.rule }]}
    >
      <View style={styles.icon}>
        <Icon glyph={icon} color={tone} size={20} />
      </View>
      <View style={styles.body}>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'body' : 'small'} color={tone} maxFontSizeMultiplier={pinned ? 1.2 : undefined}>
            {message}
          </Text>
        ) : null}
        {children}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
  },
  icon: { paddingTop: 2 },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -space.s - 2 },
});
