import { type FormState, openForm } from '@field-service/client';
import { isEditable } from '@field-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { usePhone } from '../../session';
import { Banner, goBack, Loading, Screen } from '../../ui';
import { ClosedForm, type ClosedReason } from './closed-form';
import { FormContext, useForm, useFormState } from './form-context';
import { FormPages } from './form-pages';

function modeOf(
  { view, failure }: FormState,
  userId: string,
): ClosedReason | 'open' | 'loading' | 'gone' | 'unreadable' {
  if (view === undefined) return failure ? 'unreadable' : 'loading';
  if (view === null) return 'gone';
  const { job } = view;
  if (job.assigneeId !== userId) return 'other';
  if (isEditable(job)) return 'open';
  return job.status === 'approved' || job.status === 'cancelled' ? job.status : 'submitted';
}

function FormByMode(): ReactNode {
  const { t } = useTranslation('form');
  const { phone, jobId } = useForm();
  const mode = useFormState((state) => modeOf(state, phone.status.get().user.id));
  // Review stays up until the route changes: a second tap must not land on Reopen.
  const [submitting, setSubmitting] = useState(false);
  async function leaveOnceSubmitted(submission: Promise<void>): Promise<void> {
    setSubmitting(true);
    await submission.then(
      () => router.dismissTo(`/jobs?tab=submitted&done=${jobId}`),
      (error) => {
        setSubmitting(false);
        throw error;
      },
    );
  }
  if (mode === 'open' || submitting) return <FormPages onLeave={goBack} onSubmit={leaveOnceSubmitted} />;
  if (mode === 'loading') return <Loading />;
  if (mode !== 'gone' && mode !== 'unreadable') return <ClosedForm reason={mode} onLeave={goBack} />;
  return (
    <Screen scroll={false} title={t('title')} onClose={goBack}>
      <Banner tone="info" message={t(mode)} />
    </Screen>
  );
}

export function StepForm(): ReactNode {
  const phone = usePhone();
  const { id: jobId } = useLocalSearchParams<{ id: string }>();
  const draft = useMemo(() => openForm(phone, jobId), [phone, jobId]);
  const form = useMemo(() => ({ phone, jobId, draft }), [phone, jobId, draft]);
  useEffect(() => draft.follow(), [draft]);
  useEffect(() => {
    // Someone who comes back from freeing space expects the failed save to be tried again.
    const switching = AppState.addEventListener('change', () => void draft.save());
    return () => switching.remove();
  }, [draft]);
  return (
    <FormContext value={form}>
      <FormByMode key={jobId} />
    </FormContext>
  );
}
