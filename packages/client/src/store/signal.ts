/** A value held in memory only, in the shape that `useSyncExternalStore` takes. */
export type Signal<Value> = {
  get(): Value;
  update(changes: Partial<Value>): void;
  subscribe(listener: () => void): () => void;
};

export function createSignal<Value extends object>(initial: Value): Signal<Value> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    update(changes) {
      value = { ...value, ...changes };
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
