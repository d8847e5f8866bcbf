import { observeQcQueue, observeRegions, type QueueItem } from '@field-service/client';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales/formats';
import { useLive } from '../../session';
import { Empty, Filter, Loaded, Row, Screen, Text } from '../../ui';
import { Notices } from '../sync/notices';
import { SyncButton, useSyncRefresh } from '../sync/sync-controls';
import { FlagStamps } from './flag-stamp';

function QueueRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row onPress={() => router.navigate(`/qc/${item.id}`)}>
      <Text variant="heading">{item.outletName}</Text>
      <Text variant="strong" color="ink">
        {t(`jobType.${item.jobType}`)}
      </Text>
      <Text variant="small" color="quiet">{`${item.authorName} · ${useFormats().dateTime(item.submittedAt)}`}</Text>
      <FlagStamps flags={item.flags} />
    </Row>
  );
}

export function QcQueueScreen(): ReactElement {
  const { t } = useTranslation('qc');
  const [regionId, setRegionId] = useState<string | null>(null);
  const queue = useLive(observeQcQueue);
  const regions = useLive(observeRegions);
  const refresh = useSyncRefresh();
  const options = (regions.state === 'ready' ? regions.value : []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Screen title={t('common:tabs.qc')} scroll={false} actions={<SyncButton />}>
      <Row>
        <Filter<string | null>
          label={t('region')}
          value={regionId}
          onChange={setRegionId}
          options={[{ value: null, label: t('allRegions') }, ...options]}
        />
      </Row>
      <Notices />
      <Loaded from={queue}>
        {(items) => (
          <FlashList
            {...refresh}
            data={items.filter((item) => !regionId || item.regionId === regionId)}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <QueueRow item={item} />}
            ListEmptyComponent={<Empty icon={ClipboardCheck} title={t('empty')} message={t('emptyMessage')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
