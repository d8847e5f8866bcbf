import { useSearchParams } from 'react-router';

export type ListAddress = {
  /** Search, filters and sort, as the server takes them. */
  filter: Record<string, string>;
  page: number;
  query: string;
  /** Sets or clears parameters, and goes back to the first page unless one is named. */
  set(changes: Record<string, string | null>, options?: { replace: boolean }): void;
  clear(): void;
};

/** A list's state lives in its URL, so that it can be reloaded, bookmarked and sent to a colleague. */
export function useListAddress(): ListAddress {
  const [params, setParams] = useSearchParams();
  const { page = '1', ...filter } = Object.fromEntries(params);
  return {
    filter,
    page: Number(page),
    query: params.toString(),
    set(changes, options) {
      // From the address bar, since `params` lags behind when two changes come in quick succession.
      const next = new URLSearchParams(location.search);
      next.delete('page');
      for (const [name, value] of Object.entries(changes)) {
        if (value) next.set(name, value);
        else next.delete(name);
      }
      setParams(next, options);
    },
    clear: () => setParams({}),
  };
}
