import { optionLabel } from '@field-service/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { layout, Text, useColors } from '../../capture/controls';
import { type FieldProps, useAnswer } from '../form-context';

const ICONS = { radio: [Circle, CircleCheck], checkbox: [Square, SquareCheck] } as const;
const styles = StyleSheet.create({ option: { minHeight: 56, padding: 12, gap: 12 } });

type OptionProps = { role: keyof typeof ICONS; label: string; chosen: boolean; onPress(): void };

function Option({ role, label, chosen, onPress }: OptionProps): ReactNode {
  const { ink, wash, sheet, rule, quiet } = useColors();
  const Icon = ICONS[role][chosen ? 1 : 0];
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={({ pressed }) => [
        layout.row,
        layout.box,
        styles.option,
        { borderColor: chosen ? ink : rule, backgroundColor: chosen || pressed ? wash : sheet },
      ]}
    >
      <Icon size={24} color={chosen ? ink : quiet} />
      <Text kind={chosen ? 'label' : 'body'} color={chosen ? 'ink' : 'text'} style={layout.fill}>
        {label}
      </Text>
    </Pressable>
  );
}

export function ChoiceField({ field, label }: FieldProps): ReactNode {
  const { i18n } = useTranslation();
  const [value, setValue] = useAnswer('choice', field);
  return (
    <View role="radiogroup" aria-label={label} style={layout.stack}>
      {field.options?.map((option) => (
        <Option
          key={option}
          role="radio"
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
  return options.map((option) => (
    <Option
      key={option}
      role="checkbox"
      label={optionLabel(field, option, i18n.language)}
      chosen={isChosen(option)}
      onPress={() => setValue(options.filter((other) => isChosen(other) !== (other === option)))}
    />
  ));
}

export function CheckboxField({ field, label }: FieldProps): ReactNode {
  const [value, setValue] = useAnswer('checkbox', field);
  return <Option role="checkbox" label={label} chosen={value === true} onPress={() => setValue(!value)} />;
}
