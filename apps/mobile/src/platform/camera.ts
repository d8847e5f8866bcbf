import { LIMITS } from '@field-service/domain';
import type { CameraView, FocusMode } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ViewInstance } from 'react-native';
import { discardCapturedFile, readCapturedFile } from './captured-file';

/** A camera that is running, and the view around it. */
export type Lens = { camera: CameraView; frame: ViewInstance };
/** `uri` shows the photo until it is discarded. */
export type Shot = { bytes: Uint8Array; uri: string };
/** It holds megabytes that the garbage collector is slow to see, so it must be released. */
export type Exposure = { toJpeg(quality: number): Promise<Shot>; release(): void };

/** Keeps focusing. On a phone, `on` would focus once and then lock. */
export const AUTOFOCUS: FocusMode = 'off';

/** Applies the EXIF rotation, and shrinks while decoding: a whole 50-megapixel photo would exhaust a cheap phone. */
export async function expose({ camera }: Lens): Promise<Exposure> {
  // Android would first decode, turn and encode the whole photo. iOS cannot skip that, and uses `quality` for it.
  const original = await camera.takePictureAsync({ skipProcessing: true, quality: 0.92 });
  const side = LIMITS.photoLongestSidePx;
  const context = ImageManipulator.manipulate(original.uri, { maxWidth: side, maxHeight: side });
  const image = await context.renderAsync().finally(() => {
    context.release();
    discardCapturedFile(original.uri);
  });
  return {
    async toJpeg(compress) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      return { uri, bytes: await readCapturedFile(uri) };
    },
    release: () => image.release(),
  };
}

/** A phone's camera starts at full size. */
export async function raiseResolution(_lens: Lens): Promise<void> {}
