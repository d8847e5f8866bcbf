import type { Changes, PullReply, SinceQuery, User } from '@field-service/domain';
import { sql } from 'kysely';
import type * as v from 'valibot';
import { jobSource } from '../jobs/job-pull.ts';
import { materialSource } from '../materials/material-rows.ts';
import { messageSource } from '../messages/message-pull.ts';
import { equipmentSource, outletSource, regionSource } from '../outlets/outlet-pull.ts';
import { lostDecisionSource } from '../qc/decision-pull.ts';
import type { Services } from '../services.ts';
import { configOf } from '../settings.ts';
import { templateSource } from '../templates/template-pull.ts';
import { departureSource } from './departures.ts';
import { createPage, type Found, type PullRange, type PullSource, sharedSource } from './page.ts';
import { scopeDigest } from './scope.ts';

/** Jobs come last: they cost the most to read, and by then the others have narrowed the range. */
const SOURCES: PullSource[] = [
  departureSource,
  regionSource,
  templateSource,
  sharedSource('documents', ['id', 'title', 'mime', 'remoteKey', 'sizeBytes', 'jobTypes']),
  sharedSource('material_names', ['id', 'name', 'unit']),
  outletSource,
  equipmentSource,
  messageSource,
  lostDecisionSource,
  materialSource,
  jobSource,
];

/** `pageSize` is the most that a page holds of each kind of record, counted in jobs. */
export async function pull(
  { db, install, settings, now }: Services,
  user: User,
  { since, pageSize, began }: v.InferOutput<typeof SinceQuery>,
  sources = SOURCES,
): Promise<PullReply & { changes: Changes }> {
  // Everything up to this value is committed, and whatever commits from here on gets a higher one.
  const { value: head, epoch } = await db.selectFrom('change_counter').selectAll().executeTakeFirstOrThrow();
  const page = createPage();
  const range: PullRange = {
    user,
    install,
    now: now(),
    after: since,
    upTo: head,
    limit: sql.lit(0),
    began: since <= 1 ? now() : began,
  };
  const found: [PullSource, Found[]][] = [];
  for (const source of since < head ? sources : []) {
    const limit = Math.ceil(pageSize / source.weight);
    const rows = await source.find(db, { ...range, limit: sql.lit(limit + 1) });
    const firstLeftOut = rows.find(({ overflows }) => overflows) ?? rows[limit];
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
    epoch,
    scope: scopeDigest(user),
    now: now(),
    config: configOf(settings),
  };
}
