import { Platform, StyleSheet, useColorScheme } from 'react-native';

const LIGHT = {
  desk: '#EEEFF5',
  sheet: '#FFFFFF',
  rule: '#C9CBDD',
  text: '#16172B',
  quiet: '#45475F',
  ink: '#32288F',
  wash: '#E8E6FB',
  band: '#2A2178',
  onBand: '#FFFFFF',
  danger: '#7F1D1D',
  dangerFill: '#FEE2E2',
  warning: '#713F12',
  warningFill: '#FEF3C7',
};
export type Colors = typeof LIGHT;
const DARK: Colors = {
  desk: '#0F1020',
  sheet: '#1A1B30',
  rule: '#3A3C5C',
  text: '#F2F2FA',
  quiet: '#C2C4DA',
  ink: '#C3BDFF',
  wash: '#2C2860',
  band: '#221C5C',
  onBand: '#FFFFFF',
  danger: '#FECACA',
  dangerFill: '#4A1414',
  warning: '#FDE68A',
  warningFill: '#422A08',
};

export const useColors = (): Colors => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const MONO = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stack: { gap: 8 },
  padded: { padding: 16, gap: 12 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  box: { borderWidth: 1.5, borderRadius: 4 },
});
