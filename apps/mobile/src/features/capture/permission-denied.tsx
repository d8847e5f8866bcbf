import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openDeviceSettings } from '../../platform/device-settings';
import { Banner, Button, Empty, layout, Scroller } from '../../ui';

const ICONS = { camera: CameraOff, microphone: MicOff, location: MapPinOff };

export function PermissionDenied({ of, onRetry }: { of: keyof typeof ICONS; onRetry(): void }): ReactNode {
  const { t } = useTranslation('capture');
  const [byHand, setByHand] = useState(false);
  return (
    <Scroller contentContainerStyle={layout.grow}>
      <Empty icon={ICONS[of]} title={t(`denied.${of}.title`)} message={t(`denied.${of}.reason`)} />
      <View style={layout.padded}>
        <Button
          icon={Settings}
          label={t('denied.openSettings')}
          onPress={async () => setByHand(!(await openDeviceSettings()))}
        />
        {byHand && <Banner tone="info" message={t('denied.byHand')} />}
        <Button kind="secondary" label={t('tryAgain')} onPress={onRetry} />
      </View>
    </Scroller>
  );
}
