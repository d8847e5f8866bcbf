import { hash } from 'node:crypto';
import { readWhole, type TestServer } from '@field-service/server/testing';
import { sql } from 'kysely';

export type ServerRecord = Awaited<ReturnType<typeof readServerRecord>>;

/** The audit log is numbered within each chain only, and a unit's story crosses chains. */
const AS_WRITTEN = process.env.TEST_DATABASE_URL
  ? sql`at, xmin::text::bigint, cmin::text::bigint, position`
  : sql`rowid`;

function objectsIn(value: unknown): Record<string, unknown>[] {
  if (typeof value !== 'object' || value === null) return [];
  return [value as Record<string, unknown>, ...Object.values(value).flatMap(objectsIn)];
}

/** All that the server holds, read from its tables and files and not through the routes under test. */
export async function readServerRecord({ services: { db, files } }: TestServer) {
  const jobs = await db.selectFrom('jobs').selectAll().execute();
  const materials = await db.selectFrom('material_submissions').selectAll().execute();
  const entries = await db.selectFrom('audit_log').selectAll().orderBy(AS_WRITTEN).execute();
  const audit = entries.map((entry) => ({ ...entry, detail: JSON.parse(entry.detail) }));
  const media = await db.selectFrom('media_items').selectAll().execute();
  const storedHashes = new Map<string, string | null>();
  for (const { id, remoteKey } of media.filter(({ storedAt }) => storedAt !== null)) {
    const bytes = await readWhole(files, remoteKey);
    storedHashes.set(id, bytes && hash('sha256', bytes));
  }
  return {
    jobs,
    materials,
    audit,
    media,
    storedHashes,
    outlets: await db.selectFrom('outlets').selectAll().execute(),
    units: await db.selectFrom('equipment').selectAll().execute(),
    effects: await db.selectFrom('effects').selectAll().execute(),
    users: await db.selectFrom('users').selectAll().execute(),
    messages: await db.selectFrom('messages').selectAll().orderBy('position').execute(),
    decisions: await db.selectFrom('qc_decisions').selectAll().execute(),
    lateWork: await db.selectFrom('late_work').selectAll().orderBy('updatedAt').execute(),
    /** Every object within a job or submission as it stands, and within its audit entries. */
    versionsOf: (id: string) =>
      objectsIn([
        jobs.filter((job) => job.id === id).map((job) => JSON.parse(job.answers)),
        materials.filter((sheet) => sheet.id === id),
        audit.filter((entry) => entry.targetId === id).map((entry) => entry.detail),
      ]),
  };
}
