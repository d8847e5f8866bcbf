import type { JobCapture } from '@field-service/client';
import type { Point } from '@field-service/domain';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ViewInstance } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { startFindingPlace } from '../../platform/location';
import { snapshotSignature } from '../../platform/signature-image';
import { Banner, Button, FieldError, layout, Scroller, size, Text, TextField, useColors } from '../../ui';
import { CaptureSheet, type SheetProps } from './capture-sheet';

/** The picture goes into reports, so it is ink on white in dark mode too. */
const PEN = '#2A2178';
const PICTURE = { width: 600, height: 400 };
const styles = StyleSheet.create({
  frame: { maxWidth: 480, borderWidth: 2, borderRadius: size.radius },
  pad: { aspectRatio: PICTURE.width / PICTURE.height, backgroundColor: '#FFFFFF', overflow: 'hidden' },
});

export function SignatureSheet({
  title,
  lastName,
  onCapture,
  onClose,
}: SheetProps<JobCapture> & { lastName: string }): ReactNode {
  const { t } = useTranslation('capture');
  const pad = useRef<ViewInstance>(null);
  const padWidth = useRef(PICTURE.width);
  const penDown = useRef('');
  const findPlace = useRef<(() => Promise<Point | null>) | null>(null);
  const [name, setName] = useState(lastName);
  const [strokes, setStrokes] = useState<string[]>([]);
  const [tried, setTried] = useState(false);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    findPlace.current = startFindingPlace();
  }, []);

  /** Strokes are kept in the picture's own units, since the pad changes its size when the phone is turned. */
  function at({ x, y }: { x: number; y: number }): string {
    const scale = PICTURE.width / padWidth.current;
    return `${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`;
  }
  const pen = usePanGesture({
    testID: 'pen',
    runOnJS: true,
    minDistance: 1,
    onBegin: (point) => {
      penDown.current = `M${at(point)}`;
    },
    onActivate: (point) => {
      const stroke = `${penDown.current}L${at(point)}`;
      setStrokes((drawn) => [...drawn, stroke]);
      Keyboard.dismiss();
    },
    onUpdate: (point) =>
      setStrokes((drawn) => [...drawn.slice(0, -1), `${drawn.at(-1) ?? penDown.current}L${at(point)}`]),
  });

  async function keep(): Promise<unknown> {
    setTried(true);
    const signerName = name.trim();
    if (signerName === '' || strokes.length === 0 || !pad.current) return false;
    const bytes = await snapshotSignature(pad.current, PICTURE).catch(() => null);
    setFailed(bytes === null);
    if (!bytes) return false;
    const place = (await findPlace.current?.()) ?? null;
    return onCapture({ kind: 'signature', mime: 'image/png', bytes, place, signerName, strokes: strokes.length });
  }

  return (
    <CaptureSheet
      title={title}
      onClose={onClose}
      holdsCapture={strokes.length > 0 || name !== lastName}
      keep={{ label: t('signature.keep'), run: keep }}
      actions={
        <Button
          kind="secondary"
          label={t('signature.clear')}
          onPress={() => setStrokes([])}
          style={layout.sideAction}
        />
      }
    >
      <GestureHandlerRootView>
        <Scroller contentContainerStyle={layout.padded}>
          {failed && <Banner tone="bad" message={t('signature.failed')} />}
          <TextField
            error={tried && name.trim() === '' ? t('signature.needsName') : null}
            label={t('signature.name')}
            value={name}
            onChangeText={setName}
            maxLength={200}
            autoCapitalize="words"
            autoComplete="off"
          />

          <Text variant="strong">{t('signature.signHere')}</Text>
          <View role="img" aria-label={t('signature.pad')} style={[styles.frame, { borderColor: useColors().outline }]}>
            <GestureDetector gesture={pen}>
              <View
                ref={pad}
                collapsable={false}
                style={styles.pad}
                onLayout={({ nativeEvent }) => {
                  padWidth.current = nativeEvent.layout.width || padWidth.current;
                }}
              >
                <Svg width="100%" height="100%" viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}>
                  <Path
                    d={strokes.join('')}
                    fill="none"
                    stroke={PEN}
                    strokeWidth={5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                </Svg>
              </View>
            </GestureDetector>
          </View>
          {tried && strokes.length === 0 && <FieldError message={t('signature.needsStroke')} />}
        </Scroller>
      </GestureHandlerRootView>
    </CaptureSheet>
  );
}
