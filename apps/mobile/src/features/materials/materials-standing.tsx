import { isLost } from '@field-service/client';
import { isEditable } from '@field-service/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProblem, describeRefusal } from '../../locales/failures';
import { usePhone } from '../../session';
import { Banner, Button, Row, WorkStamps } from '../../ui';
import type { MaterialsWithPhoto } from './materials-summary';

export function MaterialsStanding({ sheet }: { sheet: MaterialsWithPhoto }): ReactElement {
  const { t } = useTranslation('jobs');
  const { sync } = usePhone();
  const retry = <Button kind="plain" label={t('common:retry')} onPress={sync.retry} />;
  const lost = isLost(sheet.photo ?? undefined);
  return (
    <>
      <Row>
        <WorkStamps status={sheet.status} syncState={sheet.syncState} />
      </Row>
      {sheet.qcRemark && isEditable(sheet) ? (
        <Banner tone="bad" icon={Undo2} title={t('form:returned.title')} message={sheet.qcRemark} />
      ) : null}
      {sheet.problem ? <Banner tone="bad" title={t('detail.notSubmitted')} message={describeProblem()} /> : null}
      {sheet.syncState === 'failed' && (
        <Banner
          tone="bad"
          message={
            sheet.refusal
              ? describeRefusal({ reason: sheet.refusal })
              : t(lost ? 'failures:file_missing' : 'detail.uploadFailed')
          }
          action={retry}
        />
      )}
    </>
  );
}
