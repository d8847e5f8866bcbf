import type { EffectSummary, EquipmentStatus } from '@field-service/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Row, Section, Text } from '../../ui';

/** What approval will do, or did, to the equipment. */
export function EffectSection({ effect }: { effect: EffectSummary }): ReactElement {
  const { t } = useTranslation('qc');
  const move = (from: string, to: string): string => (from === to ? to : `${from} → ${to}`);
  const statusOf = (status: EquipmentStatus | null): string => t(`effect.status.${status ?? 'none'}`);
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
            <Text
              key={name}
              variant="small"
              color="quiet"
            >{`${t(`effect.fact.${name}`)}: ${value.replaceAll('_', ' ')}`}</Text>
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
