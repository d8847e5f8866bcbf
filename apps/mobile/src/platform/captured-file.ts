import { File } from 'expo-file-system';

// Cameras, recorders and snapshots hand over a file in the cache, which is only a way to get at its bytes.

export const readCapturedFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export function discardCapturedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
