// Every stored picture is decoded here, so that no number or size of them can use up the server's memory.
import { LIMITS, showCount } from '@field-service/domain';
import PQueue from 'p-queue';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { createBudget, outsizeWork } from '../budget.ts';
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

const bytesRead = createBudget(2 * LIMITS.mediaBytes);
/** However small the files, only eight are read at once. */
const LEAST_BYTES = LIMITS.mediaBytes / 4;
/** Two, which leaves some of Node's four threads to uploads. */
const decoders = new PQueue({ concurrency: 2 });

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

/** Even a few lines of a very wide picture are large. */
const isCostly = ({ width, height, isProgressive }: Metadata): boolean =>
  width > LIMITS.pictureSidePx / 2 ||
  width * height > (isProgressive ? LIMITS.photoLongestSidePx ** 2 : LIMITS.picturePixels);

/** What `shrink` makes of the upright picture; null if it is missing, damaged or too large. Rejects if the store fails. */
export async function decodePicture(
  files: FileStore,
  { remoteKey, sizeBytes }: StoredPicture,
  shrink: (picture: Sharp) => Sharp,
): Promise<Buffer | null> {
  const decode = (bytes: Buffer): Promise<Buffer | null> =>
    shrink(sharp(bytes).timeout({ seconds: DECODE_SECONDS }).autoOrient())
      .toBuffer()
      .catch(() => null);

  async function read(): Promise<{ bytes: Buffer; isCostly: boolean } | null> {
    const bytes = await readWhole(files, remoteKey);
    const header = bytes && (await readPictureHeader(bytes));
    return bytes && header && isSafeToDecode(header) ? { bytes, isCostly: isCostly(header) } : null;
  }

  if (sizeBytes <= LIMITS.mediaBytes) {
    using _reading = await bytesRead.take(Math.max(sizeBytes, LEAST_BYTES));
    const picture = await read();
    if (!picture) return null;
    if (!picture.isCostly) return await decoders.add(() => decode(picture.bytes));
  }
  // It is read again, so that it holds nothing while it waits.
  using _turn = await outsizeWork.take(1);
  const picture = await read();
  return picture && (await decode(picture.bytes));
}

/** A small JPEG of a stored picture, or null if it cannot be shown. */
export const readScaled = (files: FileStore, file: StoredPicture, side = THUMBNAIL_SIDE_PX): Promise<Buffer | null> =>
  decodePicture(files, file, (picture) =>
    picture
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 }),
  );
