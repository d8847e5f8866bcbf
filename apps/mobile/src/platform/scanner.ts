import type { BarcodeScanningResult, BarcodeSettings, CameraViewProps } from 'expo-camera';
import type { Lens } from './camera';

/** A code that is in view. `centre` is in the view's points, and null if the reader does not tell. */
export type Sighting = { text: string; centre: { x: number; y: number } | null };

/** A phone's camera view reads codes by its `props`. A browser's is watched, from when `lens` is given to `watch`. */
export type Scanner = {
  props: Pick<CameraViewProps, 'onBarcodeScanned' | 'barcodeScannerSettings'>;
  /** Rejects if no reader can be started. It ends with the camera. */
  watch(lens: Lens): Promise<void>;
};

const CODES: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'itf14'] };

function sightingOf({ raw, data, bounds, cornerPoints }: BarcodeScanningResult): Sighting {
  // Android's `data` is reworded for display, and it writes a missing text as "null". iOS has no `raw`.
  const text = [raw, data].find((value) => value && value !== 'null') ?? '';
  const { origin, size } = bounds;
  return {
    text,
    centre: cornerPoints.length > 0 ? { x: origin.x + size.width / 2, y: origin.y + size.height / 2 } : null,
  };
}

export function openScanner(onSeen: (sighting: Sighting) => void): Scanner {
  return {
    props: { barcodeScannerSettings: CODES, onBarcodeScanned: (result) => onSeen(sightingOf(result)) },
    async watch() {},
  };
}
