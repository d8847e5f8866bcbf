import { type DocumentItem, ensureFile } from '@field-service/client';
import { fromByteArray } from 'base64-js';
import FileX from 'lucide-react-native/icons/file-x';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { describeFailure } from '../../locales/failures';
import { sharePdf } from '../../platform/sharing';
import { useAccount } from '../../session';
import { Banner, Button, Empty, FieldError, Loading, layout, useColors } from '../../ui';
import type { Zoom } from '../evidence/zoom';
import type { Drawn } from './pdf-drawing';
import { watchReaderStart } from './reader-start';

/** The PDF reader is large, so it loads when first wanted. */
const PdfPage = lazy(() => import('./pdf-page'));

/** The phone's own PDF app may manage what ours cannot, offline too. */
function OpenElsewhere({ item, kind }: { item: DocumentItem; kind: 'primary' | 'plain' }): ReactElement {
  const { t } = useTranslation('documents');
  const { phone, files } = useAccount();
  const [error, setError] = useState<unknown>(null);
  async function open(): Promise<void> {
    setError(null);
    const bytes = await files.readPart(await ensureFile(phone, item), 0, item.sizeBytes);
    // A file's name has room for 255 bytes, and a letter may take four.
    const name = Array.from(item.title.replace(/[\\/:*?"<>|#%]/g, ' ')).slice(0, 60);
    await sharePdf(`${name.join('')}.pdf`, bytes);
  }
  return (
    <>
      <Button kind={kind} label={t('openElsewhere')} onPress={() => open().catch(setError)} />
      {error !== null && <FieldError message={describeFailure(error)} />}
    </>
  );
}

type Props = {
  item: DocumentItem;
  page: number;
  pages: number;
  zoom: Zoom;
  onOpened(pages: number): void;
  onDamaged(): void;
};

/** One page of a PDF that the phone holds, or why it cannot be seen. */
export function PdfView({ item, page, pages, zoom, onOpened, onDamaged }: Props): ReactElement {
  const { t } = useTranslation('documents');
  const { phone, files } = useAccount();
  const { desk } = useColors();
  const [supported, setSupported] = useState(true);
  const [shown, setShown] = useState<{ page: number; drawn: Drawn } | null>(null);
  const drawn = shown?.page === page ? shown.drawn : null;

  if (!supported)
    return (
      <Empty
        icon={FileX}
        title={t('noReader')}
        message={t(`update.${Platform.OS}`)}
        action={<OpenElsewhere item={item} kind="primary" />}
      />
    );
  return (
    <>
      {drawn && drawn !== 'whole' && (
        <Banner pinned tone="bad" message={t(`drawn.${drawn}`)} action={<OpenElsewhere item={item} kind="plain" />} />
      )}
      <View style={layout.fill}>
        <Suspense>
          <PdfPage
            sizeBytes={item.sizeBytes}
            page={page}
            zoom={zoom.level}
            label={t('pageOf', { page, pages })}
            readPart={async (start, end) =>
              fromByteArray(await files.readPart(await ensureFile(phone, item), start, end))
            }
            onOpened={async (count) => onOpened(count)}
            onDrawn={async (number, result) => setShown({ page: number, drawn: result })}
            onPinch={async (factor) => zoom.by(factor)}
            onDamaged={async () => onDamaged()}
            onUnsupported={async () => setSupported(false)}
            dom={{ style: layout.fill, scrollEnabled: false, ...watchReaderStart(() => setSupported(false)) }}
          />
        </Suspense>
        {/* A scan takes seconds to draw, and the last page must not stand there under the next one's number. */}
        {!drawn && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: desk }]}>
            <Loading />
          </View>
        )}
      </View>
    </>
  );
}
