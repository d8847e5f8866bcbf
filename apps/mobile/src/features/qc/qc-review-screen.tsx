import { decide, type JobView, observeJobView, type Verdict } from '@field-service/client';
import { isWaitingForQc } from '@field-service/domain';
import { useLocalSearchParams } from 'expo-router';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { useLive, usePhone } from '../../session';
import {
  Banner,
  Button,
  Dialog,
  Empty,
  Fact,
  goBack,
  Loaded,
  Row,
  Screen,
  Section,
  StatusStamp,
  TextField,
} from '../../ui';
import { FlagStamps } from './flag-stamp';
import { ReviewedAnswer } from './reviewed-answer';

function Review({ view }: { view: JobView }): ReactElement {
  const { t } = useTranslation('qc');
  const phone = usePhone();
  const formats = useFormats();
  const [returning, setReturning] = useState(false);
  const [remark, setRemark] = useState('');
  const [error, setError] = useState<string | null>(null);
  const { job } = view;

  async function settle(decision: Verdict['decision']): Promise<void> {
    try {
      await decide(phone, {
        targetType: 'job',
        targetId: job.id,
        round: job.round,
        decision,
        remark: decision === 'returned' ? remark : '',
      });
      setReturning(false);
      goBack();
    } catch (failure) {
      setError(describeFailure(failure));
    }
  }
  function stopReturning(): void {
    setReturning(false);
    setError(null);
  }

  const footer = isWaitingForQc(job) && (
    <>
      <Button kind="danger" label={t('return')} style={{ flex: 1 }} onPress={() => setReturning(true)} />
      <Button label={t('approve')} style={{ flex: 1 }} onPress={() => settle('approved')} />
    </>
  );
  return (
    <Screen title={view.outlet.name} subtitle={t(`common:jobType.${job.jobType}`)} onBack={goBack} footer={footer}>
      {error && !returning ? <Banner tone="bad" message={error} /> : null}
      <Fact label={t('by')} value={job.assigneeName} end={<StatusStamp status={job.status} />} />
      {view.flags.length > 0 && (
        <Section title={t('flags')}>
          <Row>
            <FlagStamps flags={view.flags} />
          </Row>
        </Section>
      )}
      {view.form.steps.map((step) => (
        <Section key={step.id} title={formats.words(step.title)}>
          {step.fields.map((field) => (
            <ReviewedAnswer key={field.key} view={view} field={field} />
          ))}
        </Section>
      ))}
      {returning && (
        <Dialog
          title={t('returnTitle')}
          onClose={stopReturning}
          actions={
            <>
              <TextField
                multiline
                autoFocus
                label={t('remark')}
                value={remark}
                error={error}
                onChangeText={setRemark}
              />
              <Button label={t('send')} onPress={() => settle('returned')} />
              <Button kind="plain" label={t('common:cancel')} onPress={stopReturning} />
            </>
          }
        />
      )}
    </Screen>
  );
}

export function QcReviewScreen(): ReactElement {
  const { t } = useTranslation('qc');
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useLive((phone) => observeJobView(phone, id), [id]);
  if (view.state === 'ready' && view.value) return <Review view={view.value} />;
  return (
    <Screen title={t('review')} onBack={goBack}>
      <Loaded from={view}>{() => <Empty icon={ClipboardX} title={t('failures:not_in_review')} />}</Loaded>
    </Screen>
  );
}
