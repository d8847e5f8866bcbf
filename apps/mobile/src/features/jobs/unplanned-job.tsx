import type { UnplannedJob } from '@field-service/client';
import { observeUnitsAt, startUnplannedJob } from '@field-service/client';
import type { JobType } from '@field-service/domain';
import { isForStandingUnit, JOB_TYPES } from '@field-service/domain';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../locales/failures';
import { today } from '../../locales/formats';
import { useLive, usePhone } from '../../session';
import { Banner, Button, ChoiceRow, LinkRow, layout, Row, Section, Sheet, Text } from '../../ui';
import { OutletName } from '../evidence/answer-value';
import { NewOutletSheet } from '../outlets/new-outlet-sheet';
import { OutletSheet } from '../outlets/outlet-sheet';

type Place = { outlet: UnplannedJob['outlet']; equipmentId?: string };

function JobChoice({
  place: { outlet, equipmentId },
  onStarted,
  onClose,
}: {
  place: Place;
  onStarted(): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('jobs');
  const phone = usePhone();
  const found = useLive((device) => observeUnitsAt(device, typeof outlet === 'string' ? outlet : ''), [outlet]);
  const units = found.state === 'ready' ? found.value.filter(({ serial }) => serial) : [];
  const [jobType, setJobType] = useState<JobType>(typeof outlet === 'string' ? 'amc' : 'recce');
  const [unitId, setUnitId] = useState(equipmentId);
  const [error, setError] = useState<unknown>(null);
  const chosenId = isForStandingUnit(jobType)
    ? (unitId ?? (units.length === 1 ? units[0]?.id : undefined))
    : equipmentId;

  async function start(): Promise<void> {
    const id = await startUnplannedJob(phone, {
      outlet,
      jobType,
      equipmentId: chosenId ?? null,
      scheduledDate: today(),
    });
    onStarted();
    router.navigate(`/jobs/${id}/form`);
  }

  return (
    <Sheet
      title={t('unplanned.title')}
      onClose={onClose}
      footer={<Button label={t('detail.start')} style={layout.fill} onPress={() => start().catch(setError)} />}
    >
      {error ? <Banner tone="bad" message={describeFailure(error)} /> : null}
      <Row>
        {typeof outlet === 'string' ? (
          <OutletName id={outlet} />
        ) : (
          <Text variant="strong" color="ink">
            {outlet.name}
          </Text>
        )}
      </Row>
      <Section title={t('filter')}>
        {JOB_TYPES.map((option) => (
          <ChoiceRow
            key={option}
            label={t(`common:jobType.${option}`)}
            chosen={option === jobType}
            onPress={() => setJobType(option)}
          />
        ))}
      </Section>
      {units.length > 1 && isForStandingUnit(jobType) && (
        <Section title={t('detail.equipment')}>
          {units.map(({ id, serial, model }) => (
            <ChoiceRow key={id} label={`${serial} · ${model}`} chosen={id === chosenId} onPress={() => setUnitId(id)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

/** From choosing or adding an outlet to the first step of a job that nobody assigned. `at` skips the choice. */
export function UnplannedJobFlow({ at, onClose }: { at?: Place; onClose(): void }): ReactElement {
  const { t } = useTranslation('jobs');
  const [place, setPlace] = useState(at);
  const [newName, setNewName] = useState<string | null>(null);
  if (place) return <JobChoice place={place} onStarted={onClose} onClose={onClose} />;
  if (newName !== null)
    return <NewOutletSheet name={newName} onDone={(outlet) => setPlace({ outlet })} onClose={() => setNewName(null)} />;
  return (
    <OutletSheet
      title={t('unplanned.title')}
      onPick={({ id }) => setPlace({ outlet: id })}
      onClose={onClose}
      header={(search) => (
        <LinkRow icon={MapPinPlus} title={t('unplanned.addOutlet')} onPress={() => setNewName(search)} />
      )}
    />
  );
}
