import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openDatabase } from '../database/open.ts';

export type TestStorage = { environment: Record<string, string> & { DATA_DIR: string }; remove(): Promise<void> };

async function administer(address: string, statement: string): Promise<void> {
  await using db = openDatabase(address).db;
  await sql.raw(statement).execute(db);
}

/**
 * The settings of an empty installation. It has a new database on the PostgreSQL at `TEST_DATABASE_URL` and a new
 * prefix in the bucket that `TEST_S3_*` names, where those are set and `local` is not.
 */
export async function createTestStorage({ local = false, parent = tmpdir() } = {}): Promise<TestStorage> {
  const given = local ? {} : process.env;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const environment: TestStorage['environment'] = { DATA_DIR: await mkdtemp(join(parent, 'field-service-')) };
  for (const [key, value = ''] of Object.entries(given)) {
    if (key.startsWith('TEST_S3_'))
      Object.assign(environment, { [key.slice('TEST_'.length)]: value, S3_PREFIX: `${name}/` });
  }
  const postgres = given.TEST_DATABASE_URL;
  if (postgres) {
    await administer(postgres, `create database ${name}`);
    environment.DATABASE_URL = Object.assign(new URL(postgres), { pathname: name }).href;
  }
  return {
    environment,
    async remove() {
      if (postgres) await administer(postgres, `drop database ${name} with (force)`);
      await rm(environment.DATA_DIR, { recursive: true });
    },
  };
}
