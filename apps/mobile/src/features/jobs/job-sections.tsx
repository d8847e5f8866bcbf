// The parts of Job Detail that QC Review shows too.

import type { JobView } from '@field-service/client';
import { jobConversationId } from '@field-service/domain';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales/formats';
import { Fact, LinkRow, Row, Section, Text } from '../../ui';

export function MessageRow({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <LinkRow
      icon={MessageSquare}
      title={t('detail.message')}
      onPress={() => router.navigate(`/messages/${jobConversationId(jobId)}`)}
    />
  );
}

export function EquipmentSection({ view: { equipment, pastVisits } }: { view: JobView }): ReactElement {
  const { t } = useTranslation('jobs');
  const formats = useFormats();
  return (
    <>
      <Section title={t('detail.equipment')}>
        {equipment?.serial ? <Fact label={t('detail.serial')} value={equipment.serial} code /> : null}
        {equipment?.model ? <Fact label={t('detail.model')} value={equipment.model} /> : null}
        {!equipment?.serial && !equipment?.model && (
          <Row>
            <Text color="quiet">{t('detail.noEquipment')}</Text>
          </Row>
        )}
      </Section>
      {pastVisits.length > 0 && (
        <Section title={t('detail.pastVisits')}>
          {pastVisits.map(({ jobId, at, jobType, result }) => (
            <Fact
              key={jobId}
              label={formats.dateTime(at)}
              value={[t(`common:jobType.${jobType}`), result && formats.words(result)].filter(Boolean).join(' · ')}
            />
          ))}
        </Section>
      )}
    </>
  );
}
