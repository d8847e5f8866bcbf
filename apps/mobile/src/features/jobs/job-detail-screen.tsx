import { type JobView, observeJobView, reopenJob } from '@field-service/client';
import { canReopen, checkForm, isEditable, pointOf, type Status } from '@field-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeFailure } from '../../locales/failures';
import { useLive, usePhone } from '../../session';
import {
  Banner,
  Button,
  Empty,
  Fact,
  goBack,
  Loaded,
  Row,
  Screen,
  Section,
  StatusStamp,
  StepBoxes,
  SyncBadge,
  space,
  Text,
} from '../../ui';
import { JobNotices } from './job-notices';
import { Schedule } from './job-row';
import { OutletPin } from './outlet-pin';

const ACTIONS: Record<Status, string> = {
  assigned: 'start',
  draft: 'continue',
  returned: 'mend',
  submitted: 'view',
  approved: 'view',
  cancelled: 'view',
};

function Summary({ view: { job, form, syncState } }: { view: JobView }): ReactElement {
  const { t } = useTranslation('jobs');
  const unfinished = new Set(checkForm(form).map((fault) => fault.stepIndex));
  const progress = {
    done: job.status === 'assigned' ? 0 : form.steps.length - unfinished.size,
    total: form.steps.length,
  };
  return (
    <Row>
      <View style={styles.line}>
        <StatusStamp status={job.status} />
        <SyncBadge state={syncState} />
      </View>
      <View style={styles.line}>
        <Text variant="heading" color="ink">
          {t(`common:jobType.${job.jobType}`)}
        </Text>
        <Schedule job={job} />
      </View>
      <View style={styles.line}>
        <Text variant="small" color="quiet">
          {t('detail.progress')}
        </Text>
        <Text variant="strong">{t('detail.steps', progress)}</Text>
      </View>
      <StepBoxes {...progress} />
    </Row>
  );
}

function JobDetail({ view }: { view: JobView }): ReactElement {
  const { t } = useTranslation('jobs');
  const phone = usePhone();
  const [error, setError] = useState<unknown>(null);
  const { job, outlet, equipment } = view;
  const openForm = (): void => router.navigate(`/jobs/${job.id}/form`);
  const footer = (
    <>
      {canReopen(job) && (
        <Button
          kind="secondary"
          label={t('detail.reopen')}
          style={styles.grow}
          onPress={() => reopenJob(phone, job.id).then(openForm, setError)}
        />
      )}
      <Button
        kind={isEditable(job) ? 'primary' : 'secondary'}
        label={t(`detail.${ACTIONS[job.status]}`)}
        style={styles.grow}
        onPress={openForm}
      />
    </>
  );
  return (
    <Screen title={outlet.name} onBack={goBack} footer={footer}>
      {error ? <Banner tone="bad" message={describeFailure(error)} /> : null}
      <Summary view={view} />
      <JobNotices view={view} />
      <Section title={t('detail.outlet')}>
        {outlet.addressText ? <Fact label={t('detail.address')} value={outlet.addressText} /> : null}
        <Fact label={t('detail.code')} value={outlet.code} code />
        <OutletPin pin={pointOf(outlet)} />
      </Section>
      <Section title={t('detail.equipment')}>
        {equipment?.serial ? <Fact label={t('detail.serial')} value={equipment.serial} code /> : null}
        {equipment?.model ? <Fact label={t('detail.model')} value={equipment.model} /> : null}
        {!equipment?.serial && !equipment?.model && (
          <Row>
            <Text color="quiet">{t('detail.noEquipment')}</Text>
          </Row>
        )}
      </Section>
    </Screen>
  );
}

export function JobDetailScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useLive((phone) => observeJobView(phone, id), [id]);
  if (view.state === 'ready' && view.value) return <JobDetail view={view.value} />;
  return (
    <Screen title={t('detail.title')} onBack={goBack}>
      <Loaded from={view}>
        {() => <Empty icon={ClipboardX} title={t('detail.gone')} message={t('detail.goneMessage')} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  grow: { flex: 1 },
});
