/** A phone has no keys. */
export function listenForKeys(_onKey: (key: string) => void): () => void {
  return () => {};
}
