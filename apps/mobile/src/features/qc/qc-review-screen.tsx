import { type JobView, observeJobView, observeMaterials, observeReview, type Review } from '@field-service/client';
import {
  changedFields,
  type FieldDef,
  type FieldNotes,
  isWaitingForQc,
  offeredPin,
  type Reviewed,
} from '@field-service/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewInstance } from 'react-native';
import { useLive } from '../../session';
import { ChoiceRow, RecordScreen, Section, useReveal } from '../../ui';
import { AnswerSections } from '../evidence/answer-sections';
import { MessageRow, OutletRow, PastVisits, UnitRow } from '../jobs/job-sections';
import { ReportRow } from '../jobs/report-row';
import { MaterialsSummary, type MaterialsWithPhoto } from '../materials/materials-summary';
import { AnswerRemarks, Changes } from './answer-remarks';
import { EffectSection } from './effect-section';
import { DraftNote, FieldNote, NoteButton, NoteDialog } from './field-notes';
import { FlagSection } from './flag-section';
import { ReviewFrame } from './review-frame';
import { useReviewDraft } from './use-review-draft';

function JobReview({ view, review }: { view: JobView; review: Review }): ReactElement {
  const { t } = useTranslation('qc');
  const { job, form, outlet, earlierAnswers } = view;
  const draft = useReviewDraft(job, review.draft);
  const movePin = useSyncExternalStore(draft.subscribe, () => draft.get().movePin);
  const [noting, setNoting] = useState<FieldDef | null>(null);
  const [rows] = useState(() => new Map<string, ViewInstance | null>());
  const reveal = useReveal();
  const open = isWaitingForQc(job) && !review.decision;
  const offersPin = open && Boolean(offeredPin(form, outlet));
  const changed = earlierAnswers && job.status !== 'returned' ? changedFields(form, earlierAnswers) : null;
  const sentNotes: FieldNotes =
    job.status === 'returned' ? view.fieldNotes : JSON.parse(review.decision?.fieldNotes ?? '{}');

  function showAnswer(key: string): void {
    const row = rows.get(key);
    if (row) reveal.show(row);
  }

  const summary = (
    <>
      {job.status === 'approved' && <ReportRow jobId={job.id} />}
      <FlagSection flags={view.flags} form={form} onShow={showAnswer} />
      {offersPin && (
        <ChoiceRow multiple label={t('movePin')} chosen={movePin} onPress={() => draft.update({ movePin: !movePin })} />
      )}
      {changed && <Changes view={view} keys={changed} />}
      {view.effect && review.decision?.decision !== 'returned' && <EffectSection effect={view.effect} form={form} />}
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
      review={review}
      draft={draft}
      movePin={offersPin && movePin}
      summary={summary}
      reveal={reveal}
    >
      <AnswerSections
        picturesFirst
        rows={rows}
        form={form}
        media={view.media}
        fieldEnd={(field) => open && <NoteButton field={field} onPress={() => setNoting(field)} />}
        under={(field) => (
          <>
            <AnswerRemarks view={view} field={field} changed={changed?.includes(field.key) ?? false} />
            {open ? <DraftNote field={field} draft={draft} /> : <FieldNote note={sentNotes[field.key]} />}
          </>
        )}
      />
      <Section title={t('jobs:detail.outlet')}>
        <OutletRow outlet={outlet} />
        <UnitRow unit={view.equipment} />
      </Section>
      <PastVisits visits={view.pastVisits} />
      {noting && open && <NoteDialog field={noting} draft={draft} onClose={() => setNoting(null)} />}
    </ReviewFrame>
  );
}

function MaterialsReview({ sheet, review }: { sheet: MaterialsWithPhoto; review: Review }): ReactElement {
  const { t } = useTranslation();
  return (
    <ReviewFrame
      title={sheet.outletName}
      subtitle={t('tabs.materials')}
      targetType="material"
      work={sheet}
      authorName={sheet.submitterName}
      review={review}
      draft={useReviewDraft(sheet, review.draft)}
    >
      <MaterialsSummary sheet={sheet} />
    </ReviewFrame>
  );
}

/** Work is shown only once the reviewer's draft and decision are read, so that it never offers what is already done. */
function Round({ work, children }: { work: Reviewed; children(review: Review): ReactElement }): ReactElement {
  const { t } = useTranslation('qc');
  return (
    <RecordScreen
      title={t('review')}
      from={useLive((phone) => observeReview(phone, work.id, work.round), [work.id, work.round])}
      gone={t('failures:not_in_queue')}
    >
      {children}
    </RecordScreen>
  );
}

function JobReviewScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('qc');
  return (
    <RecordScreen
      title={t('review')}
      from={useLive((phone) => observeJobView(phone, id), [id])}
      gone={t('failures:not_in_queue')}
    >
      {(view) => (
        <Round key={view.job.round} work={view.job}>
          {(review) => <JobReview view={view} review={review} />}
        </Round>
      )}
    </RecordScreen>
  );
}

function MaterialsReviewScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('qc');
  return (
    <RecordScreen
      title={t('review')}
      from={useLive((phone) => observeMaterials(phone, id), [id])}
      gone={t('failures:not_in_queue')}
    >
      {(sheet) => (
        <Round key={sheet.round} work={sheet}>
          {(review) => <MaterialsReview sheet={sheet} review={review} />}
        </Round>
      )}
    </RecordScreen>
  );
}

export function QcReviewScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; type?: string }>();
  const Review = params.type === 'material' ? MaterialsReviewScreen : JobReviewScreen;
  return <Review key={params.id} id={params.id} />;
}
