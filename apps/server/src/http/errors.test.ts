import Fastify from 'fastify';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../database/open.ts';
import { answerErrors } from './errors.ts';

test('a full database answers 507, keeps its rows and takes more once there is room', async () => {
  const { db } = openDatabase(':memory:');
  onTestFinished(() => db.destroy());
  await sql`create table notes as select 'kept' as body`.execute(db);
  await sql`pragma max_page_count = 3`.execute(db);
  const app = Fastify();
  answerErrors(app);
  app.post('/', async () => {
    await db.transaction().execute((tx) => sql`insert into notes values (zeroblob(100000))`.execute(tx));
    return {};
  });

  const refused = await app.inject({ method: 'POST', url: '/' });
  expect([refused.statusCode, refused.json().error]).toEqual([507, 'server_full']);
  expect((await sql`select body from notes`.execute(db)).rows).toEqual([{ body: 'kept' }]);

  await sql`pragma max_page_count = 1000`.execute(db);
  expect((await app.inject({ method: 'POST', url: '/' })).statusCode).toBe(200);
});
