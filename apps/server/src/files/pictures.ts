// Every stored picture is decoded here, so that no number or size of them can use up the server's memory.
import { LIMITS, showCount } from '@field-service/domain';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { createBudget } from '../budget.ts';
import { Refusal } from '../refusal.ts';
import { type FileStore, readWhole } from './file-store.ts';

export type StoredPicture = { remoteKey: string; sizeBytes: number };
type Size = { width: number; height: number };

const THUMBNAIL_SIDE_PX = 400;
const DECODE_SECONDS = 30;

// Each picture is decoded once, so the cache would only hold memory.
sharp.cache(false);
// A file's declared type is only its sender's word, and the decoder would also take SVG and other formats.
const isJpegOrPng = (bytes: Buffer): boolean => /^(\xff\xd8\xff|\x89PNG)/.test(bytes.toString('latin1', 0, 4));

const bytesRead = createBudget(4 * LIMITS.mediaBytes);
const pixelsDecoded = createBudget(LIMITS.picturePixels);
/** At most eight files are read and two decoded at once, which leaves some of Node's four threads to uploads. */
const LEAST_BYTES = LIMITS.mediaBytes / 2;
const LEAST_PIXELS = LIMITS.picturePixels / 2;

/** Null if it is no JPEG or PNG. Oddities that a viewer would pass over do not count against it. */
export const readPictureHeader = async (bytes: Buffer): Promise<Metadata | null> =>
  isJpegOrPng(bytes)
    ? sharp(bytes, { limitInputPixels: false, failOn: 'none' })
        .metadata()
        .catch(() => null)
    : null;

const hasAllowedSides = ({ width, height }: Size): boolean => Math.max(width, height) <= LIMITS.pictureSidePx;

export const isWithinPixelLimit = (size: Size): boolean =>
  hasAllowedSides(size) && size.width * size.height <= LIMITS.picturePixels;

export const tooManyPixels = ({ width, height }: Size): Refusal =>
  new Refusal(
    422,
    'too_many_pixels',
    `This picture is ${showCount(width)} × ${showCount(height)} pixels. ` +
      `The limit is ${LIMITS.picturePixels / 1e6} megapixels, and ${showCount(LIMITS.pictureSidePx)} pixels a side.`,
  );

/**
 * Version 0.1.0 stored pictures of any size. A progressive one is decoded whole in memory, and any other a few lines
 * at a time, so those can still be shown.
 */
const isSafeToDecode = (header: Metadata): boolean =>
  header.isProgressive ? isWithinPixelLimit(header) : hasAllowedSides(header);

/** What `shrink` makes of the upright picture; null if it is missing, damaged or too large. Rejects if the store fails. */
export async function decodePicture(
  files: FileStore,
  { remoteKey, sizeBytes }: StoredPicture,
  shrink: (picture: Sharp) => Sharp,
): Promise<Buffer | null> {
  using _reading = await bytesRead.take(Math.max(sizeBytes, LEAST_BYTES));
  const bytes = await readWhole(files, remoteKey);
  const header = bytes && (await readPictureHeader(bytes));
  if (!bytes || !header || !isSafeToDecode(header)) return null;
  using _decoding = await pixelsDecoded.take(Math.max(header.width * header.height, LEAST_PIXELS));
  return await shrink(sharp(bytes).timeout({ seconds: DECODE_SECONDS }).autoOrient())
    .toBuffer()
    .catch(() => null);
}

/** A small JPEG of a stored picture, or null if it cannot be shown. */
export const readScaled = (files: FileStore, file: StoredPicture, side = THUMBNAIL_SIDE_PX): Promise<Buffer | null> =>
  decodePicture(files, file, (picture) =>
    picture
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 }),
  );
