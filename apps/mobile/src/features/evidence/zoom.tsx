import type { RemoteFile } from '@field-service/client';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewInstance, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePinchGesture } from 'react-native-gesture-handler';
import { IconButton, layout, Scroller } from '../../ui';
import { Photo } from './photo';

const MAX_ZOOM = 8;
/** Valid CSS, though the library's type lists only single keywords. */
const SCROLL_BOTH_WAYS = 'pan-x pan-y' as 'pan-x';

export type Zoom = { level: number; by(factor: number): void; reset(): void };

export function useZoom(): Zoom {
  const [level, setLevel] = useState(1);
  return {
    level,
    reset: () => setLevel(1),
    by: (factor) => setLevel((current) => Math.min(MAX_ZOOM, Math.max(1, current * factor))),
  };
}

export function ZoomButtons({ zoom }: { zoom: Zoom }): ReactElement {
  const { t } = useTranslation('qc');
  return (
    <>
      <IconButton
        label={t('zoomOut')}
        icon={ZoomOut}
        color="onBand"
        disabled={zoom.level === 1}
        onPress={() => zoom.by(1 / 2)}
      />
      <IconButton
        label={t('zoomIn')}
        icon={ZoomIn}
        color="onBand"
        disabled={zoom.level === MAX_ZOOM}
        onPress={() => zoom.by(2)}
      />
    </>
  );
}

type Props = { file: RemoteFile; label: string; zoom: Zoom; onError?: () => void };

/** Fills its screen. */
export function ZoomedPhoto({ file, label, zoom, onError }: Props): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const pinch = usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => zoom.by(scaleChange) });
  const down = useRef<ScrollViewInstance>(null);
  const across = useRef<ScrollViewInstance>(null);
  const { level } = zoom;

  // The picture grows from its corner, so its middle is scrolled back into view.
  useEffect(() => {
    across.current?.scrollTo({ x: ((level - 1) * width) / 2, animated: false });
    down.current?.scrollTo({ y: ((level - 1) * height) / 2, animated: false });
  }, [level, width, height]);

  return (
    <GestureHandlerRootView>
      <Scroller ref={down} style={layout.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <Scroller horizontal ref={across}>
          <GestureDetector gesture={pinch} touchAction={SCROLL_BOTH_WAYS}>
            <View collapsable={false}>
              <Photo
                file={file}
                label={label}
                fit="contain"
                style={{ width: width * level, height: height * level }}
                onError={onError}
              />
            </View>
          </GestureDetector>
        </Scroller>
      </Scroller>
    </GestureHandlerRootView>
  );
}
