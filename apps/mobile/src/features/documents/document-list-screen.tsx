import { type DocumentItem, observeDocuments } from '@field-service/client';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales/formats';
import { useLive, usePhoneStatus } from '../../session';
import { Empty, LinkRow, Loaded, Screen } from '../../ui';
import { isOffline } from '../sync/connection-banner';
import { SyncButton } from '../sync/sync-controls';
import { SyncedList } from '../sync/synced-list';

export function DocumentRow({ item }: { item: DocumentItem }): ReactElement {
  const { t } = useTranslation('documents');
  const offline = usePhoneStatus(isOffline);
  const size = useFormats().megabytes(item.sizeBytes);
  return (
    <LinkRow
      icon={item.mime === 'application/pdf' ? FileText : ImageIcon}
      title={item.title}
      detail={t(item.cached ? 'cached' : 'notCached', { size })}
      tone={item.cached ? 'good' : 'quiet'}
      onPress={offline && !item.cached ? undefined : () => router.navigate(`/documents/${item.id}`)}
    />
  );
}

export function DocumentListScreen(): ReactElement {
  const { t } = useTranslation('documents');

  return (
    <Screen title={t('common:tabs.documents')} scroll={false} actions={<SyncButton />}>
      <Loaded from={useLive(observeDocuments)}>
        {(items) => (
          <SyncedList
            items={items}
            Item={DocumentRow}
            empty={<Empty icon={BookOpen} title={t('empty')} message={t('emptyMessage')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
