import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@field-service/domain';
import type { Services } from '../services.ts';
import { outboxOf } from './mailer.ts';

/** Its codes have long expired by then. */
const KEEP_MAIL_MS = 7 * DAY;

/** There may be no outbox, and another process may be clearing it too. */
const nullIfMissing = (error: NodeJS.ErrnoException): null => {
  if (error.code !== 'ENOENT') throw error;
  return null;
};

/** Clears what was written to the outbox for want of a mail relay. */
export async function clearOldMail({ settings, now }: Services): Promise<void> {
  const outbox = outboxOf(settings);
  const names = (await readdir(outbox).catch(nullIfMissing)) ?? [];
  for (const name of names.filter((found) => found.endsWith('.eml'))) {
    const mail = await stat(join(outbox, name)).catch(nullIfMissing);
    if (mail && mail.mtimeMs < now() - KEEP_MAIL_MS) await rm(join(outbox, name), { force: true });
  }
}
