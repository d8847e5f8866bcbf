import {
  CalendarDate,
  type EffectSummary,
  type EquipmentStatus,
  optionLabel,
  type VisibleForm,
} from '@field-service/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormats } from '../../locales/formats';
import { Banner, Row, Section, Text } from '../../ui';

/** What approval will do, or did, to the equipment. */
export function EffectSection({ effect, form }: { effect: EffectSummary; form: VisibleForm }): ReactElement {
  const { t } = useTranslation('qc');
  const { day, locale } = useFormats();
  const move = (from: string, to: string): string => (from === to ? to : `${from} → ${to}`);
  const statusOf = (status: EquipmentStatus | null): string => t(`effect.status.${status ?? 'none'}`);

  /** A fact is a day, the key of an option that the form chose, or text as it was typed. */
  function factText(value: string): string {
    if (v.safeParse(CalendarDate, value).success) return day(value);
    const field = form.fields.find(({ key, role }) => role && form.answers[key] === value);
    return field ? optionLabel(field, value, locale) : value.replaceAll('_', ' ');
  }

  return (
    <Section title={t(`effect.title.${effect.state}`)}>
      {effect.clash && <Banner tone="waiting" title={t(`clash.${effect.clash}`)} message={t('effect.heldHint')} />}
      {effect.units.map(({ id, serial, status, outlet, facts }) => (
        <Row key={id} icon={Refrigerator}>
          <Text variant="code">{serial ?? t('effect.noSerial')}</Text>
          <Text variant="strong" color="ink">
            {move(statusOf(status[0]), statusOf(status[1]))}
          </Text>
          {outlet[0] !== outlet[1] && (
            <Text>{move(outlet[0] ?? t('effect.noOutlet'), outlet[1] ?? t('effect.noOutlet'))}</Text>
          )}
          {Object.entries(facts).map(([name, value]) => (
            <Text key={name} variant="small" color="quiet">{`${t(`effect.fact.${name}`)}: ${factText(value)}`}</Text>
          ))}
        </Row>
      ))}
      {!effect.clash && effect.units.length === 0 && (
        <Row>
          <Text color="quiet">{t('effect.none')}</Text>
        </Row>
      )}
      {effect.followUp && (
        <Row icon={CalendarPlus}>
          <Text>{t('effect.followUp', { jobType: t(`common:jobType.${effect.followUp}`) })}</Text>
        </Row>
      )}
    </Section>
  );
}
