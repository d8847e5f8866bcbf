import { optionLabel } from '@field-service/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, themedStyles } from '../../../ui';
import { type FieldProps, useAnswer } from '../form-context';

const useStyles = themedStyles((colors) => ({
  options: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.rule },
}));

export function ChoiceField({ field, label }: FieldProps): ReactNode {
  const { i18n } = useTranslation();
  const [value, setValue] = useAnswer('choice', field);
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().options}>
      {field.options?.map((option) => (
        <ChoiceRow
          key={option}
          label={optionLabel(field, option, i18n.language)}
          chosen={option === value}
          onPress={() => setValue(option === value && !field.required ? null : option)}
        />
      ))}
    </View>
  );
}

export function MultiChoiceField({ field }: FieldProps): ReactNode {
  const { i18n } = useTranslation();
  const [value, setValue] = useAnswer('multi_choice', field);
  const options = field.options ?? [];
  const isChosen = (option: string): boolean => value?.includes(option) ?? false;
  return (
    <View style={useStyles().options}>
      {options.map((option) => (
        <ChoiceRow
          multiple
          key={option}
          label={optionLabel(field, option, i18n.language)}
          chosen={isChosen(option)}
          onPress={() => setValue(options.filter((other) => isChosen(other) !== (other === option)))}
        />
      ))}
    </View>
  );
}

export function CheckboxField({ field, label }: FieldProps): ReactNode {
  const [value, setValue] = useAnswer('checkbox', field);
  return (
    <View style={useStyles().options}>
      <ChoiceRow multiple label={label} chosen={value === true} onPress={() => setValue(!value)} />
    </View>
  );
}
