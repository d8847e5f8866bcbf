import { asFailure } from '@field-service/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Confirm } from '../../ui';

export function SaveFailure({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const { t } = useTranslation('capture');
  const { code } = asFailure(error);
  const key = code === 'read_only' ? 'readOnly' : code === 'storage_full' ? 'diskFull' : 'notSaved';
  return (
    <Banner
      tone="bad"
      message={t(key)}
      action={onRetry && <Button kind="plain" label={t('tryAgain')} onPress={onRetry} />}
    />
  );
}

export function UnsavedQuestion({ onLeave, onStay }: { onLeave(): void; onStay(): void }): ReactNode {
  const { t } = useTranslation('form');
  return (
    <Confirm
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      yes={t('unsaved.leave')}
      no={t('unsaved.stay')}
      onYes={onLeave}
      onNo={onStay}
    />
  );
}
