import { observeJobList, observeUnitsAt, startUnplannedJob, TAB_OF, type UnplannedJob } from '@field-service/client';
import { isForStandingUnit, JOB_TYPES, type JobType } from '@field-service/domain';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../locales/failures';
import { today, useFormats } from '../../locales/formats';
import { useLive, usePhone } from '../../session';
import { Banner, Button, ChoiceRow, LinkRow, layout, Row, Scroller, Section, Text } from '../../ui';
import { CaptureSheet } from '../capture/capture-sheet';
import { OutletName } from '../evidence/answer-value';
import { NewOutletSheet } from '../outlets/new-outlet-sheet';
import { OutletSheet } from '../outlets/outlet-sheet';

type Place = { outlet: UnplannedJob['outlet']; equipmentId?: string };

/** The user's unfinished jobs at an outlet, offered first so that one visit is not recorded twice. */
function OpenJobs({ outletId, onOpen }: { outletId: string; onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormats();
  const jobs = useLive(observeJobList);
  const open =
    jobs.state === 'ready'
      ? jobs.value.filter((job) => job.outletId === outletId && TAB_OF[job.status] !== 'submitted')
      : [];
  if (open.length === 0) return null;
  return (
    <>
      <Banner tone="waiting" message={t('jobs:unplanned.alreadyOpen')} />
      {open.map(({ id, jobType, status, scheduledDate }) => (
        <LinkRow
          key={id}
          title={t(`jobType.${jobType}`)}
          detail={`${t(`status.${status}`)} · ${day(scheduledDate)}`}
          onPress={() => {
            onOpen();
            router.navigate(`/jobs/${id}`);
          }}
        />
      ))}
    </>
  );
}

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
    <CaptureSheet
      title={t('unplanned.title')}
      onClose={onClose}
      holdsCapture={typeof outlet !== 'string'}
      actions={<Button label={t('detail.start')} style={layout.fill} onPress={() => start().catch(setError)} />}
    >
      {error ? <Banner tone="bad" message={describeFailure(error)} /> : null}
      <Scroller>
        <Row>
          {typeof outlet === 'string' ? (
            <OutletName id={outlet} />
          ) : (
            <Text variant="strong" color="ink">
              {outlet.name}
            </Text>
          )}
        </Row>
        {typeof outlet === 'string' && <OpenJobs outletId={outlet} onOpen={onStarted} />}
        {units.length > 1 && (
          <Section title={t('detail.equipment')}>
            {units.map(({ id, serial, model }) => (
              <ChoiceRow
                key={id}
                label={`${serial} · ${model}`}
                chosen={id === chosenId}
                disabled={!isForStandingUnit(jobType)}
                onPress={() => setUnitId(id)}
              />
            ))}
          </Section>
        )}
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
      </Scroller>
    </CaptureSheet>
  );
}

/** From choosing or adding an outlet to the first step of a job that nobody assigned. `at` skips the choice. */
export function UnplannedJobFlow({ at, onClose }: { at?: Place; onClose(): void }): ReactElement {
  const { t } = useTranslation('jobs');
  const [place, setPlace] = useState(at);
  const [newName, setNewName] = useState<string | null>(null);
  if (place)
    return (
      <JobChoice
        place={place}
        onStarted={onClose}
        onClose={at || newName !== null ? onClose : () => setPlace(undefined)}
      />
    );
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
