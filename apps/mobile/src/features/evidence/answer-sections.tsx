import type { MediaView } from '@field-service/client';
import type { FieldDef, VisibleForm } from '@field-service/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../locales/formats';
import { layout, Row, Section, Text } from '../../ui';
import { AnswerValue } from './answer-value';

type Props = {
  form: VisibleForm;
  media: ReadonlyMap<string, MediaView>;
  /** Beside a step's title, beside an answer, and under it. */
  stepEnd?: (step: VisibleForm['steps'][number]) => ReactNode;
  fieldEnd?: (field: FieldDef) => ReactNode;
  under?: (field: FieldDef) => ReactNode;
};

export function AnswerSections({ form, media, stepEnd, fieldEnd, under }: Props): ReactNode {
  const { words } = useFormats();
  return form.steps.map((step) => (
    <Section key={step.id} title={words(step.title)} end={stepEnd?.(step)}>
      {step.fields.map((field) => (
        <View key={field.key} testID={`answer-${field.key}`}>
          <Row>
            <View style={layout.row}>
              <Text variant="small" color="quiet" style={layout.fill}>
                {words(field.label)}
              </Text>
              {fieldEnd?.(field)}
            </View>
            <AnswerValue field={field} value={form.answers[field.key]} media={media} />
            {under?.(field)}
          </Row>
        </View>
      ))}
    </Section>
  ));
}
