import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** A shared file cannot go at once, since the other app may read it later. It must not outlast its user's sign-out. */
export function forgetSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** Hands a PDF to the share sheet, from the cache. */
export async function sharePdf(name: string, bytes: Uint8Array): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
