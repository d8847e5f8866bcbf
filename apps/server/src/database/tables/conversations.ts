import type { Conversation, Message } from '@field-service/domain';

/** `memberId` is the job's assignee, or the user whose channel to operations this is. */
export type ConversationRow = Conversation & { memberId: string; regionId: string | null };

export type ConversationTables = {
  conversations: ConversationRow;
  messages: Message & { seq: number };
};
