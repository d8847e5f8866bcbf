import { LIMITS } from '@field-service/domain';
import { Asset } from 'expo-asset';
import type { ViewInstance } from 'react-native';

/** expo-camera asks the browser for no size and gets 640 × 480, at which a rating plate cannot be read. */
export async function raiseResolution(frame: ViewInstance): Promise<void> {
  const stream = (frame as unknown as HTMLElement).querySelector('video')?.srcObject;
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
