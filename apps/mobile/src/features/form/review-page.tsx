import { type FormPlace, fieldsWithLostFiles } from '@field-service/client';
import { checkForm, type FieldDef } from '@field-service/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LinkRow, layout, Notice } from '../capture/controls';
import { AnswerSummary } from './answer-summary';
import { useFaultText } from './fault-text';
import { useFormState, useWording } from './form-context';
import { Remarks } from './step-page';

export function ReviewPage({ onGo }: { onGo(place: FormPlace): void }): ReactNode {
  const { t } = useTranslation('form');
  const word = useWording();
  const faultText = useFaultText();
  const faults = useFormState(({ form }) => checkForm(form));
  const lost = useFormState(({ view }) => (view ? fieldsWithLostFiles(view) : []));
  const missing: { field: FieldDef; stepIndex: number; why: string }[] = [
    ...lost.map((place) => ({ ...place, why: t('lost.field') })),
    ...faults.map((fault) => ({ ...fault, why: faultText(fault.field, fault) })),
  ];
  return (
    <ScrollView>
      <Remarks onGo={onGo} />
      <View style={layout.padded}>
        {missing.length > 0 ? (
          <Notice tone="danger" icon={CircleAlert} text={t('review.missing', { count: missing.length })} />
        ) : (
          <Notice icon={CircleCheck} text={t('review.ready')} />
        )}
      </View>
      {missing.map(({ field, stepIndex, why }) => (
        <LinkRow
          key={`${field.key} ${why}`}
          tone="danger"
          title={word(field.label)}
          detail={why}
          onPress={() => onGo({ stepIndex, fieldKey: field.key })}
        />
      ))}
      <AnswerSummary onChange={(stepIndex) => onGo({ stepIndex })} />
    </ScrollView>
  );
}
