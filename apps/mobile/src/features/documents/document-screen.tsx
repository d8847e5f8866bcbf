import { type DocumentItem, ensureFile, forgetCopy, observeDocument } from '@field-service/client';
import { toAsciiDigits } from '@field-service/domain';
import { fromByteArray } from 'base64-js';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount, useFileUri, useLive } from '../../session';
import {
  Button,
  Empty,
  Failed,
  goBack,
  IconButton,
  Loading,
  layout,
  ProgressBar,
  RecordScreen,
  Screen,
  Text,
  TextField,
} from '../../ui';
import { useZoom, ZoomButtons, ZoomedPhoto } from '../evidence/zoom';

/** The PDF reader is large, so it loads when first wanted. */
const PdfPage = lazy(() => import('./pdf-page'));

function Pager({ page, pages, onChange }: { page: number; pages: number; onChange(page: number): void }): ReactElement {
  const { t } = useTranslation('documents');
  const [typed, setTyped] = useState<string | null>(null);

  function jump(text: string): void {
    const wanted = Number(toAsciiDigits(text));
    setTyped(text);
    if (Number.isInteger(wanted) && wanted >= 1 && wanted <= pages) onChange(wanted);
  }

  function turn(by: number): void {
    setTyped(null);
    onChange(page + by);
  }

  return (
    <View style={[layout.row, styles.pager]}>
      <IconButton label={t('previous')} icon={ChevronLeft} disabled={page === 1} onPress={() => turn(-1)} />
      <View style={layout.fill}>
        <TextField
          hideLabel
          selectTextOnFocus
          label={t('page')}
          inputMode="numeric"
          value={typed ?? String(page)}
          onChangeText={jump}
          onBlur={() => setTyped(null)}
          end={<Text color="quiet">{`/ ${pages} `}</Text>}
        />
      </View>
      <IconButton label={t('next')} icon={ChevronRight} disabled={page === pages} onPress={() => turn(1)} />
    </View>
  );
}

function Viewer({ item, onRetry }: { item: DocumentItem; onRetry(): void }): ReactElement {
  const { t } = useTranslation('documents');
  const { phone, files } = useAccount();
  const zoom = useZoom();
  const [received, setReceived] = useState(0);
  const [{ page, pages }, setPlace] = useState({ page: 1, pages: 0 });
  const [damaged, setDamaged] = useState(false);
  const uri = useFileUri(item, { onProgress: setReceived });

  function content(): ReactElement {
    if (damaged) {
      const again = (
        <Button kind="secondary" label={t('again')} onPress={() => forgetCopy(phone, item.id).then(onRetry)} />
      );
      return <Empty icon={FileX} title={t('damaged')} message={t('damagedMessage')} action={again} />;
    }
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
      <Suspense fallback={<Loading />}>
        <PdfPage
          sizeBytes={item.sizeBytes}
          page={page}
          zoom={zoom.level}
          label={t('pageOf', { page, pages })}
          readPart={async (start, end) =>
            fromByteArray(await files.readPart(await ensureFile(phone, item), start, end))
          }
          onOpened={async (count) => setPlace({ page, pages: count })}
          onPinch={async (factor) => zoom.by(factor)}
          onDamaged={async () => setDamaged(true)}
          dom={{ style: layout.fill, scrollEnabled: false }}
        />
      </Suspense>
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

const styles = StyleSheet.create({ pager: { flex: 1, maxWidth: 280, marginHorizontal: 'auto' } });
