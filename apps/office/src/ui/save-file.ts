import { MINUTE } from '@field-service/domain';

export function saveFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  // The browser reads it only once the user has said where it goes.
  setTimeout(() => URL.revokeObjectURL(href), 5 * MINUTE);
}
