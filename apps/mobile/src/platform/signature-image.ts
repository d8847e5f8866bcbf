import { toByteArray } from 'base64-js';
import { PixelRatio, Platform, type ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import UPNG from 'upng-js';

function isBlank(png: Uint8Array<ArrayBuffer>): boolean {
  const [frame] = UPNG.toRGBA8(UPNG.decode(png.buffer));
  const pixels = new Uint32Array(frame ?? new ArrayBuffer(0));
  return pixels.every((pixel) => pixel === pixels[0]);
}

/** The pad as a PNG. A snapshot can succeed and still show nothing, so the pixels are checked. */
export async function snapshotSignature(
  pad: ViewInstance,
  { width, height }: { width: number; height: number },
): Promise<Uint8Array> {
  // Only iOS reads the size as points, which would give nine times the pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(pad, {
    format: 'png',
    result: 'base64',
    width: width / scale,
    height: height / scale,
  });
  const png = new Uint8Array(toByteArray(base64));
  if (isBlank(png)) throw new Error('The snapshot of the signature is blank.');
  return png;
}
