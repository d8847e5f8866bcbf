import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Colors, type Tone, type, typeface, useColors } from './theme';

export type Ink = 'text' | 'quiet' | 'ink' | 'onInk' | 'onBand' | 'onBandQuiet' | Tone;

export function inkOf(colors: Colors, ink: Ink): string {
  return ink in colors.tones ? colors.tones[ink as Tone].text : colors[ink as Exclude<Ink, Tone>];
}

type Props = TextProps & { variant?: keyof typeof type; color?: Ink };

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactElement {
  return <NativeText {...props} style={[typeface, type[variant], { color: inkOf(useColors(), color) }, style]} />;
}
