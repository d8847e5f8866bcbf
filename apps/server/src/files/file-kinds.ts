export const DOCUMENT_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' } as const;

/** What a file is by its first bytes, whatever it is called. */
export function mimeOfBytes(bytes: Buffer): keyof typeof DOCUMENT_EXTENSIONS | null {
  const start = bytes.toString('latin1', 0, 1024);
  if (start.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (start.startsWith('\x89PNG')) return 'image/png';
  return start.includes('%PDF-') ? 'application/pdf' : null;
}
