import type { Db } from '../tables.ts';

export async function prepareConversations(_db: Db): Promise<void> {}
