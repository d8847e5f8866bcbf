import { useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { size, space } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  /** For a footer's pair of buttons: they share the line, and stack rather than crush their words. */
  sideAction: { flexGrow: 1, flexShrink: 1 },
  mainAction: { flexGrow: 4, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  /** Its ends apart, and on two lines if they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  stack: { gap: space.s },
  padded: { padding: space.l, gap: space.m },
});

export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;

function followKeyboard(onChange: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

/** Whether little height is left. A phone reports its keyboard; a browser shrinks the window instead. */
export function useIsCramped(): boolean {
  const typing = useSyncExternalStore(followKeyboard, () => Keyboard.isVisible());
  return useWindowDimensions().height < size.short || typing;
}
