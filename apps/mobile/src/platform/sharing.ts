import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a PDF to the share sheet, from the cache. */
export async function sharePdf(name: string, bytes: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
