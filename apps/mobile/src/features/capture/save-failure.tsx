import { asFailure } from '@field-service/client';
import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './controls';

/** SQLite, Android, iOS and browsers each word a full disk their own way, and give it no common code. */
const DISK_FULL = /disk is full|ENOSPC|no space|enough space|out of space|quota/i;

export function SaveFailure({ error, children }: { error: unknown; children?: ReactNode }): ReactNode {
  const { t } = useTranslation('capture');
  const { code, message } = asFailure(error);
  const key = code === 'read_only' ? 'readOnly' : DISK_FULL.test(`${error} ${message}`) ? 'diskFull' : 'notSaved';
  return (
    <Notice tone="danger" icon={CircleAlert} text={t(key)}>
      {children}
    </Notice>
  );
}
