import { findByScan } from '@field-service/client';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhone } from '../../session';
import { IconButton } from '../../ui';
import { ScanSheet } from '../capture/scan-sheet';
import { UnplannedJobFlow } from './unplanned-job';

/** Opens the job of a scanned unit, or offers to start one. Any other code is searched for. */
export function ScanToJob({ onSearch }: { onSearch(code: string): void }): ReactElement {
  const { t } = useTranslation('jobs');
  const phone = usePhone();
  const [scanning, setScanning] = useState(false);
  const [idle, setIdle] = useState<{ outlet: string; equipmentId: string } | null>(null);

  async function follow(code: string): Promise<void> {
    const found = await findByScan(phone, code).catch(() => null);
    if (found?.jobId) router.navigate(`/jobs/${found.jobId}`);
    else if (found?.unit.outletId) setIdle({ outlet: found.unit.outletId, equipmentId: found.unit.id });
    else onSearch(code);
  }

  return (
    <>
      <IconButton label={t('scan')} icon={ScanLine} color="onBand" onPress={() => setScanning(true)} />
      {scanning && <ScanSheet onScan={follow} onClose={() => setScanning(false)} />}
      {idle && <UnplannedJobFlow at={idle} onClose={() => setIdle(null)} />}
    </>
  );
}
