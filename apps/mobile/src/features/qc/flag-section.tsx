import { answerText, type FieldDef, type Flag, type VisibleForm } from '@field-service/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales/formats';
import { Row, Section, Text } from '../../ui';
import { useBandText } from '../form/band-text';
import { FlagStamps } from './flag-stamp';

type Props = { flags: Flag[]; form: VisibleForm; onShow(fieldKey: string): void };

/** Each flag with enough of its answer to judge it by, and a way to the rest. */
export function FlagSection({ flags, form, onShow }: Props): ReactNode {
  const { t } = useTranslation('qc');
  const { words, locale } = useFormats();
  const bandText = useBandText();

  function detailOf(flag: Flag, field: FieldDef): string | null {
    if (flag.code === 'out_of_band') return bandText(field, flag);
    return flag.code === 'flagged_option' ? answerText(field, form.answers[field.key], locale) : null;
  }

  if (flags.length === 0) return null;
  return (
    <Section title={t('flags')}>
      {flags.map((flag) => {
        const field = form.fields.find(({ key }) => key === flag.fieldKey);
        return (
          <Row key={JSON.stringify(flag)} onPress={field && (() => onShow(field.key))}>
            {field && (
              <Text variant="small" color="quiet">
                {[words(field.label), detailOf(flag, field)].filter(Boolean).join(' · ')}
              </Text>
            )}
            <FlagStamps flags={[flag]} />
          </Row>
        );
      })}
    </Section>
  );
}
