import type { TextInputKeyPressEvent } from 'react-native';

// A phone has no keys, and its keyboard's Enter starts a new line.

export const HAS_KEYS: boolean = false;

export function listenForKeys(_onKey: (key: string) => void, _where: 'screen' | 'sheet'): () => void {
  return () => {};
}

export function onEnter(
  _send: () => unknown,
  _options?: { withCtrl: boolean },
): ((event: TextInputKeyPressEvent) => void) | undefined {
  return undefined;
}
