import { type Exposure, expose, type Lens, type Shot } from '../../platform/camera';
import { discardCapturedFile } from '../../platform/captured-file';

/** About 80 seconds on 2G. */
const TARGET_BYTES = 320 * 1024;
const QUALITIES = [0.7, 0.55, 0.4];

async function encode(exposure: Exposure, [quality = 1, ...lower]: number[]): Promise<Shot> {
  const shot = await exposure.toJpeg(quality);
  if (shot.bytes.length <= TARGET_BYTES || lower.length === 0) return shot;
  discardCapturedFile(shot.uri);
  return encode(exposure, lower);
}

export async function takePhoto(lens: Lens): Promise<Shot> {
  const exposure = await expose(lens);
  return encode(exposure, QUALITIES).finally(exposure.release);
}
