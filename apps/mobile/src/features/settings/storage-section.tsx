import { freeSpace, observeStorage } from '@field-service/client';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFailure } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { useLive, usePhone, usePhoneStatus } from '../../session';
import { Banner, Button, Fact, FieldError, Loaded, layout, Row, Section, Text } from '../../ui';
import { useHostNews } from '../shell/host-banners';
import { isOffline } from '../sync/connection-banner';
import { readStorage } from './read-storage';

export function StorageSection(): ReactElement {
  const { t } = useTranslation('settings');
  const phone = usePhone();
  const { megabytes } = useFormats();
  const { storageMayGo } = useHostNews();
  const cannotAsk = usePhoneStatus((status) => isOffline(status) || status.failure?.status === 401);
  const [problem, setProblem] = useState<string | null>(null);

  async function free(): Promise<void> {
    setProblem(null);
    try {
      await freeSpace(phone);
      if (!cannotAsk && (await readStorage(phone)).freeableBytes > 0) setProblem(t('freeUnconfirmed'));
    } catch (error) {
      setProblem(describeFailure(error));
    }
  }

  return (
    <Section title={t('storage')}>
      {storageMayGo && <Banner tone="waiting" message={t('storageMayGo')} />}
      <Loaded from={useLive(observeStorage)}>
        {({ usedBytes, freeableBytes, downloadedBytes }) => {
          const bytes = cannotAsk ? downloadedBytes : freeableBytes;
          return (
            <>
              <Fact label={t('used')} value={megabytes(usedBytes)} />
              <Row>
                <View style={layout.stack}>
                  <Text variant="small" color="quiet">
                    {t(cannotAsk ? 'freeHintOffline' : 'freeHint')}
                  </Text>
                  <Button
                    kind="secondary"
                    label={t('free', { size: megabytes(bytes) })}
                    disabled={bytes === 0}
                    onPress={free}
                  />
                  {problem ? <FieldError message={problem} /> : null}
                </View>
              </Row>
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
