import { LIMITS } from '@field-service/domain';
import type { CameraView } from 'expo-camera';
import { discardCapturedFile } from './captured-file';
import { openPicture, type Picture, type Shot } from './picture';

/** About 80 seconds on 2G. */
const TARGET_BYTES = 320 * 1024;
const QUALITIES = [0.7, 0.55, 0.4];

async function encode(picture: Picture, [quality = 1, ...lower]: number[]): Promise<Shot> {
  const shot = await picture.toJpeg(quality);
  if (shot.bytes.length <= TARGET_BYTES || lower.length === 0) return shot;
  discardCapturedFile(shot.uri);
  return encode(picture, lower);
}

export async function takePhoto(camera: CameraView): Promise<Shot> {
  const { uri } = await camera.takePictureAsync({ quality: 0.92, imageType: 'jpg' });
  const picture = await openPicture(uri, LIMITS.photoLongestSidePx).finally(() => discardCapturedFile(uri));
  return encode(picture, QUALITIES).finally(picture.release);
}
