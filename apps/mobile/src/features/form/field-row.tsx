import { checkField, type FieldDef, type FieldKind } from '@field-service/domain';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-exclamation-point';
import { type ComponentType, memo, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useFormats } from '../../locales/formats';
import { Banner, FieldError, layout, Text, useColors } from '../../ui';
import { useFaultText } from './fault-text';
import { CheckboxField, ChoiceField, MultiChoiceField } from './fields/choice-fields';
import { NumberField } from './fields/number-field';
import { OutletField } from './fields/outlet-field';
import { BeforeAfterField, PhotoField } from './fields/photo-fields';
import { GpsField, SignatureField, VoiceField } from './fields/sheet-fields';
import { WordsField } from './fields/text-field';
import { type FieldProps, useFormState } from './form-context';

const CONTROLS: Record<FieldKind, ComponentType<FieldProps>> = {
  text: WordsField,
  number: NumberField,
  choice: ChoiceField,
  multi_choice: MultiChoiceField,
  checkbox: CheckboxField,
  photo: PhotoField,
  before_after: BeforeAfterField,
  signature: SignatureField,
  voice: VoiceField,
  gps: GpsField,
  outlet: OutletField,
};

const styles = StyleSheet.create({
  row: { padding: 16, paddingStart: 12, gap: 8, borderBottomWidth: 1, borderStartWidth: 4 },
});

type Props = {
  field: FieldDef;
  showsFault: boolean;
  /** Called with the row whenever it is a new function, to bring the row into view. */
  reveal?: (row: ViewInstance) => void;
};

export const FieldRow = memo(function FieldRow({ field, showsFault, reveal }: Props): ReactNode {
  const { t } = useTranslation('form');
  const colors = useColors();
  const word = useFormats().words;
  const faultText = useFaultText();
  const row = useRef<ViewInstance>(null);
  const fault = useFormState(({ form }) => (showsFault ? checkField(field, form.answers) : null));
  const note = useFormState(({ view }) => view?.fieldNotes[field.key]);
  useEffect(() => {
    if (row.current) reveal?.(row.current);
  }, [reveal]);
  const Control = CONTROLS[field.kind];
  const label = word(field.label);
  return (
    <View
      ref={row}
      testID={`field-${field.key}`}
      style={[
        styles.row,
        {
          backgroundColor: colors.sheet,
          borderBottomColor: colors.rule,
          borderStartColor: fault ? colors.tones.bad.text : note ? colors.tones.waiting.text : colors.sheet,
        },
      ]}
    >
      {field.kind !== 'checkbox' && (
        <View style={layout.row}>
          <Text variant="strong" style={layout.fill}>
            {label}
          </Text>
          {!field.required && (
            <Text variant="small" color="quiet">
              {t('optional')}
            </Text>
          )}
        </View>
      )}
      {field.hint && (
        <Text variant="small" color="quiet">
          {word(field.hint)}
        </Text>
      )}
      {note && <Banner tone="waiting" icon={MessageSquareWarning} title={t('returned.note')} message={note} />}
      {fault && <FieldError message={faultText(field, fault)} />}
      <Control field={field} label={label} />
    </View>
  );
});
