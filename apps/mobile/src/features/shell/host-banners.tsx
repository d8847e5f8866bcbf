import X from 'lucide-react-native/icons/x';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostNews, hostNews } from '../../platform/host-news';
import { writePreference } from '../../platform/preferences';
import { useUser } from '../../session';
import { Banner, Button, IconButton, useIsCramped } from '../../ui';

export const useHostNews = (): HostNews => useSyncExternalStore(hostNews.subscribe, hostNews.get);

function dismissStorageWarning(): Promise<void> {
  hostNews.update({ storageWarningRead: true });
  return writePreference('storage-warning', 'read');
}

/** For the tabs only, so that an update never restarts the app in the middle of a form. */
export function HostBanners(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { storageMayGo, storageWarningRead, update } = useHostNews();
  const worksOffline = useUser().role !== 'ops';
  if (useIsCramped()) return null;
  if (update)
    return (
      <Banner
        pinned
        tone="info"
        message={t('newVersion')}
        end={<Button kind="plain" label={t('update')} onPress={update} />}
      />
    );
  if (!storageMayGo || storageWarningRead || !worksOffline) return null;
  return (
    <Banner
      pinned
      tone="waiting"
      message={t('storageMayGo')}
      end={<IconButton label={t('common:dismiss')} icon={X} color="waiting" onPress={dismissStorageWarning} />}
    />
  );
}
