import type { JobListItem } from '@field-service/client';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeProblem } from '../../locales/failures';
import { today, useFormats } from '../../locales/formats';
import { layout, Row, Text, WorkStamps } from '../../ui';
import { JobTypeLabel } from './job-type-label';

export const Schedule = memo(function Schedule(job: Pick<JobListItem, 'status' | 'scheduledDate'>): ReactElement {
  const { t } = useTranslation('jobs');
  const date = useFormats().day(job.scheduledDate);
  const now = today();
  const overdue = job.scheduledDate < now && (job.status === 'assigned' || job.status === 'draft');
  return (
    <Text variant="small" color={overdue ? 'bad' : 'quiet'} style={overdue && styles.overdue}>
      {overdue ? t('overdue', { date }) : job.scheduledDate === now ? t('today') : date}
    </Text>
  );
});

export const JobRow = memo(function JobRow({ item: job }: { item: JobListItem }): ReactElement {
  // Draws the row again when the language changes.
  useTranslation();
  const note = job.status === 'returned' ? job.qcRemark : job.status === 'draft' && job.problem && describeProblem();
  return (
    <Row onPress={() => router.navigate(`/jobs/${job.id}`)} end={null}>
      <View>
        <Text variant="heading" numberOfLines={2}>
          {job.outletName}
        </Text>
        {job.addressText ? (
          <Text variant="small" color="quiet" numberOfLines={1}>
            {job.addressText}
          </Text>
        ) : null}
      </View>
      <View style={layout.spread}>
        <JobTypeLabel jobType={job.jobType} />
        <Schedule status={job.status} scheduledDate={job.scheduledDate} />
      </View>
      {note ? (
        <Text variant="small" color="bad" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
      <WorkStamps status={job.status} syncState={job.syncState} />
    </Row>
  );
});

const styles = StyleSheet.create({
  overdue: { fontWeight: '600' },
});
