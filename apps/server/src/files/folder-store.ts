import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { LRUCache } from 'lru-cache';
import { PRIVATE_FILE, PRIVATE_FOLDER } from '../data-folder.ts';
import type { FileStore } from './file-store.ts';

async function flushFolder(path: string): Promise<void> {
  await using folder = await open(path, 'r');
  await folder.sync();
}

export function openFolderStore(root: string): FileStore {
  /** Files that arrive together share their folder's making, and none is confirmed before the folder's name lasts. */
  const folders = new LRUCache<string, Promise<void>>({
    max: 1000,
    memoMethod: (path) =>
      makeFolder(path).catch((error: unknown) => {
        folders.delete(path);
        throw error;
      }),
  });

  async function makeFolder(path: string): Promise<void> {
    if (relative(root, path) !== '') await folders.memo(dirname(path));
    await mkdir(path, { recursive: true, mode: PRIVATE_FOLDER });
    await flushFolder(dirname(path));
  }

  return {
    async put(key, bytes) {
      const path = join(root, key);
      await folders.memo(dirname(path));
      // Written beside its place and then renamed, so that a crash leaves no half file under the key.
      const temporary = `${path}.${randomUUID()}.tmp`;
      try {
        await writeFile(temporary, bytes, { flush: true, mode: PRIVATE_FILE });
        await rename(temporary, path);
      } catch (error) {
        folders.clear();
        await rm(temporary, { force: true });
        throw error;
      }
      await flushFolder(dirname(path));
    },
    async read(key, range) {
      try {
        return (await open(join(root, key))).createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => rm(join(root, key), { force: true }),
  };
}
