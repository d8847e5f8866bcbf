import type { MediaMime } from '@field-service/domain';
import { Refusal } from '../refusal.ts';
import { isWithinPixelLimit, readPictureHeader, tooManyPixels } from './pictures.ts';

export const DOCUMENT_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' } as const;

type Mime = MediaMime | keyof typeof DOCUMENT_EXTENSIONS;

/** How each kind of file begins. A PDF comes last, since its mark may stand anywhere near the start. */
const KINDS: Record<Mime, { name: string; start: RegExp }> = {
  'image/jpeg': { name: 'a JPEG picture', start: /^\xff\xd8\xff/ },
  'image/png': { name: 'a PNG picture', start: /^\x89PNG/ },
  // In an MP4 container, or as bare frames.
  'audio/mp4': { name: 'an AAC recording', start: /^(.{4}ftyp|\xff[\xf0\xf1\xf8\xf9])/s },
  // A tag, or a frame of layer III.
  'audio/mpeg': { name: 'an MP3 recording', start: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/ },
  'application/pdf': { name: 'a PDF', start: /%PDF-/ },
};

const beginsAs = (bytes: Buffer, mime: Mime): boolean => KINDS[mime].start.test(bytes.toString('latin1', 0, 1024));

/** What a document is by its first bytes, whatever it is called. */
export const documentMimeOf = (bytes: Buffer): keyof typeof DOCUMENT_EXTENSIONS | undefined =>
  (['image/jpeg', 'image/png', 'application/pdf'] as const).find((mime) => beginsAs(bytes, mime));

/** Why a file may not be stored as `mime`, if it may not. Only its header is read, so that uploads stay fast. */
export async function findContentFault(bytes: Buffer, mime: Mime): Promise<Refusal | null> {
  const header = await readPictureHeader(bytes);
  if (header && !isWithinPixelLimit(header)) return tooManyPixels(header);
  const isOfKind = beginsAs(bytes, mime) && (header !== null || !mime.startsWith('image/'));
  return isOfKind ? null : new Refusal(422, 'wrong_content', `This file is not ${KINDS[mime].name}.`);
}
