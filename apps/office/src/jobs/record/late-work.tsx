import { ById, type JobRecord } from '@field-service/domain';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useNavigate } from 'react-router';
import { call } from '../../api/call.ts';
import { useChange } from '../../api/queries.ts';
import { announce } from '../../ui/announce.ts';
import { Failure } from '../../ui/page.tsx';
import { Row, Section } from '../../ui/section.tsx';
import { StatusStamp } from '../../ui/status-stamp.tsx';
import { showTime } from '../../ui/wording.ts';
import { AnswerList } from './answer-list.tsx';

const REASONS: Record<string, string> = {
  reassigned: 'the job had gone to someone else',
  cancelled: 'the job had been cancelled',
  left_region: 'the outlet was no longer in their regions',
  in_review: 'another version of the job stood',
};

function Work({ job, work }: { job: JobRecord; work: JobRecord['lateWork'][number] }) {
  const navigate = useNavigate();
  const settle = useChange(async (action: 'send' | 'dismiss') => {
    const { id } = await call(ById, `/api/late-work/${work.id}`, { body: { action } });
    announce(action === 'send' ? 'Sent to QC' : 'Dismissed');
    if (id !== job.id) await navigate(`/jobs/${id}`);
  });
  const handedIn = job.status === 'submitted' || job.status === 'approved';
  return (
    <Row>
      <Stack gap={8} align="flex-start">
        <div>
          <b>{work.authorName}</b> did this work{work.outletName && ` at ${work.outletName}`}
          {work.steps && ' on another version of the form'}, but {REASONS[work.reason]}.
          <Text size="sm" c="dimmed">
            Last changed {showTime(work.updatedAt)}
          </Text>
        </div>
        <details style={{ alignSelf: 'stretch' }}>
          <summary>Answers by {work.authorName}</summary>
          <div className="inset">
            <AnswerList job={{ ...job, steps: work.steps ?? job.steps }} answers={work.answers} />
          </div>
        </details>
        {work.state === 'open' ? (
          <>
            <div>
              {handedIn
                ? `${job.assigneeName} has already handed this job in. If you send this work to QC, it counts as a second job, under ${work.authorName}.`
                : `If you send it to QC, it becomes this job's work, under ${work.authorName}.`}
            </div>
            <Group gap={12}>
              <Button disabled={settle.isPending} onClick={() => settle.mutate('send')}>
                Send to QC
              </Button>
              <Button
                variant="default"
                disabled={settle.isPending}
                onClick={() =>
                  confirm('Dismiss this work? It stays on record, but can no longer go to QC.') &&
                  settle.mutate('dismiss')
                }
              >
                Dismiss
              </Button>
            </Group>
            <Failure error={settle.error} />
          </>
        ) : work.state === 'sent' ? (
          <StatusStamp status="submitted" label="Sent to QC" />
        ) : (
          <StatusStamp status="cancelled" label="Dismissed" />
        )}
      </Stack>
    </Row>
  );
}

export function LateWork({ job }: { job: JobRecord }) {
  if (job.lateWork.length === 0) return null;
  return (
    <Section title="Late work">
      {job.lateWork.map((work) => (
        <Work key={work.id} job={job} work={work} />
      ))}
    </Section>
  );
}
