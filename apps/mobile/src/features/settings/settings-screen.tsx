import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session';
import { Fact, Screen, Section } from '../../ui';
import { LanguageRow } from './language-picker';
import { SignOutRow } from './sign-out-row';
import { StorageSection } from './storage-section';
import { SyncSection } from './sync-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const user = useUser();
  return (
    <Screen title={t('common:tabs.settings')}>
      <LanguageRow />
      <SyncSection />
      <StorageSection />
      <Section title={t('account')}>
        <Fact label={user.name} value={user.email} />
        <SignOutRow />
      </Section>
    </Screen>
  );
}
