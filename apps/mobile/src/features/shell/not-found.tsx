import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, goBack, Screen } from '../../ui';

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')} onBack={goBack}>
      <Empty
        icon={Compass}
        title={t('notFound.title')}
        action={<Button label={t('notFound.home')} onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}
