import { observeMaterials, reopenMaterials } from '@field-service/client';
import { canReopen, isEditable } from '@field-service/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive, usePhone } from '../../session';
import { Button, goBack, layout, RecordScreen, Screen } from '../../ui';
import { SaveFailure } from '../capture/save-failure';
import { MaterialsEditor } from './materials-editor';
import { MaterialsStanding } from './materials-standing';
import { MaterialsSummary } from './materials-summary';

export function MaterialsScreen(): ReactElement {
  const { t } = useTranslation('materials');
  const phone = usePhone();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [error, setError] = useState<unknown>(null);
  return (
    <RecordScreen
      title={t('common:tabs.materials')}
      from={useLive((device) => observeMaterials(device, id), [id])}
      gone={t('gone')}
    >
      {(sheet) => {
        const heading = {
          title: sheet.outletName,
          subtitle: [t('common:tabs.materials'), sheet.jobType && t(`common:jobType.${sheet.jobType}`)]
            .filter(Boolean)
            .join(' · '),
        };
        if (isEditable(sheet)) return <MaterialsEditor sheet={sheet} heading={heading} />;
        const reopen = (
          <Button
            kind="secondary"
            label={t('jobs:detail.reopen')}
            style={layout.fill}
            onPress={() => reopenMaterials(phone, id).catch(setError)}
          />
        );
        return (
          <Screen {...heading} onBack={goBack} footer={canReopen(sheet) && reopen}>
            {error ? <SaveFailure error={error} /> : null}
            <MaterialsStanding sheet={sheet} />
            <MaterialsSummary sheet={sheet} />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}
