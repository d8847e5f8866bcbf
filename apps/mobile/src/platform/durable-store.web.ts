import { promisifyRequest, type UseStore } from 'idb-keyval';

/** Resolves once the change is on disk. By default a browser reports success before that. */
export function changeDurably(store: UseStore, change: (store: IDBObjectStore) => unknown): Promise<void> {
  return store('readonly', ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
    change(transaction.objectStore(name));
    return promisifyRequest(transaction);
  });
}
