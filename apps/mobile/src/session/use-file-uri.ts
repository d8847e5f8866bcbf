import { ensureFile, Failure, type OnProgress, type RemoteFile } from '@field-service/client';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FileUri } from '../platform/account-files';
import type { Loadable } from '../ui';
import { useAccount, usePhoneStatus } from './hooks';

/** An address for showing or playing a file, which is downloaded first if the phone does not hold it. */
export function useFileUri({ id, remoteKey, sizeBytes }: RemoteFile, onProgress?: OnProgress): Loadable<string> {
  const { phone, files } = useAccount();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ id: string; loadable: Loadable<string> }>();
  const report = useEffectEvent((receivedBytes: number) => onProgress?.(receivedBytes));
  const lastSyncAt = usePhoneStatus((status) => (result?.loadable.state === 'failed' ? status.lastSyncAt : null));

  // A sync that got through is the sign that a failed download is worth another try.
  const [failedAt, setFailedAt] = useState<number | null>(null);
  if (lastSyncAt !== null && lastSyncAt !== failedAt) {
    setFailedAt(lastSyncAt);
    setAttempt(attempt + 1);
  }

  useEffect(() => {
    let wanted = true;
    let opened: FileUri | null = null;
    async function open(): Promise<Loadable<string>> {
      opened = await files.uriOf(await ensureFile(phone, { id, remoteKey, sizeBytes }, report));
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
  }, [phone, files, id, remoteKey, sizeBytes, attempt]);

  return result?.id === id ? result.loadable : { state: 'loading' };
}
