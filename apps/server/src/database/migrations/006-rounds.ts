import type { Db } from '../tables.ts';

export async function prepareRounds(_db: Db): Promise<void> {}
