import type { JobRecord } from '@field-service/domain';
import { Text } from '@mantine/core';
import { Row, Section } from '../../ui/section.tsx';
import { capitalised, showTime } from '../../ui/wording.ts';

/** The other actions read well as they are named. */
const ACTIONS: Record<string, string> = {
  'job.queued': 'Reached QC',
  'job.late_work': 'Late work kept',
  'job.late_work_sent': 'Late work sent to QC',
  'job.answers_superseded': 'Answers replaced from another device',
  'job.sent_again': 'Sent again from a phone after a restore, so the times here are later than the work',
  'job.moved': 'Outlet, unit or form changed',
  'job.photos_reused': 'Reused photos found',
};

const nameOf = (action: string): string =>
  ACTIONS[action] ??
  capitalised(action.replace('job.', '').replace('effect.', 'equipment change ').replace(/[._]/g, ' '));

export function AuditTrail({ trail }: Pick<JobRecord, 'trail'>) {
  return (
    <Section title="Audit trail">
      {trail.toReversed().map(({ at, action, actorName, detail, hash }) => {
        const entry = JSON.parse(detail);
        return (
          <Row key={hash}>
            <details>
              <summary>
                {nameOf(action)}
                {action.startsWith('effect.') && entry.reason && `: ${entry.reason}`}
                <Text span display="block" size="sm" c="dimmed" ml={14}>
                  {actorName ?? 'The server'}, {showTime(at)}
                </Text>
              </summary>
              <Text size="sm" mt={8} className="code written">
                {JSON.stringify({ ...entry, hash }, null, 2)}
              </Text>
            </details>
          </Row>
        );
      })}
    </Section>
  );
}
