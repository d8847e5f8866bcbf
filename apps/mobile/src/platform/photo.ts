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

/** Decoding applies the EXIF rotation, so the sides are measured after it and the result needs no tag. */
export async function takePhoto(camera: CameraView): Promise<Shot> {
  const original = await camera.takePictureAsync({ quality: 0.92, imageType: 'jpg' });
  const context = ImageManipulator.manipulate(original.uri);
  const images: ImageRef[] = [];
  try {
    let image = await context.renderAsync();
    images.push(image);
    const longest = LIMITS.photoLongestSidePx;
    if (Math.max(image.width, image.height) > longest) {
      image = await context.resize(image.width > image.height ? { width: longest } : { height: longest }).renderAsync();
      images.push(image);
    }
    return await encode(image, QUALITIES);
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not see.
    for (const image of images) {
      if ('uri' in image && typeof image.uri === 'string') discardCapturedFile(image.uri);
      image.release();
    }
    context.release();
    discardCapturedFile(original.uri);
  }
}
