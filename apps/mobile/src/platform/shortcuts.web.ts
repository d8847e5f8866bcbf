/** Hears single letters, except while the user is typing or a dialog is open. */
export function listenForKeys(onKey: (key: string) => void): () => void {
  function hear(event: KeyboardEvent): void {
    const typing = (event.target as HTMLElement).matches('input, textarea');
    if (
      event.repeat ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      typing ||
      !/^[a-z]$/i.test(event.key) ||
      document.querySelector('[aria-modal]')
    )
      return;
    // Otherwise the letter would be typed into a field that it opens.
    event.preventDefault();
    onKey(event.key.toLowerCase());
  }
  addEventListener('keydown', hear);
  return () => removeEventListener('keydown', hear);
}
