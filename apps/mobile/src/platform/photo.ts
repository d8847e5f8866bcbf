import { LIMITS } from '@field-service/domain';
import type { CameraView } from 'expo-camera';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { discardCapturedFile, readCapturedFile } from './captured-file';

/** `uri` shows the photo until it is discarded. */
export type Shot = { bytes: Uint8Array; uri: string };

/** About 80 seconds on 2G. */
const TARGET_BYTES = 320 * 1024;
const QUALITIES = [0.7, 0.55, 0.4];

async function encode(image: ImageRef, [compress, ...lower]: number[]): Promise<Shot> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  const bytes = await readCapturedFile(uri);
  if (bytes.length <= TARGET_BYTES || lower.length === 0) return { bytes, uri };
  discardCapturedFile(uri);
  return encode(image, lower);
}

/** Decoding applies the EXIF rotation, and shrinks as it goes: a whole 50-megapixel photo would exhaust a cheap phone. */
export async function takePhoto(camera: CameraView): Promise<Shot> {
  const original = await camera.takePictureAsync({ quality: 0.92, imageType: 'jpg' });
  const side = LIMITS.photoLongestSidePx;
  const context = ImageManipulator.manipulate(original.uri, { maxWidth: side, maxHeight: side });
  try {
    const image = await context.renderAsync();
    return await encode(image, QUALITIES).finally(() => image.release());
  } finally {
    // A decoded photo holds megabytes that the garbage collector is slow to see.
    context.release();
    discardCapturedFile(original.uri);
  }
}
