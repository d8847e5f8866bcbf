import {
  type DecidedJob,
  filterQueue,
  observeDecidedJobs,
  observeQcQueue,
  observeRegions,
  type QueueFilter,
  type QueueItem,
} from '@field-service/client';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { useLive } from '../../session';
import {
  BandTabs,
  Button,
  Empty,
  Filter,
  Loaded,
  layout,
  Row,
  Screen,
  StatusStamp,
  SyncBadge,
  space,
  Text,
} from '../../ui';
import { Photo } from '../evidence/photo';
import { JobTypeLabel } from '../jobs/job-type-label';
import { Notices } from '../sync/notices';
import { SyncButton } from '../sync/sync-controls';
import { SyncedList } from '../sync/synced-list';
import { DecisionNote } from './decision-note';
import { FlagStamps } from './flag-stamp';
import { lastDecision, queueFilter, reviewPath, useQueueFilter } from './queue-state';

const TABS = ['waiting', 'held', 'decided'] as const;

function QueueRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      onPress={() => router.navigate(reviewPath(item))}
      end={item.photo && <Photo small file={item.photo} label="" style={styles.thumbnail} />}
    >
      <Text variant="heading">{item.outletName}</Text>
      <JobTypeLabel
        jobType={item.jobType}
        note={item.attempt > 1 ? t('qc:round', { round: item.attempt }) : undefined}
      />
      <Text
        variant="small"
        color="quiet"
      >{`${item.authorName} · ${useFormats().dateTime(item.submittedAt).replaceAll(' ', '\u00a0')}`}</Text>
      <FlagStamps brief flags={item.flags} />
    </Row>
  );
}

function DecidedRow({ item: job }: { item: DecidedJob }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row onPress={() => router.navigate(reviewPath({ id: job.id, targetType: 'job' }))}>
      <Text variant="heading">{job.outletName}</Text>
      <View style={layout.spread}>
        <JobTypeLabel jobType={job.jobType} />
        <StatusStamp status={job.status} />
      </View>
      <Text variant="small" color="quiet">{`${job.authorName} · ${useFormats().dateTime(job.decidedAt)}`}</Text>
      {job.syncState !== 'synced' && <SyncBadge state={job.syncState} />}
      {job.clash && (
        <Text variant="small" color="bad">
          {t(`qc:clash.${job.clash}`)}
        </Text>
      )}
    </Row>
  );
}

function Filters({ items, filter }: { items: QueueItem[]; filter: QueueFilter }): ReactElement {
  const { t } = useTranslation('qc');
  const regions = useLive(observeRegions);
  const codes = new Set([...items.flatMap(({ flags }) => flags.map(({ code }) => code)), filter.flag ?? 'any', 'any']);
  return (
    <View style={styles.filters}>
      <Filter<string | null>
        label={t('region')}
        value={filter.regionId}
        onChange={(regionId) => queueFilter.update({ regionId })}
        options={[
          { value: null, label: t('allRegions') },
          ...(regions.state === 'ready' ? regions.value : []).map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <Filter<string | null>
        label={t('flags')}
        value={filter.flag}
        onChange={(flag) => queueFilter.update({ flag })}
        options={[
          { value: null, label: t('allWork') },
          ...[...codes].sort().map((value) => ({ value, label: t(`kind.${value}`) })),
        ]}
      />
    </View>
  );
}

const showAll = (): void => queueFilter.update({ regionId: null, flag: null });

function NothingWaiting({ filtered }: { filtered: boolean }): ReactElement {
  const { t } = useTranslation('qc');
  if (!filtered) return <Empty icon={ClipboardCheck} title={t('empty')} message={t('emptyMessage')} />;
  return (
    <Empty
      icon={ClipboardCheck}
      title={t('noMatch')}
      action={<Button kind="secondary" label={t('showAll')} onPress={showAll} />}
    />
  );
}

export function QcQueueScreen(): ReactElement {
  const { t } = useTranslation('qc');
  const [tab, setTab] = useState<(typeof TABS)[number]>('waiting');
  const filter = useQueueFilter();
  const queue = useLive(observeQcQueue);
  const recent = useLive(observeDecidedJobs);

  // The next user of this phone has other regions, and other work.
  useEffect(
    () => () => {
      showAll();
      lastDecision.update({ words: null });
    },
    [],
  );

  const all = queue.state === 'ready' ? queue.value : [];
  const decided = recent.state === 'ready' ? recent.value : [];
  const lists = { waiting: filterQueue(all, filter), held: decided.filter(({ clash }) => clash), decided };
  return (
    <Screen
      title={t('common:tabs.qc')}
      scroll={false}
      actions={<SyncButton />}
      bandContent={
        <BandTabs<typeof tab>
          tabs={TABS.map((key) => ({
            key,
            label: t(`tab.${key}`),
            count: (key === 'waiting' ? queue : recent).state === 'ready' ? lists[key].length : null,
          }))}
          chosen={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'waiting' && <Filters items={all} filter={filter} />}
      <Notices />
      <Loaded from={queue}>
        {() =>
          tab === 'waiting' ? (
            <SyncedList
              key={tab}
              items={lists.waiting}
              Item={QueueRow}
              empty={<NothingWaiting filtered={all.length > 0} />}
            />
          ) : (
            <SyncedList
              key={tab}
              items={lists[tab]}
              Item={DecidedRow}
              empty={<Empty icon={ClipboardCheck} title={t('nothingHere')} message={t(`emptyTab.${tab}`)} />}
            />
          )
        }
      </Loaded>
      <DecisionNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  thumbnail: { width: 64, height: 64 },
});
