import type { RemoteFile } from '@field-service/client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button, Sheet } from '../../ui';
import { Photo } from './photo';

const MAX_ZOOM = 8;

export function PhotoViewer({
  file,
  label,
  onClose,
}: {
  file: RemoteFile;
  label: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('qc');
  const { width, height } = useWindowDimensions();
  const [zoom, setZoom] = useState(1);
  return (
    <Sheet
      wide
      title={label}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="secondary"
            label={t('zoomOut')}
            disabled={zoom === 1}
            style={{ flex: 1 }}
            onPress={() => setZoom(zoom / 2)}
          />
          <Button
            label={t('zoomIn')}
            disabled={zoom === MAX_ZOOM}
            style={{ flex: 1 }}
            onPress={() => setZoom(zoom * 2)}
          />
        </>
      }
    >
      <ScrollView horizontal>
        <Photo file={file} label={label} fit="contain" style={{ width: width * zoom, height: height * 0.7 * zoom }} />
      </ScrollView>
    </Sheet>
  );
}
