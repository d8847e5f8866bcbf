import { PushedTemplate, type Rejection } from '@field-service/domain';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import { loneSource } from '../sync/page.ts';
import { type PushUnit, rowsOf } from '../sync/push-unit.ts';
import { sealTemplate } from '../sync/seal.ts';
import { storeTemplate } from './templates.ts';

export const templateSource = loneSource('form_templates', 8, async (db, { install, after, upTo, limit }) => {
  const templates = await db
    .selectFrom('form_templates')
    .select(['id', 'jobType', 'version', 'steps', 'seq'])
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .orderBy('seq')
    .limit(limit)
    .execute();
  return templates.map((template) => ({ ...template, seal: sealTemplate(install, template) }));
});

/** Takes back a form that was published after the backup which the server was restored from. */
export async function acceptTemplate(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  for (const { seal, ...template } of rowsOf(unit, 'form_templates', PushedTemplate)) {
    if (seal !== sealTemplate(unit.install, template))
      throw new Refusal(403, 'read_only', 'Phones cannot publish forms.');
    if (!(await tx.db.selectFrom('form_templates').select('id').where('id', '=', template.id).executeTakeFirst()))
      await storeTemplate(tx, unit.user.id, template);
  }
  return [];
}
