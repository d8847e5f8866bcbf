import { LIMITS } from '@field-service/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, TextField, type } from '../../../ui';
import { ScanSheet } from '../../capture/scan-sheet';
import { type FieldProps, useAnswer } from '../form-context';

const styles = StyleSheet.create({ serial: { fontFamily: type.code.fontFamily } });

export function WordsField({ field, label }: FieldProps): ReactNode {
  const { t } = useTranslation('form');
  const [value, setValue] = useAnswer('text', field);
  const [scanning, setScanning] = useState(false);
  const isSerial = field.input === 'scan';
  const multiline = field.input === 'multiline';
  const write = (typed: string): void => setValue(typed.replaceAll('\0', '').slice(0, LIMITS.textLength) || null);
  return (
    <View>
      <TextField
        hideLabel
        label={label}
        value={value ?? ''}
        onChangeText={write}
        maxLength={LIMITS.textLength}
        multiline={multiline}
        inputMode={field.input === 'digits' ? 'numeric' : 'text'}
        autoCapitalize={isSerial ? 'characters' : 'sentences'}
        autoCorrect={multiline}
        autoComplete="off"
        style={isSerial && styles.serial}
        end={
          isSerial && <Button kind="plain" icon={ScanLine} label={t('text.scan')} onPress={() => setScanning(true)} />
        }
      />
      {scanning && <ScanSheet onScan={write} onClose={() => setScanning(false)} />}
    </View>
  );
}
