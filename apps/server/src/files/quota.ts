// How many files one person may declare for a job, a material submission or a conversation.
import { DAY, fileSlotsOf, LIMITS, showBytes, showCount } from '@field-service/domain';
import { prepared } from '../database/prepared.ts';
import type { Db, MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import { getSteps } from '../templates/templates.ts';

type Use = { files: number; bytes: number };
type Holder = 'jobId' | 'submissionId' | 'conversationId';

/** A conversation has no end, so its quota is for a day. It covers a phone that sends all again after a restore. */
const CLIP_SLOTS = 100;

/** Each slot of a form can be filled with the largest file there is, or retaken ten times, with room to spare. */
const quotaFor = (slots: number): Use => ({ files: 10 * slots + 100, bytes: (slots + 20) * LIMITS.mediaBytes });

const fits = (use: Use, quota: Use): boolean => use.files <= quota.files && use.bytes <= quota.bytes;

const useCounter = (holder: Holder) =>
  prepared((db, { id, ownerId, since }: { id: string; ownerId: string; since: number }) =>
    db
      .selectFrom('media_items')
      .select(({ fn }) => [fn.countAll<number>().as('files'), fn.sum<number>('sizeBytes').as('bytes')])
      .where(holder, '=', id)
      .where('ownerId', '=', ownerId)
      .$if(holder === 'conversationId', (query) => query.where('declaredAt', '>', since)),
  );

async function getJobSlots(db: Db, id: string): Promise<number> {
  const job = await db.selectFrom('jobs').select('templateId').where('id', '=', id).executeTakeFirst();
  const steps = job ? await getSteps(db, job.templateId) : [];
  return steps.flatMap(({ fields }) => fields).reduce((sum, field) => sum + fileSlotsOf(field), 0);
}

const HOLDERS = {
  jobId: { name: 'This job takes', note: ', retakes included', count: useCounter('jobId'), getSlots: getJobSlots },
  submissionId: {
    name: 'These materials take',
    note: ', retakes included',
    count: useCounter('submissionId'),
    getSlots: async () => 1,
  },
  conversationId: {
    name: 'This conversation takes',
    note: ' in a day',
    count: useCounter('conversationId'),
    getSlots: async () => CLIP_SLOTS,
  },
};

/** Call it once `file` and the others that came with it are in the table: a refusal undoes them all. */
export async function requireQuota({ db, now }: Tx, file: MediaRow): Promise<void> {
  const holder = file.jobId ? 'jobId' : file.submissionId ? 'submissionId' : 'conversationId';
  const { name, note, count, getSlots } = HOLDERS[holder];
  const id = file[holder] as string;
  const [use] = (await count(db, { id, ownerId: file.ownerId, since: now - DAY })).rows as [Use];
  if (fits(use, quotaFor(0))) return;
  const quota = quotaFor(await getSlots(db, id));
  if (fits(use, quota)) return;
  throw new Refusal(
    413,
    'too_many_files',
    `${name} at most ${showCount(quota.files)} files and ${showBytes(quota.bytes)} from one person${note}.`,
  );
}
