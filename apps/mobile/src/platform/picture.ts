import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { readCapturedFile } from './captured-file';

/** `uri` shows the photo until it is discarded. */
export type Shot = { bytes: Uint8Array; uri: string };
/** It holds megabytes that the garbage collector is slow to see, so it must be released. */
export type Picture = { toJpeg(quality: number): Promise<Shot>; release(): void };

/** Applies the EXIF rotation, and shrinks while decoding: a whole 50-megapixel photo would exhaust a cheap phone. */
export async function openPicture(source: string, longestSide: number): Promise<Picture> {
  const context = ImageManipulator.manipulate(source, { maxWidth: longestSide, maxHeight: longestSide });
  const image = await context.renderAsync().finally(() => context.release());
  return {
    async toJpeg(compress) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      return { uri, bytes: await readCapturedFile(uri) };
    },
    release: () => image.release(),
  };
}
