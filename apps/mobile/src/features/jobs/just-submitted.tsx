import type { JobListItem } from '@field-service/client';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../ui';

/** Says how far a job that was just handed in has got, and offers the one that is due next. */
export function JustSubmitted({ jobId, jobs }: { jobId: string; jobs: JobListItem[] }): ReactNode {
  const { t } = useTranslation('jobs');
  const job = jobs.find(({ id }) => id === jobId);
  if (job?.status !== 'submitted' || job.syncState === 'failed') return null;
  const next = jobs.find(({ status }) => status === 'assigned');
  const sent = job.syncState === 'synced';
  return (
    <Banner
      tone={sent ? 'good' : 'info'}
      icon={sent ? CircleCheck : Smartphone}
      message={t(`submitted.${job.syncState}`)}
      pinned
      action={
        next && (
          <Button
            kind="plain"
            icon={ArrowRight}
            label={t('submitted.next')}
            onPress={() => router.navigate(`/jobs/${next.id}`)}
          />
        )
      }
    />
  );
}
