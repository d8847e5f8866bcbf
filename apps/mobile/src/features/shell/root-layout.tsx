import { asFailure } from '@field-service/client';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../../locales/i18n';
import { useAppSession } from '../../session';
import { leaveUnopenedAccount, resumeSession } from '../../session/session';
import { Button, ColorsContext, Failed, Loading, useSystemColors } from '../../ui';
import { SwitchQuestion } from './switch-question';

/** One user's work that will not open must not shut everyone else out of a shared phone. */
function NotOpened({ failure }: { failure: unknown }): ReactElement {
  const { t } = useTranslation('settings');
  const isTheAccounts = !['open_elsewhere', 'needs_https'].includes(asFailure(failure).code);
  return (
    <Failed error={failure} onRetry={resumeSession}>
      {isTheAccounts && <Button kind="plain" label={t('signOut')} onPress={leaveUnopenedAccount} />}
    </Failed>
  );
}

function Routes(): ReactElement {
  const { starting, failure } = useAppSession();
  if (starting) return <Loading />;
  if (failure) return <NotOpened failure={failure} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

function Frame({ children }: { children: ReactNode }): ReactElement {
  const colors = useSystemColors();
  return (
    <I18nextProvider i18n={i18n}>
      <ColorsContext value={colors}>
        {/* On the web the router's own provider measures nothing, and reports no insets. */}
        <SafeAreaProvider style={{ backgroundColor: colors.desk }}>
          <StatusBar barStyle="light-content" />
          {children}
        </SafeAreaProvider>
      </ColorsContext>
    </I18nextProvider>
  );
}

export function RootLayout(): ReactElement {
  useEffect(() => void resumeSession(), []);
  return (
    <Frame>
      <Routes />
      <SwitchQuestion />
    </Frame>
  );
}

/** A screen that fails to draw must not take the app, and the way to unsent work, with it. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Frame>
      <Failed error={error} onRetry={retry} />
    </Frame>
  );
}
