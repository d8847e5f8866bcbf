import type { JobView } from '@field-service/client';
import { observeDocuments, observeJobView, reopenJob } from '@field-service/client';
import type { JobType, Outlet, Status } from '@field-service/domain';
import { canReopen, checkForm, isEditable, pointOf } from '@field-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { describeFailure } from '../../locales/failures';
import { useLive, usePhone } from '../../session';
import {
  Banner,
  Button,
  Fact,
  goBack,
  LinkRow,
  layout,
  RecordScreen,
  Row,
  Screen,
  Section,
  StepBoxes,
  Text,
  WorkStamps,
} from '../../ui';
import { DocumentRow } from '../documents/document-list-screen';
import { PlaceMap } from '../maps/place-map';
import { openMaterials } from '../materials/open-materials';
import { JobNotices } from './job-notices';
import { Schedule } from './job-row';
import { EquipmentSection, MessageRow } from './job-sections';
import { ReportRow } from './report-row';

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
      <WorkStamps status={job.status} syncState={syncState} />
      <View style={layout.spread}>
        <Text variant="heading" color="ink">
          {t(`common:jobType.${job.jobType}`)}
        </Text>
        <Schedule status={job.status} scheduledDate={job.scheduledDate} />
      </View>
      <View style={layout.spread}>
        <Text variant="small" color="quiet">
          {t('detail.progress')}
        </Text>
        <Text variant="strong">{t('detail.steps', progress)}</Text>
      </View>
      <StepBoxes {...progress} />
    </Row>
  );
}

function OutletSection({ outlet }: { outlet: Outlet }): ReactElement {
  const { t } = useTranslation('jobs');
  const pin = pointOf(outlet);
  const destination = pin ? `${pin.lat},${pin.lng}` : outlet.addressText;
  return (
    <Section title={t('detail.outlet')}>
      {outlet.addressText ? <Fact label={t('detail.address')} value={outlet.addressText} /> : null}
      {outlet.code ? <Fact label={t('detail.code')} value={outlet.code} code /> : null}
      <Row>{pin ? <PlaceMap pin={pin} fix={null} /> : <Text color="quiet">{t('qc:flag.no_pin')}</Text>}</Row>
      {destination ? (
        <LinkRow
          icon={Navigation}
          title={t('detail.directions')}
          onPress={() =>
            void Linking.openURL(
              `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`,
            )
          }
        />
      ) : null}
    </Section>
  );
}

function LinkedDocuments({ jobType }: { jobType: JobType }): ReactNode {
  const { t } = useTranslation();
  const documents = useLive(observeDocuments);
  const linked =
    documents.state === 'ready' ? documents.value.filter(({ jobTypes }) => jobTypes.includes(jobType)) : [];
  return (
    linked.length > 0 && (
      <Section title={t('tabs.documents')}>
        {linked.map((item) => (
          <DocumentRow key={item.id} item={item} />
        ))}
      </Section>
    )
  );
}

function JobDetail({ view }: { view: JobView }): ReactElement {
  const { t } = useTranslation('jobs');
  const phone = usePhone();
  const [error, setError] = useState<unknown>(null);
  const { job, outlet } = view;
  const openForm = (): void => router.navigate(`/jobs/${job.id}/form`);
  const footer = (
    <>
      {canReopen(job) && (
        <Button
          kind="secondary"
          label={t('detail.reopen')}
          style={layout.fill}
          onPress={() => reopenJob(phone, job.id).then(openForm, setError)}
        />
      )}
      <Button
        kind={isEditable(job) ? 'primary' : 'secondary'}
        label={t(`detail.${ACTIONS[job.status]}`)}
        style={layout.fill}
        onPress={openForm}
      />
    </>
  );
  return (
    <Screen title={outlet.name} onBack={goBack} footer={footer}>
      {error ? <Banner tone="bad" message={describeFailure(error)} /> : null}
      <Summary view={view} />
      <JobNotices view={view} />
      {job.status === 'approved' && <ReportRow jobId={job.id} />}
      <MessageRow jobId={job.id} />
      <LinkRow
        icon={Package}
        title={t('materials:add')}
        onPress={() => void openMaterials(phone, outlet.id, job.id).catch(setError)}
      />
      <OutletSection outlet={outlet} />
      <EquipmentSection view={view} />
      <LinkedDocuments jobType={job.jobType} />
    </Screen>
  );
}

export function JobDetailScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen
      title={t('detail.title')}
      from={useLive((phone) => observeJobView(phone, id), [id])}
      gone={t('detail.gone')}
      goneMessage={t('detail.goneMessage')}
    >
      {(view) => <JobDetail view={view} />}
    </RecordScreen>
  );
}
