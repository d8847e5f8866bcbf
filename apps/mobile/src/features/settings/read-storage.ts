import { observeStorage, type Phone, type StorageUse } from '@field-service/client';

/** The figures as they are now, which the screen's own may not show yet. */
export function readStorage(phone: Phone): Promise<StorageUse> {
  return new Promise((resolve, reject) => {
    const unsubscribe = observeStorage(phone).subscribe(
      (use) => {
        unsubscribe();
        resolve(use);
      },
      (error) => {
        unsubscribe();
        reject(error);
      },
    );
  });
}
