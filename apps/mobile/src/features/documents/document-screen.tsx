import { type DocumentItem, forgetCopy, observeDocument } from '@field-service/client';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileUri, useLive, usePhone, usePhoneStatus } from '../../session';
import { Button, Empty, Failed, goBack, Loading, ProgressBar, RecordScreen, Screen } from '../../ui';
import { useZoom, ZoomButtons, ZoomedPhoto } from '../evidence/zoom';
import { isOffline } from '../sync/connection-banner';
import { Pager } from './pager';
import { PdfView } from './pdf-view';

function Damaged({ item, onRetry }: { item: DocumentItem; onRetry(): void }): ReactElement {
  const { t } = useTranslation('documents');
  const phone = usePhone();
  // Downloading again starts by dropping the phone's copy, which may still open at the next try.
  const offline = usePhoneStatus(isOffline);
  return (
    <Empty
      icon={FileX}
      title={t('damaged')}
      message={t('damagedMessage')}
      action={
        <Button
          kind="secondary"
          label={t('again')}
          disabled={offline}
          onPress={() => forgetCopy(phone, item.id).then(onRetry)}
        />
      }
    />
  );
}

function Viewer({ item, onRetry }: { item: DocumentItem; onRetry(): void }): ReactElement {
  const { t } = useTranslation('documents');
  const zoom = useZoom();
  const [received, setReceived] = useState(0);
  const [{ page, pages }, setPlace] = useState({ page: 1, pages: 0 });
  const [damaged, setDamaged] = useState(false);
  const uri = useFileUri(item, { onProgress: setReceived });

  function content(): ReactElement {
    if (damaged) return <Damaged item={item} onRetry={onRetry} />;
    if (uri.state === 'failed') return <Failed error={uri.error} onRetry={uri.retry} />;
    if (uri.state === 'loading')
      return item.cached ? (
        <Loading />
      ) : (
        <Empty
          icon={Download}
          title={t('downloading')}
          action={<ProgressBar label={t('downloading')} fraction={received / item.sizeBytes} />}
        />
      );
    if (item.mime !== 'application/pdf')
      return <ZoomedPhoto file={item} label={item.title} zoom={zoom} onError={() => setDamaged(true)} />;
    return (
      <PdfView
        item={item}
        page={page}
        pages={pages}
        zoom={zoom}
        onOpened={(count) => setPlace({ page, pages: count })}
        onDamaged={() => setDamaged(true)}
      />
    );
  }

  return (
    <Screen
      wide
      scroll={false}
      title={item.title}
      onBack={goBack}
      actions={<ZoomButtons zoom={zoom} />}
      footer={
        pages > 1 && (
          <Pager
            page={page}
            pages={pages}
            onChange={(wanted) => {
              setDamaged(false);
              setPlace({ page: wanted, pages });
            }}
          />
        )
      }
    >
      {content()}
    </Screen>
  );
}

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [attempt, setAttempt] = useState(0);
  return (
    <RecordScreen
      title={t('common:tabs.documents')}
      from={useLive((phone) => observeDocument(phone, id), [id])}
      gone={t('gone')}
    >
      {(item) => <Viewer key={attempt} item={item} onRetry={() => setAttempt(attempt + 1)} />}
    </RecordScreen>
  );
}
