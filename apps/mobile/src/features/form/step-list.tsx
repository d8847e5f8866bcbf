import { furthestStep } from '@field-service/client';
import { checkField, type Wording } from '@field-service/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { LinkRow, layout, Scroller, Sheet, StepBoxes, space, Text } from '../../ui';
import { useFormState } from './form-context';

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

const styles = StyleSheet.create({ progress: { paddingHorizontal: space.l, paddingBottom: space.s } });

export function StepProgress({ position, total }: { position: number; total: number }): ReactNode {
  const { t } = useTranslation('form');
  return (
    <View style={[layout.row, styles.progress]}>
      <Text variant="caption" color="onBand" aria-live="polite" maxFontSizeMultiplier={1.4}>
        {t('stepOf', { number: position + 1, total })}
      </Text>
      <View style={layout.fill}>
        <StepBoxes onBand done={position + 1} total={total} />
      </View>
    </View>
  );
}

type Props = { steps: StepSummary[]; onStep(stepIndex: number): void; onReview(): void; onClose(): void };

export function StepList({ steps, onStep, onReview, onClose }: Props): ReactNode {
  const { t } = useTranslation('form');
  const word = useFormats().words;
  return (
    <Sheet scroll={false} title={t('steps.title')} onClose={onClose}>
      <Scroller>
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
      </Scroller>
    </Sheet>
  );
}
