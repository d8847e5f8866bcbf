import { type MaterialSuggestion, suggestMaterials } from '@field-service/client';
import { faultsOfLine, type LineFault, type MaterialLine, materialKey, readTypedNumber } from '@field-service/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, layout, Row, Section, size, space, TextField, themedStyles } from '../../ui';
import { NumberReadings, numberOrTyped } from '../form/fields/typed-numbers';

/** Offered before anyone has used a unit, so that the common ones start with one spelling. */
const COMMON_UNITS = ['pcs', 'm', 'kg', 'g', 'L'];

/** A line as it is typed. `key` tells it from its neighbours while lines come and go. */
export type TypedLine = { key: number; name: string; qty: string; unit: string };

export const toMaterialLine = ({ name, qty, unit }: TypedLine): MaterialLine => ({
  name,
  unit,
  qty: numberOrTyped(qty) ?? '',
});

type Props = {
  line: TypedLine;
  number: number;
  known: MaterialSuggestion[];
  showsFaults: boolean;
  onChange(line: TypedLine): void;
  onRemove(): void;
};

export function LineEditor({ line, number, known, showsFaults, onChange, onRemove }: Props): ReactElement {
  const { t } = useTranslation('materials');
  const styles = useStyles();
  const faults = showsFaults ? faultsOfLine(toMaterialLine(line)) : [];
  const errorOf = (part: LineFault): string | null => (faults.includes(part) ? t(`fault.${part}`) : null);
  const quantity = readTypedNumber(line.qty);
  const names = line.unit === '' ? suggestMaterials(known, line.name) : [];
  const units =
    line.unit === '' && line.name !== '' && names.length === 0
      ? [...new Set([...known.map(({ unit }) => unit), ...COMMON_UNITS])].slice(0, 8)
      : [];
  return (
    <View testID={`line-${number}`}>
      <Section
        title={t('line', { number })}
        end={<IconButton removes label={t('removeLine', { number })} icon={Trash} onPress={onRemove} />}
      >
        <Row>
          <TextField
            label={t('name')}
            value={line.name}
            error={errorOf('name')}
            maxLength={200}
            onChangeText={(name) => onChange({ ...line, name })}
          />
          <View style={styles.offers}>
            {names.map((name) => (
              <Button
                key={materialKey(name)}
                kind="plain"
                label={`${name.name} (${name.unit})`}
                style={styles.offer}
                onPress={() => onChange({ ...line, ...name })}
              />
            ))}
          </View>
          <View style={styles.pair}>
            <View style={layout.fill}>
              <TextField
                label={t('qty')}
                value={line.qty}
                error={errorOf('qty')}
                maxLength={20}
                inputMode="decimal"
                onChangeText={(qty) => onChange({ ...line, qty })}
              />
            </View>
            <View style={layout.fill}>
              <TextField
                label={t('unit')}
                value={line.unit}
                error={errorOf('unit')}
                maxLength={30}
                autoCapitalize="none"
                onChangeText={(unit) => onChange({ ...line, unit })}
              />
            </View>
          </View>
          <View style={styles.offers}>
            {units.map((unit) => (
              <Button
                key={unit}
                kind="plain"
                label={unit}
                style={styles.offer}
                onPress={() => onChange({ ...line, unit })}
              />
            ))}
          </View>
          {quantity.kind === 'ambiguous' && (
            <NumberReadings readings={quantity.readings} onChoose={(qty) => onChange({ ...line, qty })} />
          )}
        </Row>
      </Section>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: 'row', gap: space.m },
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingVertical: space.xs },
  offer: { minWidth: size.touch, maxWidth: '100%', borderWidth: 1, borderColor: colors.outline },
}));
