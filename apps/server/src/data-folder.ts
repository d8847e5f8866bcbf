// `DATA_DIR` holds the secret, sign-in codes and everyone's work, so only the server's own user may read it.

import { chmodSync, chownSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Refusal } from './refusal.ts';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

const OURS = /^(field-service\..+|files|outbox|before-restore-\d+)$/;

function closeToOthers(path: string): void {
  const mode = statSync(path, { throwIfNoEntry: false })?.mode ?? 0;
  if (mode & 0o077) chmodSync(path, mode & 0o700);
}

/** Makes the folder, or closes what systemd or an earlier version left open. */
export function prepareDataFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: PRIVATE_FOLDER });
    const names = readdirSync(folder);
    for (const name of names) if (OURS.test(name)) closeToOthers(join(folder, name));
    // A folder that holds other things too, or that is another user's, is not ours to close.
    if (names.every((name) => OURS.test(name)) && statSync(folder).uid === process.getuid?.()) closeToOthers(folder);
  } catch (error) {
    throw new Refusal(400, 'bad_setting', `DATA_DIR: ${folder} cannot be used (${(error as Error).message}).`);
  }
}

/** An existing file is not even opened, since closing it would drop the locks that this process holds on it. */
export function ensurePrivateFile(path: string): void {
  try {
    writeFileSync(path, '', { flag: 'wx', mode: PRIVATE_FILE });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return;
    throw error;
  }
  // A command that root runs must not leave a file that the server's user cannot open.
  const { uid, gid } = statSync(dirname(path));
  if (process.getuid?.() === 0 && uid !== 0) chownSync(path, uid, gid);
}
