import { createContext, use } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

/** Text on its fill. Each pair has a contrast of 7:1. */
type Tint = { text: string; fill: string };
export type Tone = 'neutral' | 'waiting' | 'info' | 'bad' | 'good';

const light = {
  desk: '#EEEFF5',
  sheet: '#FFFFFF',
  rule: '#C9CBDD',
  outline: '#6E7190',
  text: '#16172B',
  quiet: '#45475F',
  ink: '#32288F',
  inkPressed: '#1F1860',
  onInk: '#FFFFFF',
  wash: '#E8E6FB',
  band: '#2A2178',
  bandPressed: '#463BA8',
  onBand: '#FFFFFF',
  onBandQuiet: '#DAD7FA',
  scrim: '#0F1020B3',
  tones: {
    neutral: { text: '#374151', fill: '#F3F4F6' },
    waiting: { text: '#713F12', fill: '#FEF3C7' },
    info: { text: '#1E3A8A', fill: '#DBEAFE' },
    bad: { text: '#7F1D1D', fill: '#FEE2E2' },
    good: { text: '#14532D', fill: '#DCFCE7' },
  } satisfies Record<Tone, Tint>,
};
export type Colors = typeof light;

const dark: Colors = {
  ...light,
  desk: '#0F1020',
  sheet: '#1A1B30',
  rule: '#3A3C5C',
  outline: '#8688AA',
  text: '#F2F2FA',
  quiet: '#C2C4DA',
  ink: '#C3BDFF',
  inkPressed: '#DEDAFF',
  onInk: '#16124A',
  wash: '#2C2860',
  band: '#221C5C',
  tones: {
    neutral: { text: '#E5E7EB', fill: '#2B2F42' },
    waiting: { text: '#FDE68A', fill: '#3F2A0A' },
    info: { text: '#BFDBFE', fill: '#172554' },
    bad: { text: '#FECACA', fill: '#4C1212' },
    good: { text: '#BBF7D0', fill: '#0C331B' },
  },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const size = {
  control: 56,
  touch: 48,
  icon: 24,
  smallIcon: 18,
  radius: 4,
  column: 720,
  wide: 1000,
  short: 480,
} as const;

/** Left to itself, a browser on Linux may set Tamil in a font that has only a few of its letters. */
export const typeface = Platform.select({
  web: {
    fontFamily:
      '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, "Noto Sans Tamil", "Noto Sans Devanagari", "Noto Sans Bengali", sans-serif',
  },
});

/** Line heights are generous, since Indic scripts reach above and below Latin letters. */
export const type = {
  title: { fontSize: 22, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 26 },
  small: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  code: { fontSize: 16, lineHeight: 26, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} as const;

export const useSystemColors = (): Colors => (useColorScheme() === 'dark' ? dark : light);

/** The root follows the system for all: a listener for each text made every screen slow to appear. */
export const ColorsContext = createContext<Colors>(light);
export const useColors = (): Colors => use(ColorsContext);

/** Makes a hook that gives a style sheet in the present colours, built once for each theme. */
export function themedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = built.get(colors) ?? (StyleSheet.create(build(colors) as never) as Styles);
    built.set(colors, styles);
    return styles;
  };
}
