import type { Db } from '../tables.ts';

export async function prepareSessions(_db: Db): Promise<void> {}
