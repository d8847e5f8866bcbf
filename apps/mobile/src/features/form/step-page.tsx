import { type FormPlace, notedFields } from '@field-service/client';
import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';
import { describeProblem } from '../../locales/failures';
import { useFormats } from '../../locales/formats';
import { Banner, LinkRow, Scroller, useReveal } from '../../ui';
import { FieldRow } from './field-row';
import { useFormState } from './form-context';

/** What the supervisor or the server wants mended, with a way to each noted field. */
export function Remarks({ onGo }: { onGo(place: FormPlace): void }): ReactNode {
  const { t } = useTranslation('form');
  const word = useFormats().words;
  const remark = useFormState(({ view }) => view?.job.qcRemark);
  const problem = useFormState(({ view }) => (view?.job.problem ? describeProblem(view) : null));
  const noted = useFormState(({ view }) =>
    view ? notedFields(view).map((place) => ({ ...place, note: view.fieldNotes[place.field.key] })) : [],
  );
  if (!remark && !problem) return null;
  // A remark that is only the notes put together is not shown a second time.
  const isOwnWords = noted.reduce((rest, { note = '' }) => rest.replace(note, ''), remark ?? '').trim() !== '';
  return (
    <View>
      {problem && <Banner tone="bad" icon={CircleAlert} title={t('problem')} message={problem} />}
      {remark && (
        <Banner tone="waiting" icon={Undo2} title={t('returned.title')} message={isOwnWords ? remark : undefined}>
          {noted.map(({ field, note, ...place }) => (
            <LinkRow key={field.key} title={word(field.label)} detail={note} onPress={() => onGo(place)} />
          ))}
        </Banner>
      )}
    </View>
  );
}

const FIRST_FIELDS = 4;

type Props = { place: FormPlace; showsFaults: boolean; onGo(place: FormPlace): void };

export function StepPage({ place, showsFaults, onGo }: Props): ReactNode {
  const { scroller, content, show } = useReveal();
  const fields = useFormState(({ form }) => form.steps.find((step) => step.index === place.stepIndex)?.fields ?? []);
  // The step appears as soon as its first screenful is drawn, and the rest follows.
  const isWhole = useDeferredValue(true, false) || place.fieldKey !== undefined;
  // Made anew for each `place`, so that a second tap on Next scrolls again.
  const reveal = useCallback(
    (row: ViewInstance) => requestAnimationFrame(() => place.fieldKey && show(row)),
    [place, show],
  );
  return (
    <Scroller ref={scroller}>
      <View ref={content} collapsable={false}>
        <Remarks onGo={onGo} />
        {(isWhole ? fields : fields.slice(0, FIRST_FIELDS)).map((field) => (
          <FieldRow
            key={field.key}
            field={field}
            showsFault={showsFaults}
            reveal={field.key === place.fieldKey ? reveal : undefined}
          />
        ))}
      </View>
    </Scroller>
  );
}
