// Which conversation a message goes into.
import { generalConversationId, type Message, type OutgoingMessage, type User } from '@field-service/domain';
import type { ConversationRow, Db } from '../database/tables.ts';
import { findJob, hasHeld } from '../jobs/job-rows.ts';
import { Refusal } from '../refusal.ts';
import { canSeeConversation, conversationOfJob } from './conversations.ts';

type Destination = { conversation: ConversationRow } & Pick<Message, 'aboutTitle' | 'aboutJobType'>;

export const notYours = (): Refusal => new Refusal(403, 'forbidden', 'This conversation is not yours.');

const channelOf = ({ id, name }: Pick<User, 'id' | 'name'>): ConversationRow => ({
  id: generalConversationId(id),
  jobId: null,
  jobType: null,
  title: name,
  memberId: id,
  regionId: null,
});

/** The conversation with this id, whether or not anyone has written in it yet. */
async function findAddressed(db: Db, id: string): Promise<ConversationRow | undefined> {
  const [kind, subjectId = ''] = id.split('.');
  if (kind === 'job') {
    const job = await findJob(db, subjectId);
    return job && conversationOfJob(db, job);
  }
  const member = await db.selectFrom('users').select(['id', 'name']).where('id', '=', subjectId).executeTakeFirst();
  return member && channelOf(member);
}

async function hasHeldJobOf(db: Db, user: User, { jobId }: ConversationRow): Promise<boolean> {
  const job = jobId === null ? undefined : await findJob(db, jobId);
  return job !== undefined && hasHeld(job, user.id);
}

/** Whether the server itself knows that this conversation is, or was, the user's. */
export async function mayAddress(db: Db, user: User, id: string): Promise<boolean> {
  const addressed = await findAddressed(db, id);
  return addressed !== undefined && (canSeeConversation(user, addressed) || hasHeldJobOf(db, user, addressed));
}

/**
 * A conversation can leave its writer while a message waits for signal. No answer could reach them there, so the
 * message goes to their own channel with operations. It names the job in the words that the phone gives, since the
 * server's own would tell a stranger about that job.
 */
export async function findDestination(db: Db, user: User, outgoing: OutgoingMessage): Promise<Destination> {
  const { aboutTitle = null, aboutJobType = null } = outgoing;
  const channel = channelOf(user);
  const addressed = await findAddressed(db, outgoing.conversationId);
  if (!addressed) throw notYours();
  if (addressed.id === channel.id) return { conversation: channel, aboutTitle, aboutJobType };
  if (canSeeConversation(user, addressed)) return { conversation: addressed, aboutTitle: null, aboutJobType: null };
  if (await hasHeldJobOf(db, user, addressed))
    return { conversation: channel, aboutTitle: aboutTitle || addressed.title, aboutJobType: addressed.jobType };
  if (aboutTitle === null) throw notYours();
  return { conversation: channel, aboutTitle, aboutJobType };
}
