// Tells whether two files show the very same photo, though one was resized or compressed again.
import type { FileStore } from '../files/file-store.ts';
import { decodePicture, type StoredPicture } from '../files/pictures.ts';

const PRINT_SIDE = 16;
const CLOSE_LOOK_SIDE = 96;
/** Below this spread of brightness, a frame is dark or blank, and like every other such frame. */
const LEAST_CONTRAST = 10;

/** A small grey copy, which is all that a comparison needs; null if the photo cannot be decoded. */
export function readCloseLook(files: FileStore, photo: StoredPicture): Promise<Buffer | null> {
  return decodePicture(files, photo, (picture) =>
    picture
      // The decoder's fast shrinking shifts a picture by a fraction of a pixel, which would hide a copy of another size.
      .resize(CLOSE_LOOK_SIDE, CLOSE_LOOK_SIDE, { fit: 'fill', fastShrinkOnLoad: false })
      .removeAlpha()
      .greyscale()
      .raw(),
  );
}

function shrinkToPrint(grey: Buffer): Buffer {
  const block = CLOSE_LOOK_SIDE / PRINT_SIDE;
  const sums = new Float32Array(PRINT_SIDE ** 2);
  for (const [index, value] of grey.entries()) {
    const cell =
      Math.floor(index / CLOSE_LOOK_SIDE / block) * PRINT_SIDE + Math.floor((index % CLOSE_LOOK_SIDE) / block);
    sums[cell] = (sums[cell] as number) + value / block ** 2;
  }
  return Buffer.from(Array.from(sums, Math.round));
}

function differsLittle(one: Uint8Array, other: Uint8Array, onAverage: number, atMost: number): boolean {
  let total = 0;
  for (let index = 0; index < one.length; index++) {
    const difference = Math.abs((one[index] as number) - (other[index] as number));
    if (difference > atMost) return false;
    total += difference;
  }
  return total <= onAverage * one.length;
}

/** A tiny grey copy for finding candidates; null if the frame shows nothing, and empty if it cannot be decoded. */
export function printOf(closeLook: Buffer | null): Buffer | null {
  if (!closeLook) return Buffer.alloc(0);
  const print = shrinkToPrint(closeLook);
  const mean = print.reduce((sum, grey) => sum + grey, 0) / print.length;
  const spread = Math.sqrt(print.reduce((sum, grey) => sum + (grey - mean) ** 2, 0) / print.length);
  return spread < LEAST_CONTRAST ? null : print;
}

export const printsAgree = (one: Buffer, other: Buffer): boolean =>
  one.length > 0 && one.length === other.length && differsLittle(one, other, 2.5, 12);

/** Two shots of one scene can share a print, but a hand never holds a camera to within a pixel of this size. */
export const isSamePhoto = (one: Buffer, other: Buffer): boolean => differsLittle(one, other, 2, 35);
