import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type Ink, inkOf } from './text';
import { size, useColors } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would put every icon in the bundle. */
export type Glyph = LucideIcon;

type Props = { glyph: Glyph; color?: Ink; size?: number };

export const Icon = memo(function Icon({
  glyph: Drawing,
  color = 'text',
  size: side = size.icon,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={inkOf(useColors(), color)} size={side} />
    </View>
  );
});
