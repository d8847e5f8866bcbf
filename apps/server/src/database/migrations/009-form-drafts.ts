import type { Db } from '../tables.ts';

export async function createFormDrafts(_db: Db): Promise<void> {}
