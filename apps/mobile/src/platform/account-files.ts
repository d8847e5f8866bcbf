import type { FileStore } from '@field-service/client';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { forgetSharedFiles } from './sharing';

/** An address that an image or audio view can show, until it is released. */
export type FileUri = { uri: string; release(): void };

export type AccountFiles = FileStore & {
  /** `small` is a wish: a phone's image view shrinks a picture by itself. */
  uriOf(name: string, small?: boolean): Promise<FileUri | null>;
  readPart(name: string, start: number, end: number): Promise<Uint8Array>;
  wipe(): Promise<void>;
};

/** In the documents folder, which the system never empties. Its path is asked anew at each start, since an update may move it. */
export function openAccountFiles(account: string): AccountFiles {
  const folder = new Directory(Paths.document, 'evidence', account);
  folder.create({ intermediates: true, idempotent: true });
  const existing = (name: string): File | null => {
    const file = new File(folder, name);
    return file.exists ? file : null;
  };
  return {
    write: (name, bytes) => new File(folder, name).write(bytes),
    // Android's write makes one call to the system and ignores how much of it was taken.
    size: async (name) => existing(name)?.size ?? null,
    read: async (name) => (await existing(name)?.bytes()) ?? null,
    remove: async (name) => existing(name)?.delete(),
    list: async () => folder.list().map((entry) => entry.name),
    async readPart(name, start, end) {
      const handle = new File(folder, name).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
    async uriOf(name) {
      const file = existing(name);
      return file && { uri: file.uri, release() {} };
    },
    async wipe() {
      folder.delete();
      forgetSharedFiles();
    },
  };
}
