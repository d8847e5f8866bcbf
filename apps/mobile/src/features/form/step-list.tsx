import { furthestStep } from '@field-service/client';
import { checkField, type Wording } from '@field-service/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LinkRow, Sheet, Text, useColors } from '../capture/controls';
import { useFormState, useWording } from './form-context';

export type StepSummary = { index: number; title: Wording; state: 'done' | 'open' | 'ahead' };

export function useSteps(): StepSummary[] {
  return useFormState(({ form }) => {
    const furthest = furthestStep(form);
    return form.steps.map(({ index, title, fields }): StepSummary => {
      if (index > furthest) return { index, title, state: 'ahead' };
      return { index, title, state: fields.some((field) => checkField(field, form.answers)) ? 'open' : 'done' };
    });
  });
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 16, paddingVertical: 8 },
  count: { marginEnd: 8 },
  box: { flex: 1, height: 12, borderWidth: 1.5 },
});

export function StepBoxes({ steps, position }: { steps: StepSummary[]; position: number }): ReactNode {
  const { t } = useTranslation('form');
  const { desk, ink, sheet, rule } = useColors();
  return (
    <View style={[styles.progress, { backgroundColor: desk }]}>
      <Text kind="small" color="quiet" aria-live="polite" style={styles.count}>
        {t('stepOf', { number: position + 1, total: steps.length })}
      </Text>
      {steps.map(({ index, state }, at) => (
        <View
          key={index}
          style={[
            styles.box,
            {
              borderColor: state === 'done' || at === position ? ink : rule,
              backgroundColor: state === 'done' ? ink : sheet,
            },
          ]}
        />
      ))}
    </View>
  );
}

type Props = { steps: StepSummary[]; onStep(stepIndex: number): void; onReview(): void; onClose(): void };

export function StepList({ steps, onStep, onReview, onClose }: Props): ReactNode {
  const { t } = useTranslation('form');
  const word = useWording();
  return (
    <Sheet title={t('steps.title')} onClose={onClose}>
      <ScrollView>
        {steps.map(({ index, title, state }) => (
          <LinkRow
            key={index}
            icon={state === 'done' ? SquareCheck : Square}
            title={word(title)}
            detail={t(`steps.${state}`)}
            onPress={state === 'ahead' ? undefined : () => onStep(index)}
          />
        ))}
        <LinkRow icon={ClipboardCheck} title={t('review.title')} onPress={onReview} />
      </ScrollView>
    </Sheet>
  );
}
