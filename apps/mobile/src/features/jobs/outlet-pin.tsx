import type { Point } from '@field-service/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row, Text } from '../../ui';

export function OutletPin({ pin }: { pin: Point | null }): ReactElement {
  const { t } = useTranslation('jobs');
  if (!pin)
    return (
      <Row icon={MapPin}>
        <Text color="quiet">{t('qc:flag.no_pin')}</Text>
      </Row>
    );
  return (
    <Row
      icon={MapPin}
      onPress={() => void Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${pin.lat}%2C${pin.lng}`)}
    >
      <Text variant="strong" color="ink">
        {t('detail.directions')}
      </Text>
      <Text variant="code">{`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}</Text>
    </Row>
  );
}
