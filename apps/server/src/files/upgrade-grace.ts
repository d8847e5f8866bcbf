import { DAY } from '@field-service/domain';
import type { MediaRow } from '../database/tables.ts';
import type { Services } from '../services.ts';

const GRACE_MS = 90 * DAY;

/**
 * Whether a file was captured under version 0.1.0, which took any bytes. That visit is over and cannot be captured
 * again, so for a while after the upgrade such a file is not refused for its kind.
 */
export async function predatesChecks({ db, now }: Services, { capturedAt }: MediaRow): Promise<boolean> {
  const upgrade = await db.selectFrom('meta').select('value').where('key', '=', 'filesCheckedFrom').executeTakeFirst();
  return upgrade !== undefined && capturedAt < Number(upgrade.value) && now() < Number(upgrade.value) + GRACE_MS;
}
