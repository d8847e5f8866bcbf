import { filterJobs, JOB_TABS, type JobListItem, type JobTab, observeJobList, TAB_OF } from '@field-service/client';
import { JOB_TYPES, type JobType } from '@field-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLive } from '../../session';
import { BandTabs, Button, Empty, Filter, IconButton, Loaded, Screen, space, TextField, themedStyles } from '../../ui';
import { Notices } from '../sync/notices';
import { SyncButton } from '../sync/sync-controls';
import { SyncedList } from '../sync/synced-list';
import { JobRow } from './job-row';
import { JustSubmitted } from './just-submitted';
import { ScanToJob } from './scan-to-job';
import { UnplannedJobFlow } from './unplanned-job';

function byTab(jobs: JobListItem[]): Record<JobTab, JobListItem[]> {
  const tabs: Record<JobTab, JobListItem[]> = { assigned: [], drafts: [], submitted: [], returned: [] };
  for (const job of jobs) tabs[TAB_OF[job.status]].push(job);
  // Work that is handed in is looked up by how lately it changed, not by when it was due.
  tabs.submitted.sort((one, other) => other.updatedAt - one.updatedAt);
  return tabs;
}

function NoJobs({ tab, onShowAll }: { tab: JobTab; onShowAll: (() => void) | null }): ReactElement {
  const { t } = useTranslation('jobs');

  if (!onShowAll)
    return <Empty icon={ClipboardList} title={t(`empty.${tab}.title`)} message={t(`empty.${tab}.message`)} />;
  return (
    <Empty
      icon={Search}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={<Button kind="secondary" label={t('noMatch.reset')} onPress={onShowAll} />}
    />
  );
}

const Actions = memo(function Actions({ onSearch }: { onSearch(code: string): void }): ReactElement {
  const { t } = useTranslation('jobs');
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ScanToJob onSearch={onSearch} />
      <IconButton label={t('unplanned.title')} icon={Plus} color="onBand" onPress={() => setAdding(true)} />
      <SyncButton />
      {adding && <UnplannedJobFlow onClose={() => setAdding(false)} />}
    </>
  );
});

export function JobListScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('jobs');
  const params = useLocalSearchParams<{ tab?: string; done?: string }>();
  const tab = JOB_TABS.find((name) => name === params.tab) ?? 'assigned';
  const [search, setSearch] = useState('');
  const [jobType, setJobType] = useState<JobType | null>(null);

  const jobs = useLive(observeJobList);

  const tabs = useMemo(
    () => byTab(filterJobs(jobs.state === 'ready' ? jobs.value : [], { search, jobType })),
    [jobs, search, jobType],
  );

  function showAll(): void {
    setSearch('');
    setJobType(null);
  }

  // The search that found a job has done its work once that job is submitted, and would hide all the others.
  useEffect(() => {
    if (params.done) setSearch('');
  }, [params.done]);

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<Actions onSearch={setSearch} />}
      bandContent={
        <BandTabs
          tabs={JOB_TABS.map((key) => ({ key, label: t(`tab.${key}`), count: tabs[key].length }))}
          chosen={tab}
          onChange={(key) => router.setParams({ tab: key, done: undefined })}
        />
      }
    >
      <View style={styles.tools}>
        <View style={styles.search}>
          <TextField
            label={t('search')}
            hideLabel
            placeholder={t('search')}
            icon={Search}
            value={search}
            onChangeText={setSearch}
            autoCorrect={false}
            enterKeyHint="search"
            end={search ? <IconButton label={t('clearSearch')} icon={X} onPress={() => setSearch('')} /> : null}
          />
        </View>
        <Filter<JobType | null>
          label={t('filter')}
          icon={ListFilter}
          value={jobType}
          onChange={setJobType}
          options={[
            { value: null, label: t('allTypes') },
            ...JOB_TYPES.map((value) => ({ value, label: t(`common:jobType.${value}`) })),
          ]}
        />
      </View>
      <Notices />

      <Loaded from={jobs}>
        {() => (
          <SyncedList
            key={tab}
            items={tabs[tab]}
            Item={JobRow}
            empty={<NoJobs tab={tab} onShowAll={search || jobType ? showAll : null} />}
          />
        )}
      </Loaded>
      {params.done && jobs.state === 'ready' ? <JustSubmitted jobId={params.done} jobs={jobs.value} /> : null}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  tools: {
    flexDirection: 'row',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  search: { flex: 1 },
}));
