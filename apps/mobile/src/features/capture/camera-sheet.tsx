import type { Capture } from '@field-service/client';
import type { Point } from '@field-service/domain';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lens, Shot } from '../../platform/camera';
import { discardCapturedFile } from '../../platform/captured-file';
import { startFindingPlace } from '../../platform/location';
import { Banner, Button, layout } from '../../ui';
import { CaptureSheet, type SheetProps } from './capture-sheet';
import { takePhoto } from './take-photo';
import { Viewfinder } from './viewfinder';

export type PhotoCapture = Capture & { kind: 'photo' };

const styles = StyleSheet.create({ preview: { flex: 1, backgroundColor: '#000000' } });

/** Open for as long as it is rendered. */
export function CameraSheet({ title, onCapture, onClose }: SheetProps<PhotoCapture>): ReactNode {
  const { t } = useTranslation('capture');

  const findPlace = useRef<(() => Promise<Point | null>) | null>(null);
  const [lens, setLens] = useState<Lens | null>(null);
  const [shot, setShot] = useState<Shot | null>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => (shot ? () => discardCapturedFile(shot.uri) : undefined), [shot]);

  function onReady(running: Lens): void {
    // Asked for only now, since Android shows one permission question at a time.
    findPlace.current ??= startFindingPlace();
    setLens(running);
  }
  async function shoot(): Promise<void> {
    if (!lens) return;
    setFailed(false);
    try {
      setShot(await takePhoto(lens));
      setLens(null);
    } catch {
      setFailed(true);
    }
  }
  async function keep({ bytes }: Shot): Promise<void> {
    await onCapture({ kind: 'photo', mime: 'image/jpeg', bytes, place: (await findPlace.current?.()) ?? null });
  }

  return (
    <CaptureSheet
      title={title}
      onClose={onClose}
      holdsCapture={shot !== null}
      keep={shot && { label: t('camera.keep'), run: () => keep(shot) }}
      actions={
        shot ? (
          <Button
            kind="secondary"
            key="retake"
            label={t('camera.retake')}
            onPress={() => setShot(null)}
            style={layout.sideAction}
          />
        ) : (
          lens && <Button icon={Camera} label={t('camera.take')} onPress={shoot} style={layout.fill} />
        )
      }
    >
      {shot ? (
        <Image
          source={shot.uri}
          accessibilityLabel={t('camera.preview')}
          contentFit="contain"
          cachePolicy="none"
          style={styles.preview}
        />
      ) : (
        <Viewfinder onReady={onReady} />
      )}
      {failed && (
        <View style={layout.padded}>
          <Banner tone="bad" message={t('camera.failed')} />
        </View>
      )}
    </CaptureSheet>
  );
}
