import type { BarcodeDetector, BarcodeFormat } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { videoOf } from './camera.web';
import type { Scanner, Sighting } from './scanner';

const FORMATS: BarcodeFormat[] = ['qr_code', 'data_matrix', 'code_128', 'code_39', 'code_93', 'ean_13', 'itf'];
const PAUSE_MS = 150;

/** The browser's own reader where it has one. Importing the library puts its reader in that place otherwise. */
async function openDetector(): Promise<BarcodeDetector> {
  const { setZXingModuleOverrides } = await import('barcode-detector');
  // Left alone, it fetches its code from a public host, which also fails offline.
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  setZXingModuleOverrides({ locateFile: () => uri });
  return new globalThis.BarcodeDetector({ formats: FORMATS });
}

async function codesIn(video: HTMLVideoElement, detector: BarcodeDetector): Promise<Sighting[]> {
  // There is no frame to take while the camera changes its size.
  const frame = await createImageBitmap(video).catch(() => null);
  if (!frame) return [];
  const { width, height } = frame;
  const codes = await detector.detect(frame).finally(() => frame.close());
  // The picture covers its view, and is cropped evenly on both sides.
  const scale = Math.max(video.clientWidth / width, video.clientHeight / height);
  return codes.map(({ rawValue, boundingBox: box }) => ({
    text: rawValue,
    centre: {
      x: video.clientWidth / 2 + (box.x + box.width / 2 - width / 2) * scale,
      y: video.clientHeight / 2 + (box.y + box.height / 2 - height / 2) * scale,
    },
  }));
}

/** Reads the video itself, since expo-camera mixes up widths and heights when it places a code in a browser's view. */
export function openScanner(onSeen: (sighting: Sighting) => void): Scanner {
  return {
    props: {},
    async watch(lens) {
      const video = videoOf(lens);
      const detector = await openDetector();
      while (video.isConnected) {
        for (const sighting of await codesIn(video, detector)) if (video.isConnected) onSeen(sighting);
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      }
    },
  };
}
