import { type CSSVariablesResolver, createTheme, Modal, MultiSelect, Select } from '@mantine/core';

const LIGHT = {
  desk: '#EEEFF5',
  sheet: '#FFFFFF',
  rule: '#C9CBDD',
  text: '#16172B',
  quiet: '#45475F',
  ink: '#32288F',
  wash: '#E8E6FB',
  band: '#2A2178',
  fault: '#991B1B',
  neutral: '#374151',
  neutralFill: '#F3F4F6',
  waiting: '#713F12',
  waitingFill: '#FEF3C7',
  info: '#1E3A8A',
  infoFill: '#DBEAFE',
  bad: '#7F1D1D',
  badFill: '#FEE2E2',
  good: '#14532D',
  goodFill: '#DCFCE7',
};
const DARK: typeof LIGHT = {
  desk: '#0F1020',
  sheet: '#1A1B30',
  rule: '#3A3C5C',
  text: '#F2F2FA',
  quiet: '#C2C4DA',
  ink: '#C3BDFF',
  wash: '#2C2860',
  band: '#221C5C',
  fault: '#FCA5A5',
  neutral: '#E5E7EB',
  neutralFill: '#2B2F42',
  waiting: '#FDE68A',
  waitingFill: '#3F2A0A',
  info: '#BFDBFE',
  infoFill: '#172554',
  bad: '#FECACA',
  badFill: '#4C1212',
  good: '#BBF7D0',
  goodFill: '#0C331B',
};

export const theme = createTheme({
  primaryColor: 'ink',
  primaryShade: { light: 7, dark: 5 },
  colors: {
    ink: [
      '#F4F3FE',
      LIGHT.wash,
      '#D6D2FF',
      DARK.ink,
      '#8D83E8',
      '#5145C4',
      '#4035AB',
      LIGHT.ink,
      LIGHT.band,
      DARK.band,
    ],
    dark: [
      DARK.text,
      DARK.quiet,
      '#A3A5C0',
      '#7B7D9E',
      DARK.rule,
      '#2C2E4A',
      '#22233C',
      DARK.sheet,
      '#15162A',
      DARK.desk,
    ],
  },
  black: LIGHT.text,
  fontFamily: 'system-ui, sans-serif',
  defaultRadius: 4,
  cursorType: 'pointer',
  respectReducedMotion: true,
  shadows: { xs: 'none', sm: 'none', md: 'none', lg: 'none', xl: 'none' },
  components: {
    Modal: Modal.extend({
      defaultProps: { closeButtonProps: { 'aria-label': 'Close' }, closeOnClickOutside: false },
      styles: {
        content: { border: '1px solid var(--rule)' },
        title: { fontWeight: 700, fontSize: '1.125rem', overflowWrap: 'anywhere' },
      },
    }),
    Select: Select.extend({ defaultProps: { nothingFoundMessage: 'Nothing found' } }),
    MultiSelect: MultiSelect.extend({ defaultProps: { nothingFoundMessage: 'Nothing found' } }),
  },
});

const variablesOf = (colours: typeof LIGHT): Record<string, string> => ({
  ...Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value])),
  '--mantine-color-dimmed': colours.quiet,
  '--mantine-color-placeholder': colours.quiet,
  '--mantine-color-anchor': colours.ink,
  '--mantine-color-error': colours.fault,
  '--mantine-color-default-border': colours.rule,
});

export const colourVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(LIGHT),
  dark: variablesOf(DARK),
});
