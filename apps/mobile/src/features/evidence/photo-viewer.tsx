import type { RemoteFile } from '@field-service/client';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { Button, Sheet } from '../../ui';
import { Photo } from './photo';

const MAX_ZOOM = 8;
/** Valid CSS, though the library's type lists only single keywords. */
const SCROLL_BOTH_WAYS = 'pan-x pan-y' as 'pan-x';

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
  const down = useRef<ScrollViewInstance>(null);
  const across = useRef<ScrollViewInstance>(null);
  const fitHeight = height * 0.7;
  // The picture grows from its corner, so its middle is scrolled back into view.
  useEffect(() => {
    across.current?.scrollTo({ x: ((zoom - 1) * width) / 2, animated: false });
    down.current?.scrollTo({ y: ((zoom - 1) * fitHeight) / 2, animated: false });
  }, [zoom, width, fitHeight]);
  return (
    <Sheet
      wide
      scrollRef={down}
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
      <ScrollView horizontal ref={across}>
        <GestureDetector gesture={pinch} touchAction={SCROLL_BOTH_WAYS}>
          <View collapsable={false}>
            <Photo file={file} label={label} fit="contain" style={{ width: width * zoom, height: fitHeight * zoom }} />
          </View>
        </GestureDetector>
      </ScrollView>
    </Sheet>
  );
}
