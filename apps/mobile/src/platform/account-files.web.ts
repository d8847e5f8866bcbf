import { MEDIA_EXTENSIONS } from '@field-service/domain';
import { clear, createStore, del, get, keys } from 'idb-keyval';
import type { AccountFiles } from './account-files';
import { changeDurably } from './durable-store.web';
import { shrinkJpeg } from './jpeg-encoding';

const mimeOf = (name: string): string | undefined =>
  Object.entries(MEDIA_EXTENSIONS).find(([, extension]) => name.endsWith(`.${extension}`))?.[0];

const THUMBNAIL_PX = 400;

export const EVIDENCE_PREFIX = 'evidence-';

export function openAccountFiles(account: string): AccountFiles {
  const store = createStore(EVIDENCE_PREFIX + account, 'files');
  return {
    write: (name, bytes) =>
      changeDurably(store, (files) =>
        files.put(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeOf(name) }), name),
      ),
    async read(name) {
      const blob = await get<Blob>(name, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    remove: (name) => del(name, store),
    list: () => keys<string>(store),
    async readPart(name, start, end) {
      return new Uint8Array(await ((await get<Blob>(name, store)) ?? new Blob()).slice(start, end).arrayBuffer());
    },
    async uriOf(name, small) {
      const blob = await get<Blob>(name, store);
      if (!blob) return null;
      const isWholePhoto = blob.type === 'image/jpeg' && !name.endsWith('.small.jpg');
      const uri = URL.createObjectURL(
        small && isWholePhoto ? await shrinkJpeg(blob, THUMBNAIL_PX).catch(() => blob) : blob,
      );
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    wipe: () => clear(store),
  };
}
