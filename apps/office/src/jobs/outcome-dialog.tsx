import type { BulkOutcome } from '@field-service/domain';
import { Button, Modal, Stack, Text } from '@mantine/core';
import { countOf } from '../ui/wording.ts';

const NAMES_SHOWN = 20;

/** What a bulk action did, and for each reason the outlets that it left out. */
export function OutcomeDialog({ outcome, verb, onClose }: { outcome: BulkOutcome; verb: string; onClose(): void }) {
  const { done, unchanged, skipped } = outcome;
  return (
    <Modal opened title={`${countOf(done, 'job')} ${verb}`} size="lg" onClose={onClose}>
      <Stack>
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
                {more > 0 && ` and ${more.toLocaleString()} more`}
              </Text>
            </div>
          );
        })}
        <Button ml="auto" onClick={onClose} data-autofocus>
          Done
        </Button>
      </Stack>
    </Modal>
  );
}
