// Tells whether two files show the very same photo, though one was resized or compressed again.
import sharp from 'sharp';

const PRINT_SIDE = 16;
const CLOSE_LOOK_SIDE = 96;
/** Below this spread of brightness, a frame is dark or blank, and like every other such frame. */
const LEAST_CONTRAST = 10;

/** The decoder's fast shrinking shifts a picture by a fraction of a pixel, which would hide a copy of another size. */
function toGrey(bytes: Uint8Array): Promise<Buffer> {
  return sharp(bytes)
    .autoOrient()
    .resize(CLOSE_LOOK_SIDE, CLOSE_LOOK_SIDE, { fit: 'fill', fastShrinkOnLoad: false })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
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
export async function printOf(bytes: Uint8Array): Promise<Buffer | null> {
  const print = await toGrey(bytes).then(shrinkToPrint, () => null);
  if (!print) return Buffer.alloc(0);
  const mean = print.reduce((sum, grey) => sum + grey, 0) / print.length;
  const spread = Math.sqrt(print.reduce((sum, grey) => sum + (grey - mean) ** 2, 0) / print.length);
  return spread < LEAST_CONTRAST ? null : print;
}

export const printsAgree = (one: Buffer, other: Buffer): boolean =>
  one.length > 0 && one.length === other.length && differsLittle(one, other, 2.5, 12);

/** Two shots of one scene can share a print, but a hand never holds a camera to within a pixel of this size. */
export async function isSamePhoto(one: Uint8Array, other: Uint8Array): Promise<boolean> {
  return differsLittle(await toGrey(one), await toGrey(other), 2, 35);
}
