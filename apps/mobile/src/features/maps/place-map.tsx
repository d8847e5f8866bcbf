import { distanceM, LIMITS, SECOND, showPoint } from '@field-service/domain';
import { lazy, type ReactElement, Suspense, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { HOST } from '../../platform/host';
import type { Places } from '../../platform/map-view';
import { usePhoneStatus } from '../../session';
import { size, space, Text } from '../../ui';
import { PlaceDrawing } from './place-drawing';

const GoogleMap = lazy(() => import('../../platform/google-map'));

/** A map that has drawn nothing by then never will. */
const LOAD_WAIT_MS = 15 * SECOND;

/** Google's map where a key is set and it loads, and otherwise a drawing. The facts stand under either, as text. */
export function PlaceMap({ pin, fix }: Places): ReactElement {
  const { t } = useTranslation('jobs');
  const { number } = useFormats();
  const apiKey = usePhoneStatus(({ online, config }) => (online ? HOST.mapsKey(config) : null));
  const [map, setMap] = useState<'loading' | 'shown' | 'failed'>('loading');
  useEffect(() => {
    if (!apiKey || map !== 'loading') return;
    const timer = setTimeout(() => setMap('failed'), LOAD_WAIT_MS);
    return () => clearTimeout(timer);
  }, [apiKey, map]);

  return (
    <View>
      <View style={styles.frame}>
        <View role="img" aria-label={t('map.drawing')} style={StyleSheet.absoluteFill}>
          <PlaceDrawing pin={pin} fix={fix} />
        </View>
        {apiKey && map !== 'failed' ? (
          <View testID="google-map" style={[StyleSheet.absoluteFill, map === 'loading' && styles.unseen]}>
            <Suspense>
              <GoogleMap
                apiKey={apiKey}
                pin={pin}
                fix={fix}
                onShown={() => setMap('shown')}
                onFailure={() => setMap('failed')}
              />
            </Suspense>
          </View>
        ) : null}
      </View>
      {pin && (
        <Text variant="small" color="quiet">
          {t('map.pin', { point: showPoint(pin) })}
        </Text>
      )}
      {pin && fix && (
        <Text variant="small" color="quiet">
          {t('map.distance', { metres: number(Math.round(distanceM(pin, fix))), ring: LIMITS.offSiteM })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, overflow: 'hidden', borderRadius: size.radius, marginBottom: space.xs },
  unseen: { opacity: 0.01 },
});
