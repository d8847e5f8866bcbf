export const HAS_KEYS: boolean = !matchMedia('(pointer: coarse)').matches;

/** Hears single letters and the sideways arrows, except while the user is typing. A screen is deaf under a sheet. */
export function listenForKeys(onKey: (key: string) => void, where: 'screen' | 'sheet'): () => void {
  function hear(event: KeyboardEvent): void {
    const typing = (event.target as HTMLElement).matches('input, textarea');
    if (
      event.repeat ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      typing ||
      !/^([a-z]|ArrowLeft|ArrowRight)$/i.test(event.key) ||
      (where === 'screen' && document.querySelector('[aria-modal]'))
    )
      return;
    // Otherwise the letter would be typed into a field that it opens.
    event.preventDefault();
    onKey(event.key.toLowerCase());
  }
  addEventListener('keydown', hear);
  return () => removeEventListener('keydown', hear);
}

/** An `onKeyPress` for a field of several lines. Shift+Enter stays a new line, and an input method keeps its own Enter. */
export function onEnter(
  send: () => unknown,
  { withCtrl } = { withCtrl: false },
): (event: { nativeEvent: KeyboardEvent }) => void {
  return ({ nativeEvent: press }) => {
    if (!HAS_KEYS || press.key !== 'Enter' || press.shiftKey || press.isComposing) return;
    if (withCtrl && !press.ctrlKey && !press.metaKey) return;
    press.preventDefault();
    if (!press.repeat) send();
  };
}
