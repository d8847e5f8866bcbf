import { CameraView, type CameraViewProps } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewInstance } from 'react-native';
import { AUTOFOCUS, type Lens, raiseResolution } from '../../platform/camera';
import { Banner, Button, IconButton, layout } from '../../ui';
import { PermissionDenied } from './permission-denied';
import { usePermission } from './use-permission';

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: '#000000' },
  light: { position: 'absolute', top: 12, end: 12, backgroundColor: '#000000B0' },
});

type Props = Pick<CameraViewProps, 'onBarcodeScanned' | 'barcodeScannerSettings' | 'onLayout'> & {
  onReady(lens: Lens): void;
  /** Laid over the picture. */
  children?: ReactNode;
};

/** The live picture of the back camera, or why there is none. */
export function Viewfinder({ onReady, onLayout, children, ...scanning }: Props): ReactNode {
  const { t } = useTranslation('capture');
  const permission = usePermission('camera');
  const camera = useRef<CameraView>(null);
  const frame = useRef<ViewInstance>(null);
  const [lit, setLit] = useState(false);
  const [broken, setBroken] = useState(false);

  async function prepare(): Promise<void> {
    if (!camera.current || !frame.current) return;
    const lens = { camera: camera.current, frame: frame.current };
    // A camera that refuses the larger size still takes photos.
    await raiseResolution(lens).catch(() => {});
    onReady(lens);
  }

  if (permission.state === 'asking') return <ActivityIndicator size="large" style={layout.fill} />;
  if (permission.state === 'denied') return <PermissionDenied of="camera" onRetry={permission.askAgain} />;
  if (broken)
    return (
      <View style={layout.padded}>
        <Banner tone="bad" message={t('camera.unavailable')} />
        <Button kind="secondary" label={t('tryAgain')} onPress={() => setBroken(false)} />
      </View>
    );
  return (
    <View ref={frame} style={styles.frame} onLayout={onLayout}>
      <CameraView
        {...scanning}
        ref={camera}
        style={layout.fill}
        facing="back"
        autofocus={AUTOFOCUS}
        enableTorch={lit}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={prepare}
        onMountError={() => setBroken(true)}
      />
      {children}
      <IconButton
        color="onBand"
        icon={lit ? FlashlightOff : Flashlight}
        label={t(lit ? 'camera.lightOff' : 'camera.lightOn')}
        onPress={() => setLit(!lit)}
        style={styles.light}
      />
    </View>
  );
}
