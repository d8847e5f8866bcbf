import type { RemoteFile } from '@field-service/client';
import { pointOf, showPoint } from '@field-service/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactElement, use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { listenForKeys } from '../../platform/shortcuts';
import { IconButton, Sheet, Text } from '../../ui';
import { useZoom, ZoomButtons, ZoomedPhoto } from './zoom';

export type CapturedFile = RemoteFile & { capturedAt: number; lat?: number | null; lng?: number | null };
export type LabelledPicture = { file: CapturedFile; label: string };

/** The pictures that belong together, in order. One that is enlarged leads on to the others. */
export const Album = createContext<LabelledPicture[]>([]);

export function WhenAndWhere({ file }: { file: CapturedFile }): ReactElement {
  const place = pointOf({ lat: null, lng: null, ...file });
  return (
    <>
      <Text variant="small" color="quiet">
        {useFormats().dateTime(file.capturedAt)}
      </Text>
      {place && (
        <Text variant="small" color="quiet">
          {showPoint(place)}
        </Text>
      )}
    </>
  );
}

export function PhotoViewer({ first, onClose }: { first: LabelledPicture; onClose(): void }): ReactElement {
  const { t } = useTranslation('qc');
  const album = use(Album);
  const zoom = useZoom();
  const [shownId, setShownId] = useState(first.file.id);
  const place = album.findIndex(({ file }) => file.id === shownId);
  const { file, label } = album[place] ?? first;
  const hasOthers = place >= 0 && album.length > 1;

  function turn(by: 1 | -1): void {
    const next = album[place + by];
    if (!hasOthers || !next) return;
    zoom.reset();
    setShownId(next.file.id);
  }
  const onKey = useEffectEvent((key: string) => key.startsWith('arrow') && turn(key === 'arrowright' ? 1 : -1));
  useEffect(() => listenForKeys(onKey, 'sheet'), []);

  return (
    <Sheet
      wide
      scroll={false}
      title={label}
      subtitle={hasOthers ? t('placeOf', { place: place + 1, total: album.length }) : undefined}
      onClose={onClose}
      actions={<ZoomButtons zoom={zoom} />}
      footer={
        <>
          {hasOthers && (
            <IconButton label={t('previousPhoto')} icon={ChevronLeft} disabled={place === 0} onPress={() => turn(-1)} />
          )}
          <View style={styles.facts}>
            <WhenAndWhere file={file} />
          </View>
          {hasOthers && (
            <IconButton
              label={t('nextPhoto')}
              icon={ChevronRight}
              disabled={place === album.length - 1}
              onPress={() => turn(1)}
            />
          )}
        </>
      }
    >
      <ZoomedPhoto file={file} label={label} zoom={zoom} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ facts: { flex: 1, alignItems: 'center' } });
