import { hasLostFiles, reopenJob } from '@field-service/client';
import { canReopen } from '@field-service/domain';
import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, layout, Screen, Scroller } from '../../ui';
import { SaveFailure } from '../capture/save-failure';
import { AnswerSummary } from './answer-summary';
import { useForm, useFormState } from './form-context';

export type ClosedReason = 'submitted' | 'approved' | 'cancelled' | 'other';

/** A job that can only be read. */
export function ClosedForm({ reason, onLeave }: { reason: ClosedReason; onLeave(): void }): ReactNode {
  const { t } = useTranslation('form');
  const { phone, jobId } = useForm();
  const [error, setError] = useState<unknown>(null);
  const outletName = useFormState(({ view }) => view?.outlet.name);
  const reopens = useFormState(({ view }) => reason === 'submitted' && !!view && canReopen(view.job));
  const lost = useFormState(({ view }) => !!view && hasLostFiles(view));
  return (
    <Screen
      scroll={false}
      title={t('readOnly.title')}
      subtitle={outletName}
      onClose={onLeave}
      footer={
        reopens && (
          <Button
            kind={lost ? 'primary' : 'secondary'}
            label={t('jobs:detail.reopen')}
            onPress={() => reopenJob(phone, jobId).catch(setError)}
            style={layout.fill}
          />
        )
      }
    >
      <Scroller>
        <View>
          {reopens && lost ? (
            <Banner tone="bad" icon={CircleAlert} message={t('lost.job')} />
          ) : (
            <Banner tone="info" icon={Lock} message={t(`readOnly.${reason}`)} />
          )}
          {error !== null && <SaveFailure error={error} />}
        </View>
        <AnswerSummary />
      </Scroller>
    </Screen>
  );
}
