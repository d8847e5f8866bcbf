import { Failure, type JobView } from '@field-service/client';
import { listedMediaIds } from '@field-service/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, describeProblem, describeRefusal } from '../../locales/failures';
import { usePhone, usePhoneStatus } from '../../session';
import { Banner, Button, ProgressBar, Row, Text } from '../../ui';

function UploadProgress({ view }: { view: JobView }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const upload = usePhoneStatus((status) => status.upload);
  const files = listedMediaIds(view.form.fields, view.form.answers).flatMap((id) => view.media.get(id) ?? []);
  const waiting = files.filter((file) => file.uploadState === 'pending' || file.uploadState === 'failed');
  if (view.job.status !== 'submitted' || waiting.length === 0) return null;
  const bytesOf = (some: typeof files): number => some.reduce((sum, file) => sum + file.sizeBytes, 0);
  const underWay = upload && waiting.some((file) => file.id === upload.id) ? upload.sentBytes : 0;
  const label = t('detail.uploading', { done: files.length - waiting.length, total: files.length });
  return (
    <Row>
      <Text variant="small" color="quiet">
        {label}
      </Text>
      <ProgressBar label={label} fraction={1 - (bytesOf(waiting) - underWay) / bytesOf(files)} />
    </Row>
  );
}

/** Whatever stands between this job and its approval, each with the way forward. */
export function JobNotices({ view }: { view: JobView }): ReactElement {
  const { t } = useTranslation('jobs');
  const { sync } = usePhone();
  const { job, refusal } = view;
  const failedFile =
    view.syncState === 'failed' ? [...view.media.values()].find((file) => file.uploadState === 'failed') : undefined;
  const retry = <Button kind="plain" label={t('common:retry')} onPress={sync.retry} />;
  const toMend = job.status === 'returned' || job.status === 'draft';
  return (
    <>
      {job.status === 'cancelled' && (
        <Banner
          tone="neutral"
          message={t(Object.keys(view.answers).length > 0 ? 'detail.cancelledWithWork' : 'detail.cancelled')}
        />
      )}
      {job.qcRemark && toMend ? (
        <Banner tone="bad" icon={Undo2} title={t('form:returned.title')} message={job.qcRemark} />
      ) : null}
      {job.qcRemark && !toMend ? <Banner tone="neutral" title={t('detail.remark')} message={job.qcRemark} /> : null}
      {job.problem && job.status === 'draft' ? (
        <Banner tone="bad" title={t('detail.notSubmitted')} message={describeProblem(view)} />
      ) : null}
      {refusal && <Banner tone="bad" title={t('detail.refused')} message={describeRefusal(refusal)} action={retry} />}
      {failedFile && (
        <Banner
          tone="bad"
          title={t('detail.uploadFailed')}
          message={describeFailure(new Failure(failedFile.uploadProblem ?? '', t('common:failed')))}
          action={retry}
        />
      )}
      <UploadProgress view={view} />
    </>
  );
}
