import { type JobView, observeDocuments, observeJobView, observeMaterialsList, reopenJob } from '@field-service/client';
import { canReopen, checkForm, isEditable, type JobType, pointOf, type Status } from '@field-service/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '../../locales/failures';
import { useLive, usePhone } from '../../session';
import {
  Banner,
  Button,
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
import { MessageRow, OutletRow, PastVisits, UnitRow } from './job-sections';
import { JobTypeLabel } from './job-type-label';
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
        <JobTypeLabel jobType={job.jobType} />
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

function OutletMap({ outlet }: { outlet: JobView['outlet'] }): ReactElement {
  const { t } = useTranslation('jobs');
  const pin = pointOf(outlet);
  return (
    <Section title={t('detail.outlet')}>
      <Row>
        {pin ? <PlaceMap pin={pin} fix={null} /> : <Text color="quiet">{t('qc:flag.no_pin')}</Text>}
        {outlet.accuracyM !== null && (
          <Text variant="small" color="quiet">
            {t('capture:gps.accuracy', { metres: Math.ceil(outlet.accuracyM) })}
          </Text>
        )}
      </Row>
    </Section>
  );
}

/** What is already listed for the job stands before the offer to add more, so that no part is claimed twice. */
function JobMaterials({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const sheets = useLive(observeMaterialsList);
  return (sheets.state === 'ready' ? sheets.value : [])
    .filter((sheet) => sheet.jobId === jobId)
    .map(({ id, status, lines }) => (
      <LinkRow
        key={id}
        icon={Package}
        title={`${t('tabs.materials')} · ${t(`status.${status}`)}`}
        detail={lines.map(({ name }) => name).join(', ')}
        onPress={() => router.navigate(`/materials/${id}`)}
      />
    ));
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
          style={layout.sideAction}
          onPress={() => reopenJob(phone, job.id).then(openForm, setError)}
        />
      )}
      <Button
        kind={isEditable(job) ? 'primary' : 'secondary'}
        label={t(`detail.${ACTIONS[job.status]}`)}
        style={layout.mainAction}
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
      <OutletRow outlet={outlet} />
      <UnitRow unit={view.equipment} />
      <MessageRow jobId={job.id} />
      <JobMaterials jobId={job.id} />
      <LinkRow
        icon={PackagePlus}
        title={t('materials:add')}
        onPress={() => void openMaterials(phone, outlet.id, job.id).catch(setError)}
      />
      <OutletMap outlet={outlet} />
      <PastVisits visits={view.pastVisits} />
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
