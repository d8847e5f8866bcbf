import { isEditable, JobRecord } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { OutletLink, TextLink, UnitLink } from '../../ui/links.tsx';
import { ON_BAND } from '../../ui/page.tsx';
import { RecordPage } from '../../ui/record-page.tsx';
import { Facts, Section } from '../../ui/section.tsx';
import { StatusStamp } from '../../ui/status-stamp.tsx';
import { JOB_TYPE_NAMES, showDate } from '../../ui/wording.ts';
import { CHANGE_ACTIONS, CHANGES, ChangeDialog, type PlannedChange } from '../change-dialog.tsx';
import { JobDate } from '../job-date.tsx';
import { ReportMenu } from '../report-menu.tsx';
import { AnswerList } from './answer-list.tsx';
import { AuditTrail } from './audit-trail.tsx';
import { Conversation } from './conversation.tsx';
import { EffectSection } from './effect-section.tsx';
import { FlagList } from './flag-list.tsx';
import { LateWork } from './late-work.tsx';
import { roundNumber, roundsBefore } from './round-numbers.ts';
import { Rounds } from './rounds.tsx';

function JobStamp({ job: { status, effect, round, rounds } }: { job: JobRecord }) {
  if (effect?.state === 'reversed') return <StatusStamp status="returned" label="Approval reversed" />;
  const awaitsFiles = status === 'submitted' && !rounds.some((queued) => queued.round === round);
  return <StatusStamp status={status} label={awaitsFiles ? 'Submitted, files on their way' : undefined} />;
}

function JobFacts({ job }: { job: JobRecord }) {
  return (
    <Section title="Job">
      <Facts
        of={{
          Status: <JobStamp job={job} />,
          Outlet: (
            <>
              <OutletLink {...job} /> <span className="code">{job.outletCode}</span>
            </>
          ),
          Region: job.regionName,
          Unit: job.equipmentId && <UnitLink id={job.equipmentId} serial={job.serial} />,
          Technician: <TextLink to={`/jobs?assigneeId=${job.assigneeId}`}>{job.assigneeName}</TextLink>,
          Date: <JobDate {...job} />,
          Approved: job.approvedOn && showDate(job.approvedOn),
          Form: `${JOB_TYPE_NAMES[job.jobType]}, version ${job.templateVersion}`,
          Round: roundNumber(job, job.round),
        }}
      />
    </Section>
  );
}

export function JobPage() {
  const [planned, setPlanned] = useState<PlannedChange | null>(null);

  function actions({ id, status, round }: JobRecord) {
    if (status === 'approved')
      return <ReportMenu label="PDF report" pathOf={(language) => `/reports/${id}?language=${language}`} />;
    return (
      isEditable({ status, round, frozenRound: 0 }) &&
      CHANGE_ACTIONS.map((action) => (
        <Button
          key={action}
          {...ON_BAND}
          onClick={() => setPlanned({ action, jobs: { rows: { ids: [id] }, summary: 'this job' } })}
        >
          {CHANGES[action].label} job
        </Button>
      ))
    );
  }

  return (
    <>
      <RecordPage
        noun="Job"
        list="jobs"
        schema={JobRecord}
        title={(job) => `${JOB_TYPE_NAMES[job.jobType]} at ${job.outletName}`}
        actions={actions}
      >
        {(job) => (
          <div className="columns">
            <div>
              <LateWork job={job} />
              <FlagList job={job} />
              <Section title="Answers">
                <AnswerList job={job} answers={job.answers} earlier={roundsBefore(job, job.round).at(-1)?.answers} />
              </Section>
              <Rounds job={job} />
            </div>
            <div>
              <JobFacts job={job} />
              {job.effect && <EffectSection jobId={job.id} effect={job.effect} />}
              <Conversation job={job} />
              <AuditTrail trail={job.trail} />
            </div>
          </div>
        )}
      </RecordPage>
      {planned && <ChangeDialog {...planned} onClose={() => setPlanned(null)} />}
    </>
  );
}
