import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { prepareScanner } from '../../platform/camera';
import { Banner, Sheet } from '../../ui';
import { Viewfinder } from './viewfinder';

const CODES: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'itf14'] };

/** Open for as long as it is rendered. It closes on the first code that it reads. */
export function ScanSheet({ onScan, onClose }: { onScan(code: string): void; onClose(): void }): ReactNode {
  const { t } = useTranslation('capture');
  const [reader, setReader] = useState<'loading' | 'ready' | 'failed'>('loading');
  const hasRead = useRef(false);
  useEffect(() => {
    prepareScanner().then(
      () => setReader('ready'),
      () => setReader('failed'),
    );
  }, []);

  function read({ data }: BarcodeScanningResult): void {
    // Codes may carry control characters as separators, which no answer can hold.
    const code = Array.from(data, (character) => (character < ' ' ? ' ' : character))
      .join('')
      .trim();
    if (hasRead.current || code === '') return;
    hasRead.current = true;
    onScan(code);
    onClose();
  }

  return (
    <Sheet scroll={false} title={t('scan.title')} onClose={onClose}>
      {reader === 'ready' && <Viewfinder barcodeScannerSettings={CODES} onBarcodeScanned={read} />}
      <Banner tone="info" message={t(reader === 'failed' ? 'scan.failed' : 'scan.hint')} />
    </Sheet>
  );
}
