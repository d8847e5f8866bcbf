import type { PullReply, User } from '@field-service/domain';
import { jobSource } from '../jobs/job-pull.ts';
import { equipmentSource, outletSource, regionSource } from '../outlets/outlet-pull.ts';
import type { Services } from '../services.ts';
import { templateSource } from '../templates/template-pull.ts';
import { departureSource } from './departures.ts';
import { createPage, type PullSource } from './page.ts';
import { scopeDigest } from './scope.ts';

/** Jobs come last: they cost the most to read, and by then the others have narrowed the range. */
const SOURCES: PullSource[] = [departureSource, regionSource, templateSource, outletSource, equipmentSource, jobSource];

/** `size` is the most that a page holds of each kind of record, counted in jobs. */
export async function pull(
  { db, install, now }: Services,
  user: User,
  since: number,
  size: number,
): Promise<PullReply> {
  // Everything up to this value is committed, and whatever commits from here on gets a higher one.
  const { value: head } = await db.selectFrom('change_counter').select('value').executeTakeFirstOrThrow();
  const page = createPage();
  const range = { user, now: now(), after: since, upTo: head, limit: 0 };
  const found: [PullSource, { seq: number }[]][] = [];
  for (const source of since < head ? SOURCES : []) {
    const limit = Math.ceil(size / source.weight);
    const rows = await source.find(db, { ...range, limit: limit + 1 });
    const firstLeftOut = rows[limit];
    if (firstLeftOut) range.upTo = firstLeftOut.seq - 1;
    found.push([source, rows]);
  }
  for (const [source, rows] of found) {
    const within = rows.filter((row) => row.seq <= range.upTo);
    if (within.length > 0) await source.add(db, within, page, range);
  }
  return {
    changes: page.changes(),
    timestamp: range.upTo,
    hasMore: range.upTo < head,
    epoch: install.epoch,
    scope: scopeDigest(user),
    now: now(),
  };
}
