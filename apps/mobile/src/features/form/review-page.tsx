import { type FormPlace, fieldsWithLostFiles } from '@field-service/client';
import { checkForm, type FieldDef } from '@field-service/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { Banner, LinkRow, Scroller } from '../../ui';
import { AnswerSummary } from './answer-summary';
import { useFaultText } from './fault-text';
import { useFormState } from './form-context';
import { Remarks } from './step-page';

export function ReviewPage({ onGo }: { onGo(place: FormPlace): void }): ReactNode {
  const { t } = useTranslation('form');
  const word = useFormats().words;
  const faultText = useFaultText();
  const faults = useFormState(({ form }) => checkForm(form));
  const lost = useFormState(({ view }) => (view ? fieldsWithLostFiles(view) : []));
  const missing: { field: FieldDef; stepIndex: number; why: string }[] = [
    ...lost.map((place) => ({ ...place, why: t('lost.field') })),
    ...faults.map((fault) => ({ ...fault, why: faultText(fault.field, fault) })),
  ];
  return (
    <Scroller>
      <Remarks onGo={onGo} />
      <View>
        {missing.length > 0 ? (
          <Banner tone="bad" icon={CircleAlert} message={t('review.missing', { count: missing.length })} />
        ) : (
          <Banner tone="good" icon={CircleCheck} message={t('review.ready')} />
        )}
      </View>
      {missing.map(({ field, stepIndex, why }) => (
        <LinkRow
          key={`${field.key} ${why}`}
          tone="bad"
          title={word(field.label)}
          detail={why}
          onPress={() => onGo({ stepIndex, fieldKey: field.key })}
        />
      ))}
      <AnswerSummary onChange={(stepIndex) => onGo({ stepIndex })} />
    </Scroller>
  );
}
