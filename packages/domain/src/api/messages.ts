import * as v from 'valibot';
import { LIMITS, SECOND } from '../limits.ts';
import { Count, Id, JOB_TYPES, orNull, Time, text } from '../records/basics.ts';
import { ConversationId, Duration } from '../records/media.ts';

export const jobConversationId = (jobId: string): string => `job.${jobId}`;
export const generalConversationId = (userId: string): string => `general.${userId}`;

export const OutgoingMessage = v.pipe(
  v.object({
    id: Id,
    conversationId: ConversationId,
    text: orNull(text(LIMITS.textLength)),
    voiceMediaKey: orNull(text(300)),
    durationS: orNull(Duration),
    sentAt: Time,
    /** The conversation's name. With it, a message to one that is no longer the sender's goes to their own channel. */
    aboutTitle: v.nullish(text(300)),
    aboutJobType: v.nullish(v.picklist(JOB_TYPES)),
  }),
  v.check((message) => Boolean(message.text?.trim() || message.voiceMediaKey), 'A message needs text or a voice clip.'),
);
export type OutgoingMessage = v.InferOutput<typeof OutgoingMessage>;

export const Message = v.object({
  id: Id,
  conversationId: ConversationId,
  text: v.nullable(v.string()),
  voiceMediaKey: v.nullable(v.string()),
  durationS: v.nullable(v.number()),
  sentAt: Time,
  authorId: Id,
  authorName: v.string(),
  /** The clip's media id and size, which a download needs. */
  voiceId: v.nullable(Id),
  voiceBytes: v.nullable(Count),
  /** Set on a message that went to its writer's own channel: the conversation that it was written in. */
  aboutTitle: orNull(v.string()),
  aboutJobType: orNull(v.picklist(JOB_TYPES)),
  /** Its place in the conversation: the order of arrival at the server, whatever phones' clocks say. */
  position: Count,
});
export type Message = v.InferOutput<typeof Message>;

export const MessagesReply = v.object({ messages: v.array(Message), timestamp: Count, hasMore: v.boolean() });

/** What the server says on the socket. It names only what kind of thing changed. */
export type Nudge = 'ready' | 'alive' | 'sync' | 'messages';
export const HEARTBEAT_MS = 45 * SECOND;
/** The code with which the socket closes when its session is not, or no longer, valid. */
export const SOCKET_SIGNED_OUT = 4401;
