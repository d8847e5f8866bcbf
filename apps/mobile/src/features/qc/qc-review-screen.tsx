import { type JobView, observeJobView, observeMaterials } from '@field-service/client';
import {
  changedFields,
  type FieldDef,
  type FieldNotes,
  isWaitingForQc,
  offeredPin,
  pointOf,
} from '@field-service/domain';
import { useLocalSearchParams } from 'expo-router';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewInstance } from 'react-native';
import { useFormats } from '../../locales/formats';
import { onEnter } from '../../platform/shortcuts';
import { useLive } from '../../session';
import {
  Banner,
  Button,
  ChoiceRow,
  Dialog,
  IconButton,
  RecordScreen,
  Section,
  space,
  TextField,
  useReveal,
} from '../../ui';
import { AnswerSections } from '../evidence/answer-sections';
import { MessageRow, OutletRow, PastVisits, UnitRow } from '../jobs/job-sections';
import { ReportRow } from '../jobs/report-row';
import { MaterialsSummary } from '../materials/materials-summary';
import { AnswerRemarks, Changes } from './answer-remarks';
import { EffectSection } from './effect-section';
import { FlagSection } from './flag-section';
import { ReviewFrame } from './review-frame';
import { useReviewed } from './use-reviewed';

function NoteDialog({
  label,
  note,
  onDone,
}: {
  label: string;
  note: string;
  onDone(note: string): void;
}): ReactElement {
  const { t } = useTranslation('qc');
  const [typed, setTyped] = useState(note);
  return (
    <Dialog
      title={label}
      onClose={() => onDone(typed)}
      actions={
        <>
          <TextField
            multiline
            autoFocus
            label={t('note')}
            value={typed}
            maxLength={1000}
            onChangeText={setTyped}
            onKeyPress={onEnter(() => onDone(typed), { withCtrl: true })}
          />
          <Button label={t('keepNote')} onPress={() => onDone(typed)} />
          {note ? <Button kind="plain" label={t('form:remove.action')} onPress={() => onDone('')} /> : null}
        </>
      }
    />
  );
}

function JobReview({ view }: { view: JobView }): ReactElement {
  const { t } = useTranslation('qc');
  const { words } = useFormats();
  const [fieldNotes, setFieldNotes] = useState<FieldNotes>({});
  const [noting, setNoting] = useState<FieldDef | null>(null);
  const [movePin, setMovePin] = useState(false);
  const [rows] = useState(() => new Map<string, ViewInstance | null>());
  const reveal = useReveal();
  const { job, form, outlet, earlierAnswers } = view;
  const open = isWaitingForQc(useReviewed(job));
  const changed = earlierAnswers && job.status !== 'returned' ? changedFields(form, earlierAnswers) : null;

  function keepNote({ key }: FieldDef, note: string): void {
    setFieldNotes(
      Object.fromEntries(Object.entries({ ...fieldNotes, [key]: note.trim() }).filter(([, text]) => text !== '')),
    );
    setNoting(null);
  }

  function showAnswer(key: string): void {
    const row = rows.get(key);
    if (row) reveal.show(row);
  }

  const summary = (
    <>
      {job.status === 'approved' && <ReportRow jobId={job.id} />}
      <FlagSection flags={view.flags} form={form} onShow={showAnswer} />
      {open && offeredPin(form, pointOf(outlet)) && (
        <ChoiceRow multiple label={t('movePin')} chosen={movePin} onPress={() => setMovePin(!movePin)} />
      )}
      {changed && <Changes view={view} keys={changed} />}
      {view.effect && <EffectSection effect={view.effect} form={form} />}
      <MessageRow jobId={job.id} />
    </>
  );
  return (
    <ReviewFrame
      title={outlet.name}
      subtitle={t(`common:jobType.${job.jobType}`)}
      targetType="job"
      work={job}
      authorName={job.assigneeName}
      extras={{ fieldNotes, movePin }}
      summary={summary}
      reveal={reveal}
    >
      <AnswerSections
        picturesFirst
        rows={rows}
        form={form}
        media={view.media}
        fieldEnd={(field) =>
          open && (
            <IconButton
              label={t('noteOn', { label: words(field.label) })}
              icon={MessageSquarePlus}
              style={styles.note}
              onPress={() => setNoting(field)}
            />
          )
        }
        under={(field) => (
          <>
            <AnswerRemarks view={view} field={field} changed={changed?.includes(field.key) ?? false} />
            {fieldNotes[field.key] && (
              <Banner
                tone="waiting"
                icon={MessageSquarePlus}
                title={t('note')}
                message={fieldNotes[field.key] as string}
              />
            )}
          </>
        )}
      />
      <Section title={t('jobs:detail.outlet')}>
        <OutletRow outlet={outlet} />
        <UnitRow unit={view.equipment} />
      </Section>
      <PastVisits visits={view.pastVisits} />
      {noting && (
        <NoteDialog
          label={words(noting.label)}
          note={fieldNotes[noting.key] ?? ''}
          onDone={(note) => keepNote(noting, note)}
        />
      )}
    </ReviewFrame>
  );
}

function JobReviewScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('qc');
  return (
    <RecordScreen
      title={t('review')}
      from={useLive((phone) => observeJobView(phone, id), [id])}
      gone={t('failures:not_in_review')}
    >
      {(view) => <JobReview key={view.job.round} view={view} />}
    </RecordScreen>
  );
}

function MaterialsReviewScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('qc');
  return (
    <RecordScreen
      title={t('review')}
      from={useLive((phone) => observeMaterials(phone, id), [id])}
      gone={t('failures:not_in_review')}
    >
      {(sheet) => (
        <ReviewFrame
          key={sheet.round}
          title={sheet.outletName}
          subtitle={t('common:tabs.materials')}
          targetType="material"
          work={sheet}
          authorName={sheet.submitterName}
        >
          <MaterialsSummary sheet={sheet} />
        </ReviewFrame>
      )}
    </RecordScreen>
  );
}

export function QcReviewScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; type?: string }>();
  const Review = params.type === 'material' ? MaterialsReviewScreen : JobReviewScreen;
  return <Review key={params.id} id={params.id} />;
}

// The button keeps its size for the thumb without making its row taller.
const styles = StyleSheet.create({ note: { marginVertical: -space.m, marginEnd: -space.m } });
