import type { Outlet } from '@field-service/domain';
import type { Device } from '../phone.ts';
import { inAnyCase } from '../store/any-case.ts';
import type { Live } from '../store/store.ts';

const MOST_SHOWN = 30;

/** The first outlets of the user's regions whose name, code or address holds every word of `search`. */
export function observeOutletMatches({ store }: Device, search: string, exceptId: string): Live<Outlet[]> {
  const words = search.split(/\s+/).filter(Boolean).slice(0, 8);
  const holdsWord = " and name || ' ' || code || ' ' || addressText glob ?";
  return store.observe(['outlets'], () =>
    store.select<Outlet>(
      `select * from outlets where not hidden and regionId in (select id from regions where not hidden)
         and id <> ?${holdsWord.repeat(words.length)} order by name limit ${MOST_SHOWN}`,
      exceptId,
      ...words.map((word) => `*${inAnyCase(word)}*`),
    ),
  );
}

export function observeOutlet({ store }: Device, outletId: string): Live<Outlet | null> {
  return store.observe(['outlets'], async () => (await store.get('outlets', outletId)) ?? null);
}
