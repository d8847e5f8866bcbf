import { isLost, type MediaView } from '@field-service/client';
import { type FieldDef, type FieldKind, mediaIdsOf, type VisibleForm } from '@field-service/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useFormats } from '../../locales/formats';
import { layout, Row, Section, space, Text } from '../../ui';
import { AnswerValue } from './answer-value';
import { Picture } from './evidence';
import { Album, type LabelledPicture } from './photo-viewer';

/** These stand beside their label where there is room. */
const WRITTEN: FieldKind[] = ['text', 'number', 'choice', 'multi_choice', 'checkbox'];

type Props = {
  form: VisibleForm;
  media: ReadonlyMap<string, MediaView>;
  /** Opens with all the pictures together. */
  picturesFirst?: boolean;
  /** Beside a step's title, beside an answer, and under it. */
  stepEnd?: (step: VisibleForm['steps'][number]) => ReactNode;
  fieldEnd?: (field: FieldDef) => ReactNode;
  under?: (field: FieldDef) => ReactNode;
  /** Is kept filled with each answer's row, by its field's key. */
  rows?: Map<string, ViewInstance | null>;
};

export function AnswerSections({ form, media, picturesFirst, stepEnd, fieldEnd, under, rows }: Props): ReactNode {
  const { t } = useTranslation('form');
  const { words } = useFormats();
  const pictures = form.fields.flatMap((field) =>
    mediaIdsOf(field, form.answers[field.key]).flatMap((id): LabelledPicture[] => {
      const file = media.get(id);
      const label = words(field.label);
      if (!file || file.kind === 'voice' || isLost(file)) return [];
      return [{ file, label: field.kind === 'before_after' ? t(`photo.title_${file.kind}`, { label }) : label }];
    }),
  );

  function answerRow(field: FieldDef): ReactNode {
    const value = form.answers[field.key];
    const answer = <AnswerValue field={field} value={value} media={media} />;
    const beside = WRITTEN.includes(field.kind) || value === null;
    return (
      <View key={field.key} testID={`answer-${field.key}`} ref={(row) => void rows?.set(field.key, row)}>
        <Row>
          <View style={layout.row}>
            <View style={styles.line}>
              <Text variant="small" color="quiet" style={styles.label}>
                {words(field.label)}
              </Text>
              {beside && answer}
            </View>
            {fieldEnd?.(field)}
          </View>
          {!beside && answer}
          {under?.(field)}
        </Row>
      </View>
    );
  }

  return (
    <Album value={pictures}>
      {picturesFirst && pictures.length > 1 && (
        <Section title={t('qc:photos')}>
          <Row>
            <View style={layout.wrap}>
              {pictures.map((picture) => (
                <Picture square key={picture.file.id} {...picture} />
              ))}
            </View>
          </Row>
        </Section>
      )}
      {form.steps.map((step) => (
        <Section key={step.id} title={words(step.title)} end={stepEnd?.(step)}>
          {step.fields.map(answerRow)}
        </Section>
      ))}
    </Album>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  label: { minWidth: '50%' },
});
