import { fetchReport } from '@field-service/client';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../locales/failures';
import { sharePdf } from '../../platform/sharing';
import { usePhone } from '../../session';
import { Button, FieldError, Row } from '../../ui';

export function ReportRow({ jobId }: { jobId: string }): ReactElement {
  const { t, i18n } = useTranslation('jobs');
  const phone = usePhone();
  const [error, setError] = useState<unknown>(null);

  async function share(): Promise<void> {
    setError(null);
    await sharePdf(`report-${jobId}.pdf`, await fetchReport(phone, jobId, i18n.language));
  }

  return (
    <Row>
      <Button kind="secondary" icon={FileDown} label={t('detail.report')} onPress={() => share().catch(setError)} />
      {error ? <FieldError message={describeFailure(error)} /> : null}
    </Row>
  );
}
