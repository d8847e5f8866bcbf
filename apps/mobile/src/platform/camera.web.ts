import { LIMITS } from '@field-service/domain';
import { Asset } from 'expo-asset';
import type { Exposure, Lens } from './camera';
import { encodeJpeg } from './jpeg-encoding';

const PREVIEW_PX = 800;

const videoOf = ({ frame }: Lens): HTMLVideoElement =>
  (frame as unknown as HTMLElement).querySelector('video') as HTMLVideoElement;

/** Reads the video itself, since expo-camera would copy each photo through a 2D canvas. */
export async function expose(lens: Lens): Promise<Exposure> {
  const picture = await createImageBitmap(videoOf(lens));
  return {
    async toJpeg(quality) {
      const [jpeg, preview] = await Promise.all([
        encodeJpeg(picture, LIMITS.photoLongestSidePx, quality),
        encodeJpeg(picture, PREVIEW_PX),
      ]);
      return { bytes: new Uint8Array(await jpeg.arrayBuffer()), uri: URL.createObjectURL(preview) };
    },
    release: () => picture.close(),
  };
}

/** expo-camera asks the browser for no size and gets 640 × 480, at which a rating plate cannot be read. */
export async function raiseResolution(lens: Lens): Promise<void> {
  const stream = videoOf(lens).srcObject;
  if (!(stream instanceof MediaStream)) return;
  const width = LIMITS.photoLongestSidePx;
  await stream.getVideoTracks()[0]?.applyConstraints({ width: { ideal: width }, height: { ideal: width * 0.75 } });
}

/** Left alone, the barcode reader fetches its code from a public host, which also fails offline. */
export async function prepareScanner(): Promise<void> {
  const { setZXingModuleOverrides } = await import('barcode-detector');
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  setZXingModuleOverrides({ locateFile: () => uri });
}
