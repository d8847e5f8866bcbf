import type { PhoneStatus } from '@field-service/client';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneStatus } from '../../session';
import { Banner, Button, useIsCramped } from '../../ui';

export const isOffline = (status: PhoneStatus): boolean => !status.online || status.failure?.code === 'unreachable';

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const offline = usePhoneStatus(isOffline);
  const signedOut = usePhoneStatus((status) => status.failure?.status === 401);
  const cramped = useIsCramped();
  if (offline) return cramped ? null : <Banner pinned tone="neutral" icon={CloudOff} message={t('offline')} />;
  if (!signedOut) return null;
  return (
    <Banner
      tone="waiting"
      message={t('sessionEnded')}
      end={<Button kind="plain" label={t('signIn')} onPress={() => router.push('/sign-in?again=1')} />}
    />
  );
}
