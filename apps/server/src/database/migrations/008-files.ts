import type { Db } from '../tables.ts';

export async function prepareFiles(_db: Db): Promise<void> {}
