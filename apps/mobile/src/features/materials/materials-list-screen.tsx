import {
  filterJobs,
  type JobListItem,
  type MaterialsView,
  observeJobList,
  observeMaterialsList,
} from '@field-service/client';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { useLive, usePhone } from '../../session';
import { Banner, Button, Empty, LinkRow, Loaded, layout, Row, Screen, Section, Text, WorkStamps } from '../../ui';
import { OutletSheet } from '../outlets/outlet-sheet';
import { SyncButton } from '../sync/sync-controls';
import { SyncedList } from '../sync/synced-list';
import { openMaterials } from './open-materials';

const JOBS_OFFERED = 8;

function MaterialsRow({ item }: { item: MaterialsView }): ReactElement {
  const formats = useFormats();
  return (
    <Row onPress={() => router.navigate(`/materials/${item.id}`)} end={null}>
      <Text variant="heading" numberOfLines={2}>
        {item.outletName}
      </Text>
      <Text variant="strong" color="ink" numberOfLines={2}>
        {item.lines.map(({ name }) => name).join(', ')}
      </Text>
      <Text variant="small" color="quiet">
        {formats.dateTime(item.submittedAt ?? item.updatedAt)}
      </Text>
      {item.status === 'returned' && (
        <Text variant="small" color="bad" numberOfLines={2}>
          {item.qcRemark}
        </Text>
      )}
      <WorkStamps status={item.status} syncState={item.syncState} />
    </Row>
  );
}

/** The jobs last worked on come first, since materials are mostly for one of those. */
function JobOffers({ search, onPick }: { search: string; onPick(job: JobListItem): void }): ReactNode {
  const { t } = useTranslation();
  const jobs = useLive(observeJobList);
  const offered = filterJobs(jobs.state === 'ready' ? jobs.value : [], { search, jobType: null })
    .filter(({ status }) => status !== 'cancelled')
    .sort(
      (one, other) =>
        Number(one.status === 'assigned') - Number(other.status === 'assigned') ||
        (one.status === 'assigned' ? 0 : other.updatedAt - one.updatedAt),
    )
    .slice(0, JOBS_OFFERED);
  return (
    offered.length > 0 && (
      <Section title={t('tabs.jobs')}>
        {offered.map((job) => (
          <LinkRow
            key={job.id}
            title={job.outletName}
            detail={`${t(`jobType.${job.jobType}`)} · ${t(`status.${job.status}`)}`}
            onPress={() => onPick(job)}
          />
        ))}
      </Section>
    )
  );
}

export function MaterialsListScreen(): ReactElement {
  const { t } = useTranslation('materials');
  const phone = usePhone();

  const [choosing, setChoosing] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function start(outletId: string, jobId: string | null): void {
    setChoosing(false);
    setError(null);
    openMaterials(phone, outletId, jobId).catch(setError);
  }

  return (
    <Screen
      title={t('common:tabs.materials')}
      scroll={false}
      actions={<SyncButton />}
      footer={<Button icon={Plus} label={t('add')} style={layout.fill} onPress={() => setChoosing(true)} />}
    >
      {error ? <Banner tone="bad" message={describeFailure(error)} /> : null}
      <Loaded from={useLive(observeMaterialsList)}>
        {(items) => (
          <SyncedList
            items={items}
            Item={MaterialsRow}
            empty={<Empty icon={Package} title={t('empty')} message={t('emptyMessage')} />}
          />
        )}
      </Loaded>
      {choosing && (
        <OutletSheet
          title={t('choose')}
          onPick={({ id }) => start(id, null)}
          onClose={() => setChoosing(false)}
          header={(search) => <JobOffers search={search} onPick={(job) => start(job.outletId, job.id)} />}
        />
      )}
    </Screen>
  );
}
