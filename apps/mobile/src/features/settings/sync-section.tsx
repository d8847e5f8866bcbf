import { Failure, observeUnsent, type UnsentItem } from '@field-service/client';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure, describeRefusal } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { useLive, usePhone, usePhoneStatus, useUser } from '../../session';
import { Banner, Button, Fact, Loaded, layout, ProgressBar, Row, Section, SyncBadge, Text } from '../../ui';

const ROUTES: Record<UnsentItem['kind'], string> = { job: 'jobs', material: 'materials', conversation: 'messages' };
/** A long backlog is summed up, since each row only says the same. */
const MOST_LISTED = 100;

function UnsentRow({ item }: { item: UnsentItem }): ReactElement {
  const { t } = useTranslation();
  const reviews = useUser().role === 'supervisor' && item.kind !== 'conversation';
  const why = item.refusal
    ? describeRefusal({ reason: item.refusal })
    : item.problem && describeFailure(new Failure(item.problem, t('failed')));
  return (
    <Row
      onPress={() => router.navigate(reviews ? `/qc/${item.id}?type=${item.kind}` : `/${ROUTES[item.kind]}/${item.id}`)}
    >
      <Text variant="strong">{item.title}</Text>
      <View style={layout.spread}>
        <Text variant="small" color="quiet">
          {t(item.jobType ? `jobType.${item.jobType}` : `tabs.${ROUTES[item.kind]}`)}
        </Text>
        <SyncBadge state={item.syncState} />
      </View>
      {why ? (
        <Text variant="small" color="bad">
          {why}
        </Text>
      ) : null}
    </Row>
  );
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { sync } = usePhone();
  const formats = useFormats();
  const lastSyncAt = usePhoneStatus((status) => status.lastSyncAt);
  const failure = usePhoneStatus((status) => status.failure);
  const upload = usePhoneStatus((status) => status.upload);
  return (
    <Section title={t('sync')}>
      {/* Being offline or signed out already has its banner. */}
      {failure && failure.code !== 'unreachable' && failure.status !== 401 && (
        <Banner tone="waiting" message={describeFailure(failure)} />
      )}
      <Fact label={t('lastSync')} value={lastSyncAt ? formats.dateTime(lastSyncAt) : t('never')} />
      <Loaded from={useLive(observeUnsent)}>
        {(items) => (
          <>
            <Row>
              <View style={layout.stack}>
                <Text>
                  {items.length === 0
                    ? t(failure?.status === 401 ? 'unchecked' : 'allSent')
                    : t('waiting', { count: items.length })}
                </Text>
                {upload && <ProgressBar label={t('sync')} fraction={upload.sentBytes / upload.sizeBytes} />}
                <Button kind="secondary" icon={RefreshCw} label={t('common:retry')} onPress={sync.retry} />
              </View>
            </Row>
            {items.slice(0, MOST_LISTED).map((item) => (
              <UnsentRow key={item.id} item={item} />
            ))}
          </>
        )}
      </Loaded>
    </Section>
  );
}
