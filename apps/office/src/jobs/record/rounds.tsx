import type { FieldNotes, JobRecord } from '@field-service/domain';
import { Group, Stack, Text } from '@mantine/core';
import { Row, Section } from '../../ui/section.tsx';
import { StatusStamp } from '../../ui/status-stamp.tsx';
import { showTime } from '../../ui/wording.ts';
import { AnswerList, fieldOf } from './answer-list.tsx';
import { roundNumber } from './round-numbers.ts';

function Decision({ job, decision }: { job: JobRecord; decision: JobRecord['decisions'][number] }) {
  const notes: FieldNotes = JSON.parse(decision.fieldNotes);
  return (
    <>
      <Group gap={8}>
        <StatusStamp status={decision.decision} /> by {decision.reviewerName}, {showTime(decision.decidedAt)}
      </Group>
      {decision.remark && <div className="written">{decision.remark}</div>}
      {Object.entries(notes).map(([key, note]) => (
        <div key={key}>
          {fieldOf(job, key)?.label.en ?? key}: <span className="written">{note}</span>
        </div>
      ))}
    </>
  );
}

export function Rounds({ job }: { job: JobRecord }) {
  if (job.rounds.length === 0) return null;
  return (
    <Section title="Rounds and decisions">
      {job.rounds.toReversed().map(({ round, authorName, queuedAt, answers }) => {
        const decision = job.decisions.find((given) => given.round === round);
        return (
          <Row key={round}>
            <Stack gap={8}>
              <div>
                <b>Round {roundNumber(job, round)}</b>, submitted by {authorName}, {showTime(queuedAt)}
              </div>
              {decision ? (
                <Decision job={job} decision={decision} />
              ) : (
                <Text size="sm" c="dimmed">
                  Waiting for QC
                </Text>
              )}
              {round !== job.round && (
                <details>
                  <summary>Answers of this round</summary>
                  <AnswerList job={job} answers={answers} />
                </details>
              )}
            </Stack>
          </Row>
        );
      })}
    </Section>
  );
}
