import type { BulkOutcome } from '@field-service/domain';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { Link, useMatch } from 'react-router';
import type { Selection } from '../lists/list-page.tsx';
import { countOf } from '../ui/wording.ts';

const NAMES_SHOWN = 20;

type Props = { outcome: BulkOutcome; verb: string; selection?: Selection; onClose(): void };

/** What a bulk action did, and for each reason the outlets that it left out. */
export function OutcomeDialog({ outcome, verb, selection, onClose }: Props) {
  const { done, unchanged, skipped } = outcome;
  const onJobs = useMatch('/jobs/*');
  function close(): void {
    selection?.clear?.();
    onClose();
  }
  return (
    <Modal opened title={`${countOf(done, 'job')} ${verb}`} size="lg" onClose={close}>
      <Stack>
        {done > 0 && <Text>Each phone gets the change as soon as it is online.</Text>}
        {unchanged > 0 && <Text>Already as you asked: {countOf(unchanged, 'job')}.</Text>}
        {[...new Set(skipped.map(({ reason }) => reason))].map((reason) => {
          const names = skipped.filter((row) => row.reason === reason).map(({ name }) => name);
          const more = names.length - NAMES_SHOWN;
          return (
            <div key={reason}>
              <Text fw={600}>
                {names.length.toLocaleString()} skipped. {reason}
              </Text>
              <Text size="sm" c="dimmed">
                {names.slice(0, NAMES_SHOWN).join(', ')}
              </Text>
              {more > 0 && (
                <details>
                  <summary>{more.toLocaleString()} more</summary>
                  <Text size="sm" c="dimmed">
                    {names.slice(NAMES_SHOWN).join(', ')}
                  </Text>
                </details>
              )}
            </div>
          );
        })}
        <Group justify="flex-end">
          {!onJobs && (
            <Button variant="default" component={Link} to="/jobs">
              Open jobs
            </Button>
          )}
          <Button onClick={close} data-autofocus>
            Done
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
