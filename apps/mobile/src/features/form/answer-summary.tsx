import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales/formats';
import { IconButton } from '../../ui';
import { AnswerSections } from '../evidence/answer-sections';
import { useForm } from './form-context';

export function AnswerSummary({ onChange }: { onChange?: (stepIndex: number) => void }): ReactNode {
  const { t } = useTranslation('form');
  const { words } = useFormats();
  const { draft } = useForm();
  const { form, view } = useSyncExternalStore(draft.subscribe, draft.get);
  if (!view) return null;
  return (
    <AnswerSections
      form={form}
      media={view.media}
      stepEnd={
        onChange &&
        ((step) => (
          <IconButton
            icon={Pencil}
            label={t('review.change', { step: words(step.title) })}
            onPress={() => onChange(step.index)}
          />
        ))
      }
    />
  );
}
