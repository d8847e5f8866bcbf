import { healthyBand, missedBand, readTypedNumber } from '@field-service/domain';
import Diff from 'lucide-react-native/icons/diff';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, layout, Text, TextField } from '../../../ui';
import { useBandText } from '../band-text';
import { type FieldProps, useAnswer, useFormState } from '../form-context';
import { NumberReadings, numberOrTyped } from './typed-numbers';

const withOtherSign = (typed: string): string =>
  /^[-−–]/.test(typed) ? typed.slice(1) : `-${typed.replace(/^\+/, '')}`;

export function NumberField({ field, label }: FieldProps): ReactNode {
  const { t } = useTranslation('form');
  const bandText = useBandText();
  const [value, setValue] = useAnswer('number', field);
  const [typed, setTyped] = useState('');
  const band = useFormState(({ form }) => healthyBand(field, form.answers));
  const isOutside = useFormState(({ form }) => missedBand(field, form.answers) !== undefined);
  // "4," and "4.50" stay as typed for as long as they mean the answer.
  const shown = numberOrTyped(typed) === value ? typed : String(value ?? '');
  const read = readTypedNumber(shown);
  function write(text: string): void {
    setTyped(text);
    setValue(numberOrTyped(text));
  }
  return (
    <View style={layout.stack}>
      <TextField
        hideLabel
        label={label}
        value={shown}
        onChangeText={write}
        maxLength={20}
        inputMode={field.integer ? 'numeric' : 'decimal'}
        autoComplete="off"
        end={
          <>
            {field.unit ? <Text variant="strong" color="quiet">{`${field.unit} `}</Text> : null}
            {(field.min ?? -1) < 0 && (
              <IconButton icon={Diff} label={t('number.sign')} onPress={() => write(withOtherSign(shown))} />
            )}
          </>
        }
      />
      {read.kind === 'ambiguous' && <NumberReadings readings={read.readings} onChoose={write} />}
      {band && (band.min ?? band.max) !== undefined && (
        // The same line changes its look, so that the form does not jump while 230 passes through 2 and 23.
        <Text variant="small" color={isOutside ? 'waiting' : 'quiet'}>
          {bandText(field, band, isOutside)}
        </Text>
      )}
    </View>
  );
}
