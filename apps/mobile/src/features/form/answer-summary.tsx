import { type FieldDef, mediaIdsOf, optionLabel, readValue } from '@field-service/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, layout, Text, useColors } from '../capture/controls';
import { FixReading } from '../capture/gps-sheet';
import { Evidence } from './fields/evidence';
import { OutletName } from './fields/outlet-field';
import { useFormState, useWording } from './form-context';

const styles = StyleSheet.create({
  caption: { minHeight: 48, paddingStart: 16 },
  answer: { paddingHorizontal: 16, paddingVertical: 12, gap: 4, borderBottomWidth: 1 },
  files: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  picture: { width: '47%' },
});

function Answer({ field, value, label }: { field: FieldDef; value: unknown; label: string }): ReactNode {
  const { t, i18n } = useTranslation('form');
  const inInk = (text: string): ReactNode => (
    <Text kind="label" color="ink">
      {text}
    </Text>
  );
  const ids = mediaIdsOf(field, value);
  const fix = field.kind === 'gps' && readValue('gps', value);
  const signer = field.kind === 'signature' && readValue('signature', value)?.signerName;
  if (fix) return <FixReading fix={fix} pin={null} />;
  if (ids.length > 0)
    return (
      <>
        <View style={styles.files}>
          {ids.map((id) => (
            <View key={id} style={field.kind === 'voice' ? layout.fill : styles.picture}>
              <Evidence id={id} label={label} />
            </View>
          ))}
        </View>
        {signer ? inInk(t('signature.by', { name: signer })) : null}
      </>
    );
  if (value === true) return inInk(t('review.ticked'));
  const parts = [value]
    .flat()
    .filter((part) => typeof part === 'string' || typeof part === 'number')
    .map(String);
  if (!parts[0]) return <Text color="quiet">{t('review.unanswered')}</Text>;
  if (field.kind === 'outlet') return <OutletName id={parts[0]} />;
  if (field.options) return inInk(parts.map((option) => optionLabel(field, option, i18n.language)).join('\n'));
  return inInk(field.unit ? `${parts[0]} ${field.unit}` : parts[0]);
}

export function AnswerSummary({ onChange }: { onChange?: (stepIndex: number) => void }): ReactNode {
  const { t } = useTranslation('form');
  const { desk, rule } = useColors();
  const word = useWording();
  const steps = useFormState(({ form }) => form.steps);
  const answers = useFormState(({ form }) => form.answers);
  return steps.map((step) => (
    <View key={step.id}>
      <View style={[layout.row, styles.caption, { backgroundColor: desk }]}>
        <Text role="heading" aria-level={2} kind="label" style={layout.fill}>
          {word(step.title)}
        </Text>
        {onChange && (
          <Button
            kind="plain"
            iconOnly
            icon={Pencil}
            label={t('review.change', { step: word(step.title) })}
            onPress={() => onChange(step.index)}
          />
        )}
      </View>
      {step.fields.map((field) => (
        <View key={field.key} style={[styles.answer, { borderColor: rule }]}>
          <Text kind="small" color="quiet">
            {word(field.label)}
          </Text>
          <Answer field={field} value={answers[field.key]} label={word(field.label)} />
        </View>
      ))}
    </View>
  ));
}
