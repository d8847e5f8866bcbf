import { randomUUID } from 'node:crypto';
import type { Dialect } from '../open.ts';
import type { Db } from '../tables.ts';
import { addIndex, primary, required, unique } from './columns.ts';

export async function createAccounts(db: Db, dialect: Dialect): Promise<void> {
  await db.schema.createTable('meta').addColumn('key', 'text', primary).addColumn('value', 'text', required).execute();

  await db.schema
    .createTable('change_counter')
    .addColumn('value', 'bigint', required)
    .addColumn('epoch', 'text', required)
    .addColumn('restored', 'integer', required)
    .execute();
  await db.insertInto('change_counter').values({ value: 1, epoch: randomUUID(), restored: 0 }).execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('regionIds', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('deviceId', 'text')
    .addColumn('deviceName', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('sign_in_codes')
    .addColumn('linkHash', 'text', primary)
    .addColumn('codeHash', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'sign_in_codes', ['userId']);

  await db.schema
    .createTable('audit_log')
    .addColumn('chain', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('actorId', 'text')
    .addColumn('action', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('detail', 'text', required)
    .addColumn('hash', 'text', required)
    .addPrimaryKeyConstraint('audit_log_key', ['chain', 'position'])
    .execute();
  await addIndex(db, 'audit_log', ['targetId']);
  await dialect.makeAppendOnly(db, 'audit_log');

  await db.schema
    .createTable('audit_chains')
    .addColumn('chain', 'text', primary)
    .addColumn('length', 'integer', required)
    .addColumn('hash', 'text', required)
    .execute();
}
