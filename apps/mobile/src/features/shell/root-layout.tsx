import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { i18n } from '../../locales/i18n';
import { useAppSession } from '../../session';
import { resumeSession } from '../../session/session';
import { Failed, Loading, useColors } from '../../ui';

function Routes(): ReactElement {
  const { starting, failure } = useAppSession();
  if (starting) return <Loading />;
  if (failure) return <Failed error={failure} onRetry={resumeSession} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function RootLayout(): ReactElement {
  useEffect(() => void resumeSession(), []);
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().desk }}>
        <StatusBar barStyle="light-content" />
        <Routes />
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}

/** A screen that fails to draw must not take the app, and the way to unsent work, with it. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <View style={{ flex: 1, backgroundColor: useColors().desk }}>
        <Failed error={error} onRetry={retry} />
      </View>
    </I18nextProvider>
  );
}
