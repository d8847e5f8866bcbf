// The parts of Job Detail that QC Review shows too.

import { observeUnreadCount } from '@field-service/client';
import { type Equipment, jobConversationId, type Outlet, type PastVisit, pointOf } from '@field-service/domain';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { useLive } from '../../session';
import { Fact, Icon, LinkRow, Row, Section, Text, UnreadCount } from '../../ui';

/** Where the outlet is. A tap asks the phone's maps for the way. */
export function OutletRow({ outlet }: { outlet: Outlet }): ReactElement {
  const { t } = useTranslation('jobs');
  const pin = pointOf(outlet);
  const destination = encodeURIComponent(pin ? `${pin.lat},${pin.lng}` : outlet.addressText);
  const directions = destination !== '' && {
    onPress: () => void Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${destination}`),
    end: (
      <View style={styles.directions}>
        <Icon glyph={Navigation} color="ink" />
        <Text variant="caption" color="ink" maxFontSizeMultiplier={1.2}>
          {t('detail.directions')}
        </Text>
      </View>
    ),
  };
  return (
    <Row icon={Store} {...directions}>
      <View>
        <Text>{outlet.addressText || outlet.name}</Text>
        {outlet.code ? (
          <Text variant="code" color="quiet">
            {outlet.code}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

export function UnitRow({ unit }: { unit: Equipment | null }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <Row icon={Refrigerator}>
      <View>
        {unit?.model ? <Text>{unit.model}</Text> : null}
        {unit?.serial ? (
          <Text variant="small" color="quiet">
            {`${t('detail.serial')} `}
            <Text variant="code">{unit.serial}</Text>
          </Text>
        ) : null}
        {!unit?.serial && !unit?.model && <Text color="quiet">{t('detail.noEquipment')}</Text>}
      </View>
    </Row>
  );
}

export function MessageRow({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const id = jobConversationId(jobId);
  const unread = useLive((phone) => observeUnreadCount(phone, id), [id]);
  return (
    <LinkRow
      icon={MessageSquare}
      title={t('detail.message')}
      end={unread.state === 'ready' && unread.value > 0 ? <UnreadCount count={unread.value} /> : undefined}
      onPress={() => router.navigate(`/messages/${id}`)}
    />
  );
}

export function PastVisits({ visits }: { visits: PastVisit[] }): ReactNode {
  const { t } = useTranslation('jobs');
  const formats = useFormats();
  return (
    visits.length > 0 && (
      <Section title={t('detail.pastVisits')}>
        {visits.map(({ jobId, at, jobType, result }) => (
          <Fact
            key={jobId}
            label={formats.dateTime(at)}
            value={[t(`common:jobType.${jobType}`), result && formats.words(result)].filter(Boolean).join(' · ')}
          />
        ))}
      </Section>
    )
  );
}

const styles = StyleSheet.create({ directions: { alignItems: 'center' } });
