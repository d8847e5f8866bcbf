import { readTypedNumber } from '@field-service/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, layout } from '../../../ui';

/** What typing stands for: a number once it is one, and until then the text itself. */
export function numberOrTyped(typed: string): number | string | null {
  const read = readTypedNumber(typed);
  return read.kind === 'number' ? read.value : read.kind === 'empty' ? null : typed;
}

export function NumberReadings({
  readings,
  onChoose,
}: {
  readings: number[];
  onChoose(typed: string): void;
}): ReactNode {
  const { t } = useTranslation('form');
  return (
    <Banner tone="info" message={t('number.which')}>
      <View style={layout.row}>
        {readings.map(String).map((reading) => (
          <Button
            kind="secondary"
            key={reading}
            label={reading}
            onPress={() => onChoose(reading)}
            style={layout.fill}
          />
        ))}
      </View>
    </Banner>
  );
}
