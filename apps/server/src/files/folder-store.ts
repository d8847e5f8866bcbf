import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store.ts';

async function flushFolder(path: string): Promise<void> {
  await using folder = await open(path, 'r');
  await folder.sync();
}

export function openFolderStore(root: string): FileStore {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      const folder = dirname(path);
      const firstMade = await mkdir(folder, { recursive: true });
      // Written beside its place and then renamed, so that a crash leaves no half file under the key.
      const temporary = `${path}.${randomUUID()}.tmp`;
      try {
        await writeFile(temporary, bytes, { flush: true });
        await rename(temporary, path);
      } catch (error) {
        await rm(temporary, { force: true });
        throw error;
      }
      // A name lasts only once its folder is flushed, and so does each new folder's name.
      const changed = [folder];
      for (let made = folder; firstMade && made.startsWith(firstMade); made = dirname(made))
        changed.push(dirname(made));
      await Promise.all(changed.map(flushFolder));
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
