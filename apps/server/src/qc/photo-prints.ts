// Tells whether two files show the very same photo, though one was resized or compressed again.
import sharp from 'sharp';

const PRINT_SIDE = 16;
const CLOSE_LOOK_SIDE = 96;
/** Below this spread of brightness, a frame is dark or blank, and like every other such frame. */
const LEAST_CONTRAST = 10;

function toGrey(bytes: Uint8Array, side: number): Promise<Buffer> {
  return sharp(bytes).autoOrient().resize(side, side, { fit: 'fill' }).removeAlpha().greyscale().raw().toBuffer();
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
  const print = await toGrey(bytes, PRINT_SIDE).catch(() => null);
  if (!print) return Buffer.alloc(0);
  const mean = print.reduce((sum, grey) => sum + grey, 0) / print.length;
  const spread = Math.sqrt(print.reduce((sum, grey) => sum + (grey - mean) ** 2, 0) / print.length);
  return spread < LEAST_CONTRAST ? null : print;
}

export const printsAgree = (one: Buffer, other: Buffer): boolean =>
  one.length > 0 && one.length === other.length && differsLittle(one, other, 2.5, 12);

/** Two shots of one scene can share a print, but a hand never holds a camera to within a pixel of this size. */
export async function isSamePhoto(one: Uint8Array, other: Uint8Array): Promise<boolean> {
  return differsLittle(await toGrey(one, CLOSE_LOOK_SIDE), await toGrey(other, CLOSE_LOOK_SIDE), 2.5, 30);
}
