import { LIMITS } from '@field-service/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Input, layout, MONO } from '../../capture/controls';
import { ScanSheet } from '../../capture/scan-sheet';
import { type FieldProps, useAnswer } from '../form-context';

const styles = StyleSheet.create({
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  serial: { fontFamily: MONO },
});

export function TextField({ field, label }: FieldProps): ReactNode {
  const { t } = useTranslation('form');
  const [value, setValue] = useAnswer('text', field);
  const [scanning, setScanning] = useState(false);
  const isSerial = field.input === 'scan';
  const multiline = field.input === 'multiline';
  const write = (typed: string): void => setValue(typed.replaceAll('\0', '').slice(0, LIMITS.textLength) || null);
  return (
    <View style={layout.row}>
      <Input
        aria-label={label}
        value={value ?? ''}
        onChangeText={write}
        maxLength={LIMITS.textLength}
        multiline={multiline}
        inputMode={field.input === 'digits' ? 'numeric' : 'text'}
        autoCapitalize={isSerial ? 'characters' : 'sentences'}
        autoCorrect={multiline}
        autoComplete="off"
        style={[layout.fill, multiline && styles.multiline, isSerial && styles.serial]}
      />
      {isSerial && <Button icon={ScanLine} label={t('text.scan')} onPress={() => setScanning(true)} />}
      {scanning && <ScanSheet onScan={write} onClose={() => setScanning(false)} />}
    </View>
  );
}
