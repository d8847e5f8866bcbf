import { healthyBand, missedBand, readTypedNumber } from '@field-service/domain';
import Diff from 'lucide-react-native/icons/diff';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Input, layout, Notice, Text } from '../../capture/controls';
import { type FieldProps, useAnswer, useFormState } from '../form-context';

function answerOf(typed: string): number | string | null {
  const read = readTypedNumber(typed);
  return read.kind === 'number' ? read.value : read.kind === 'empty' ? null : typed;
}

const withOtherSign = (typed: string): string =>
  /^[-−–]/.test(typed) ? typed.slice(1) : `-${typed.replace(/^\+/, '')}`;

export function NumberField({ field, label }: FieldProps): ReactNode {
  const { t } = useTranslation('form');
  const [value, setValue] = useAnswer('number', field);
  const [typed, setTyped] = useState('');
  const band = useFormState(({ form }) => healthyBand(field, form.answers));
  const isOutside = useFormState(({ form }) => missedBand(field, form.answers) !== undefined);
  // "4," and "4.50" stay as typed for as long as they mean the answer.
  const shown = answerOf(typed) === value ? typed : String(value ?? '');
  const read = readTypedNumber(shown);
  function write(text: string): void {
    setTyped(text);
    setValue(answerOf(text));
  }
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        {(field.min ?? -1) < 0 && (
          <Button iconOnly icon={Diff} label={t('number.sign')} onPress={() => write(withOtherSign(shown))} />
        )}
        <Input
          aria-label={label}
          value={shown}
          onChangeText={write}
          maxLength={20}
          inputMode={field.integer ? 'numeric' : 'decimal'}
          autoComplete="off"
          style={layout.fill}
        />
        {field.unit ? (
          <Text kind="label" color="quiet">
            {field.unit}
          </Text>
        ) : null}
      </View>
      {read.kind === 'ambiguous' && (
        <Notice text={t('number.which')}>
          <View style={layout.row}>
            {read.readings.map((reading) => (
              <Button
                key={reading}
                label={String(reading)}
                onPress={() => write(String(reading))}
                style={layout.fill}
              />
            ))}
          </View>
        </Notice>
      )}
      {band && (band.min ?? band.max) !== undefined && (
        // The same line changes its look, so that the form does not jump while 230 passes through 2 and 23.
        <Text kind="small" color={isOutside ? 'warning' : 'quiet'}>
          {t(band.min === undefined ? 'number.atMost' : band.max === undefined ? 'number.atLeast' : 'number.between', {
            min: band.min,
            max: band.max,
            unit: field.unit ?? '',
            context: isOutside ? 'outside' : undefined,
          })}
        </Text>
      )}
    </View>
  );
}
