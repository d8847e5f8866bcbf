import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Colors, type Tone, themedStyles, type, typeface } from './theme';

const PLAIN_INKS = ['text', 'quiet', 'ink', 'onInk', 'onBand', 'onBandQuiet'] as const;
export type Ink = (typeof PLAIN_INKS)[number] | Tone;

export function inkOf(colors: Colors, ink: Ink): string {
  return ink in colors.tones ? colors.tones[ink as Tone].text : colors[ink as Exclude<Ink, Tone>];
}

// Style sheets, since the web build works out a plain style object anew each time that it draws a text.
const variants = StyleSheet.create({ ...type, typeface: typeface ?? {} });
const useInks = themedStyles((colors) => {
  const inks = [...PLAIN_INKS, ...(Object.keys(colors.tones) as Tone[])];
  return Object.fromEntries(inks.map((ink) => [ink, { color: inkOf(colors, ink) }]));
});

type Props = TextProps & { variant?: keyof typeof type; color?: Ink };

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactElement {
  return <NativeText {...props} style={[variants.typeface, variants[variant], useInks()[color], style]} />;
}
