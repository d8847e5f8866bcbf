import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePhone } from '../../session';
import { IconButton, size, useColors } from '../../ui';

/** A list's props for pull to refresh. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh(): void } {
  const { sync } = usePhone();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void sync.retry().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

/** For a screen's band: a browser has no pull to refresh, and not everyone knows the gesture. */
export function SyncButton(): ReactElement {
  const { t } = useTranslation('jobs');
  const colors = useColors();
  const { refreshing, onRefresh } = useSyncRefresh();
  if (refreshing)
    return <ActivityIndicator aria-label={t('common:loading')} color={colors.onBand} style={styles.spinner} />;
  return <IconButton label={t('syncNow')} icon={RefreshCw} color="onBand" onPress={onRefresh} />;
}

const styles = StyleSheet.create({ spinner: { width: size.touch, height: size.touch } });
