import { distanceM, LIMITS, type Point } from '@field-service/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { openDeviceSettings } from '../../platform/device-settings';
import { type Fix, takeFix } from '../../platform/location';
import { isLocationBlurred } from '../../platform/permissions';
import { Banner, Button, Empty, layout, Row, Scroller, useColors } from '../../ui';
import { PlaceMap } from '../maps/place-map';
import { CaptureSheet, type SheetProps } from './capture-sheet';
import { FixReading, isPoor } from './fix-reading';
import { PermissionDenied } from './permission-denied';
import { usePermission } from './use-permission';

export function GpsSheet({ title, pin, onCapture, onClose }: SheetProps<Fix> & { pin: Point | null }): ReactNode {
  const { t } = useTranslation('capture');
  const { ink } = useColors();
  const permission = usePermission('location');
  const [found, setFound] = useState<Fix | 'finding' | 'none'>('finding');
  const [blurred, setBlurred] = useState(false);
  const searching = permission.state === 'granted' && found === 'finding';
  useEffect(() => {
    if (!searching) return;
    void isLocationBlurred().then(setBlurred);
    void takeFix().then((fix) => setFound(fix ?? 'none'));
  }, [searching]);
  const fix = typeof found === 'object' ? found : null;
  const isAtOutlet = fix && pin && !isPoor(fix) && !fix.mocked && distanceM(pin, fix) <= LIMITS.offSiteM;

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
            style={layout.sideAction}
          />
        )
      }
    >
      <Scroller contentContainerStyle={layout.grow}>
        {blurred && (
          <Banner
            tone="bad"
            message={t('gps.blurred')}
            action={<Button kind="plain" label={t('denied.openSettings')} onPress={openDeviceSettings} />}
          />
        )}
        {found === 'finding' && (
          <Empty
            icon={LocateFixed}
            title={t('gps.finding')}
            message={t('gps.tip')}
            action={<ActivityIndicator aria-label={t('gps.finding')} size="large" color={ink} />}
          />
        )}
        {found === 'none' && <Banner tone="bad" message={t('gps.noFix')} />}
        {isAtOutlet && <Banner tone="good" icon={CircleCheck} message={t('gps.atOutlet')} />}
        {fix && (
          <Row>
            <FixReading fix={fix} pin={pin} />
          </Row>
        )}
        {fix && pin && (
          <Row>
            <PlaceMap pin={pin} fix={fix} />
          </Row>
        )}
      </Scroller>
    </CaptureSheet>
  );
}
