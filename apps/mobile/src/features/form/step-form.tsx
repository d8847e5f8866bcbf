import { type FormState, openForm } from '@field-service/client';
import { isEditable } from '@field-service/domain';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, View } from 'react-native';
import { layout, Notice, Page } from '../capture/controls';
import { ClosedForm, type ClosedReason } from './closed-form';
import { FormContext, type FormHost, useForm, useFormState } from './form-context';
import { FormPages } from './form-pages';

type Exits = { onLeave(): void; onSubmitted(): void };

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

function FormByMode({ onLeave, onSubmitted }: Exits): ReactNode {
  const { t } = useTranslation('form');
  const { phone } = useForm();
  const mode = useFormState((state) => modeOf(state, phone.status.get().user.id));
  // Review stays up until the route changes: a second tap must not land on Reopen.
  const [submitting, setSubmitting] = useState(false);
  async function leaveOnceSubmitted(submission: Promise<void>): Promise<void> {
    setSubmitting(true);
    await submission.then(onSubmitted, (error) => {
      setSubmitting(false);
      throw error;
    });
  }
  if (mode === 'open' || submitting) return <FormPages onLeave={onLeave} onSubmit={leaveOnceSubmitted} />;
  if (mode === 'loading') return <ActivityIndicator size="large" style={layout.fill} />;
  if (mode !== 'gone' && mode !== 'unreadable') return <ClosedForm reason={mode} onLeave={onLeave} />;
  return (
    <Page title={t('title')} onClose={onLeave}>
      <View style={layout.padded}>
        <Notice text={t(mode)} />
      </View>
    </Page>
  );
}

/** Both exits must take it off the screen. */
export function StepForm({ phone, jobId, useFileUri, ...exits }: FormHost & Exits): ReactNode {
  const draft = useMemo(() => openForm(phone, jobId), [phone, jobId]);
  const form = useMemo(() => ({ phone, jobId, useFileUri, draft }), [phone, jobId, useFileUri, draft]);
  useEffect(() => draft.follow(), [draft]);
  useEffect(() => {
    // Someone who comes back from freeing space expects the failed save to be tried again.
    const switching = AppState.addEventListener('change', () => void draft.save());
    return () => switching.remove();
  }, [draft]);
  return (
    <FormContext value={form}>
      <FormByMode key={jobId} {...exits} />
    </FormContext>
  );
}
