import { distanceM, LIMITS, type Point, showPoint } from '@field-service/domain';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../locales/formats';
import type { Fix } from '../../platform/location';
import { Banner, layout, Text, useColors } from '../../ui';

export const isPoor = (fix: Fix): boolean => fix.accuracyM > LIMITS.gpsAccuracyM;

type Props = { fix: Fix; pin: Point | null; warns?: boolean };

/** A position. While it can be retaken, it `warns` of whatever a supervisor will be told about it. */
export function FixReading({ fix, pin, warns = true }: Props): ReactNode {
  const { t } = useTranslation('capture');
  const { number } = useFormats();
  const distance = pin ? distanceM(pin, fix) : 0;
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <MapPin size={28} color={useColors().ink} />
        <View style={layout.fill}>
          <Text variant="code" color="ink">
            {showPoint(fix)}
          </Text>
          <Text variant="small" color="quiet">
            {t('gps.accuracy', { metres: Math.ceil(fix.accuracyM) })}
          </Text>
        </View>
      </View>
      {warns && isPoor(fix) && (
        <Banner tone="waiting" icon={Flag} message={t('gps.poor', { limit: LIMITS.gpsAccuracyM })} />
      )}
      {warns && fix.mocked && <Banner tone="waiting" icon={Flag} message={t('gps.mocked')} />}
      {distance > LIMITS.offSiteM && (
        <Banner tone="waiting" icon={Flag} message={t('gps.far', { metres: number(Math.round(distance)) })} />
      )}
    </View>
  );
}
