import type { ViewInstance } from 'react-native';

// A phone's camera starts at full size and brings its own barcode reader.

export async function raiseResolution(_frame: ViewInstance): Promise<void> {}

export async function prepareScanner(): Promise<void> {}
