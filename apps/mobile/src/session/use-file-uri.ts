import {
  ensureFile,
  ensureThumbnail,
  Failure,
  forgetCopy,
  type OnProgress,
  type RemoteFile,
} from '@field-service/client';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FileUri } from '../platform/account-files';
import type { Loadable } from '../ui';
import { useAccount } from './hooks';

/** An address for showing or playing a file, which is downloaded first if the phone does not hold it. */
export function useFileUri(
  { id, remoteKey, sizeBytes }: RemoteFile,
  { small = false, onProgress }: { small?: boolean; onProgress?: OnProgress } = {},
): Loadable<string> {
  const { phone, files } = useAccount();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ id: string; loadable: Loadable<string> }>();
  const report = useEffectEvent((receivedBytes: number) => onProgress?.(receivedBytes));
  const failed = result?.loadable.state === 'failed';

  // A sync that got through is the sign that a failed download is worth another try.
  useEffect(() => {
    if (!failed) return;
    let { lastSyncAt } = phone.status.get();
    return phone.status.subscribe(() => {
      if (phone.status.get().lastSyncAt !== lastSyncAt) setAttempt((count) => count + 1);
      lastSyncAt = phone.status.get().lastSyncAt;
    });
  }, [phone, failed]);

  useEffect(() => {
    let wanted = true;
    let opened: FileUri | null = null;
    async function open(): Promise<Loadable<string>> {
      const locate = async (): Promise<FileUri | null> =>
        files.uriOf(await (small ? ensureThumbnail : ensureFile)(phone, { id, remoteKey, sizeBytes }, report), small);
      // A copy that has vanished from the phone is fetched again, if the server holds the file.
      opened = (await locate()) ?? (await forgetCopy(phone, id).then(locate));
      if (!opened) throw new Failure('file_missing', 'The file is no longer on this phone.');
      return { state: 'ready', value: opened.uri };
    }
    void open()
      .catch(
        (error: unknown): Loadable<string> => ({
          state: 'failed',
          error,
          retry: () => setAttempt((count) => count + 1),
        }),
      )
      .then((loadable) => (wanted ? setResult({ id, loadable }) : opened?.release()));
    return () => {
      wanted = false;
      opened?.release();
    };
  }, [phone, files, id, remoteKey, sizeBytes, small, attempt]);

  return result?.id === id ? result.loadable : { state: 'loading' };
}
