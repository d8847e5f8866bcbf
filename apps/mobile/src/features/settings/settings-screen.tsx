import { getUnsentCount } from '@field-service/client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { usePhone, usePhoneStatus, useUser } from '../../session';
import { signOut } from '../../session/session';
import { Banner, Button, Dialog, Fact, Row, Screen } from '../../ui';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const phone = usePhone();
  const formats = useFormats();
  const lastSyncAt = usePhoneStatus((status) => status.lastSyncAt);
  const failure = usePhoneStatus((status) => status.failure);
  const [unsent, setUnsent] = useState(0);
  async function askOrSignOut(): Promise<void> {
    const count = await getUnsentCount(phone);
    if (count > 0) setUnsent(count);
    else await signOut();
  }
  return (
    <Screen title={t('common:tabs.settings')}>
      {failure && <Banner tone="waiting" message={describeFailure(failure)} />}
      <Fact label={t('account')} value={useUser().email} />
      <Fact
        label={t('lastSync')}
        value={lastSyncAt ? formats.dateTime(lastSyncAt) : t('never')}
        end={<Button kind="secondary" label={t('common:retry')} onPress={phone.sync.retry} />}
      />
      <Row>
        <Button kind="danger" label={t('signOut')} onPress={askOrSignOut} />
      </Row>
      {unsent > 0 && (
        <Dialog
          title={t('unsentTitle')}
          message={t('unsent', { count: unsent })}
          onClose={() => setUnsent(0)}
          actions={
            <>
              <Button label={t('common:cancel')} onPress={() => setUnsent(0)} />
              <Button kind="danger" label={t('signOut')} onPress={signOut} />
            </>
          }
        />
      )}
    </Screen>
  );
}
