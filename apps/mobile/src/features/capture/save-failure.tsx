import { asFailure } from '@field-service/client';
import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Confirm } from '../../ui';

/** Any other failure may pass, so its words ask for another try. */
const WORDS: Record<string, string> = {
  read_only: 'readOnly',
  storage_full: 'diskFull',
  too_many_photos: 'fieldFull',
  empty_file: 'unusable',
  unusable_file: 'unusable',
};

export function SaveFailure({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const { t } = useTranslation('capture');
  const key = WORDS[asFailure(error).code] ?? 'notSaved';
  return (
    <Banner
      tone="bad"
      message={t(key)}
      action={onRetry && <Button kind="plain" label={t('tryAgain')} onPress={onRetry} />}
    />
  );
}

/** While `unsaved`, asks before its screen is left in any way: by a button, the system's back or a swipe. */
export function UnsavedGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useTranslation('form');
  const [blocked, setBlocked] = useState<{ repeat(): void } | null>(null);
  usePreventRemove(unsaved, setBlocked);
  if (!blocked) return null;
  return (
    <Confirm
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      yes={t('unsaved.leave')}
      no={t('unsaved.stay')}
      onYes={blocked.repeat}
      onNo={() => setBlocked(null)}
    />
  );
}
