import { freeSpace, getUnsentCount, observeStorage } from '@field-service/client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { useLive, usePhone, useUser } from '../../session';
import { signOut } from '../../session/session';
import { Button, Confirm, Fact, FieldError, Loaded, layout, Row, Screen, Section, Text } from '../../ui';
import { LanguageRow } from './language-picker';
import { SyncSection } from './sync-section';

function StorageSection(): ReactElement {
  const { t } = useTranslation('settings');
  const phone = usePhone();
  const { megabytes } = useFormats();
  const [error, setError] = useState<unknown>(null);
  return (
    <Section title={t('storage')}>
      <Loaded from={useLive(observeStorage)}>
        {({ usedBytes, freeableBytes }) => (
          <>
            <Fact label={t('used')} value={megabytes(usedBytes)} />
            <Row>
              <View style={layout.stack}>
                <Text variant="small" color="quiet">
                  {t('freeHint')}
                </Text>
                <Button
                  kind="secondary"
                  label={t('free', { size: megabytes(freeableBytes) })}
                  disabled={freeableBytes === 0}
                  onPress={() => freeSpace(phone).catch(setError)}
                />
                {error ? <FieldError message={describeFailure(error)} /> : null}
              </View>
            </Row>
          </>
        )}
      </Loaded>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const phone = usePhone();
  const user = useUser();
  const [unsent, setUnsent] = useState(0);

  async function askOrSignOut(): Promise<void> {
    const count = await getUnsentCount(phone);
    if (count > 0) setUnsent(count);
    else await signOut();
  }

  return (
    <Screen title={t('common:tabs.settings')}>
      <LanguageRow />
      <SyncSection />
      <StorageSection />
      <Section title={t('account')}>
        <Fact label={user.name} value={user.email} />
        <Row>
          <Button kind="danger" label={t('signOut')} onPress={askOrSignOut} />
        </Row>
      </Section>
      {unsent > 0 && (
        <Confirm
          title={t('unsentTitle')}
          message={t('unsent', { count: unsent })}
          yes={t('signOut')}
          no={t('common:cancel')}
          onYes={signOut}
          onNo={() => setUnsent(0)}
        />
      )}
    </Screen>
  );
}
