import type { Outlet } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { Live } from '../store/store.ts';

const MOST_SHOWN = 30;

/** The first outlets whose name, code or address holds every word of `search`. */
export function observeOutletMatches({ store }: Device, search: string, exceptId: string): Live<Outlet[]> {
  const words = search.split(/\s+/).filter(Boolean).slice(0, 8);
  const holdsWord = " and instr(lower(name || ' ' || code || ' ' || addressText), lower(?))";
  return store.observe(['outlets'], () =>
    store.select<Outlet>(
      `select * from outlets where not hidden and id <> ?${holdsWord.repeat(words.length)} order by name limit ${MOST_SHOWN}`,
      exceptId,
      ...words,
    ),
  );
}

export function observeOutlet({ store }: Device, outletId: string): Live<Outlet | null> {
  return store.observe(['outlets'], async () => (await store.get('outlets', outletId)) ?? null);
}
