import type { Point } from '@field-service/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { type Fix, takeFix } from '../../platform/location';
import { Banner, Button, layout } from '../../ui';
import { PlaceMap } from '../maps/place-map';
import { CaptureSheet, type SheetProps } from './capture-sheet';
import { FixReading, isPoor } from './fix-reading';
import { PermissionDenied } from './permission-denied';
import { usePermission } from './use-permission';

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
