import { distanceM, LIMITS, type Point, showPoint } from '@field-service/domain';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { type Fix, takeFix } from '../../platform/location';
import { Banner, Button, layout, Text, useColors } from '../../ui';
import { PlaceMap } from '../maps/place-map';
import { CaptureSheet, type SheetProps } from './capture-sheet';
import { PermissionDenied } from './permission-denied';
import { usePermission } from './use-permission';

const isPoor = (fix: Fix): boolean => fix.accuracyM > LIMITS.gpsAccuracyM;

/** A position, with whatever a supervisor will be told about it. */
export function FixReading({ fix, pin }: { fix: Fix; pin: Point | null }): ReactNode {
  const { t } = useTranslation('capture');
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
      {isPoor(fix) && <Banner tone="waiting" icon={Flag} message={t('gps.poor', { limit: LIMITS.gpsAccuracyM })} />}
      {fix.mocked && <Banner tone="waiting" icon={Flag} message={t('gps.mocked')} />}
      {distance > LIMITS.offSiteM && (
        <Banner tone="waiting" icon={Flag} message={t('gps.far', { metres: Math.round(distance) })} />
      )}
    </View>
  );
}

export function GpsSheet({ title, pin, onCapture, onClose }: SheetProps<Fix> & { pin: Point | null }): ReactNode {
  const { t } = useTranslation('capture');
  const permission = usePermission('location');
  const [found, setFound] = useState<Fix | 'finding' | 'none'>('finding');
  const searching = permission.state === 'granted' && found === 'finding';
  useEffect(() => {
    if (searching) void takeFix().then((fix) => setFound(fix ?? 'none'));
  }, [searching]);
  const fix = typeof found === 'object' ? found : null;

  if (permission.state === 'denied')
    return (
      <CaptureSheet title={title} onClose={onClose}>
        <PermissionDenied of="location" onRetry={permission.askAgain} />
      </CaptureSheet>
    );
  return (
    <CaptureSheet
      title={title}
      onClose={onClose}
      keep={fix && { label: t(isPoor(fix) ? 'gps.keepFlagged' : 'gps.keep'), run: () => onCapture(fix) }}
      actions={
        found !== 'finding' && (
          <Button
            kind="secondary"
            label={t(fix ? 'gps.retake' : 'tryAgain')}
            onPress={() => setFound('finding')}
            style={!fix && layout.fill}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={layout.padded}>
        {found === 'finding' && (
          <>
            <ActivityIndicator size="large" aria-label={t('gps.finding')} />
            <Banner tone="info" title={t('gps.finding')} message={t('gps.tip')} />
          </>
        )}
        {found === 'none' && <Banner tone="bad" message={t('gps.noFix')} />}
        {fix && <FixReading fix={fix} pin={pin} />}
        {fix && pin && <PlaceMap pin={pin} fix={fix} />}
      </ScrollView>
    </CaptureSheet>
  );
}
