import type { RemoteFile } from '@field-service/client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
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
  const zoomBy = (factor: number): void => setZoom((current) => Math.min(MAX_ZOOM, Math.max(1, current * factor)));
  const pinch = usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => zoomBy(scaleChange) });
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
            onPress={() => zoomBy(1 / 2)}
          />
          <Button label={t('zoomIn')} disabled={zoom === MAX_ZOOM} style={{ flex: 1 }} onPress={() => zoomBy(2)} />
        </>
      }
    >
      <ScrollView horizontal>
        <GestureDetector gesture={pinch} touchAction="pan-x pan-y">
          <View collapsable={false}>
            <Photo
              file={file}
              label={label}
              fit="contain"
              style={{ width: width * zoom, height: height * 0.7 * zoom }}
            />
          </View>
        </GestureDetector>
      </ScrollView>
    </Sheet>
  );
}
