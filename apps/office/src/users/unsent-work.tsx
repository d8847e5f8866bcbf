import { UnsentHolder } from '@field-service/domain';
import { Button, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import * as v from 'valibot';
import { useApi } from '../api/queries.ts';
import { ListTable } from '../lists/list-table.tsx';
import { ON_BAND } from '../ui/page.tsx';
import { countOf, showTime } from '../ui/wording.ts';

const NEXT_STEPS: Record<UnsentHolder['standing'], string> = {
  signed_in: 'Open the app with signal',
  signed_out: 'Sign in on that device',
  deactivated: 'Reactivate, then sign in on that device',
};

export const useUnsentWork = () => useApi(v.array(UnsentHolder), '/api/unsent-work');

/** What a user's devices hold between them, or nothing. */
export function showUnsent(holders: UnsentHolder[] | undefined, id: string | undefined): string {
  const total = (holders ?? []).reduce((sum, { userId, count }) => (userId === id ? sum + count : sum), 0);
  return total > 0 ? countOf(total, 'item') : '';
}

/** A button for the band that lists the devices with unsent work, if there are any. */
export function UnsentWork() {
  const holders = useUnsentWork().data ?? [];
  const [opened, dialog] = useDisclosure();
  if (holders.length === 0) return null;
  return (
    <>
      <Button {...ON_BAND} onClick={dialog.open}>
        Unsent work ({holders.length.toLocaleString()})
      </Button>
      <Modal
        opened={opened}
        onClose={dialog.close}
        title="Unsent work"
        size={900}
        closeButtonProps={{ 'aria-label': 'Close' }}
      >
        <Text size="sm" mb={12}>
          As each device last reported it. One that has been offline since may hold more.
        </Text>
        <ListTable
          rows={holders.map((holder) => ({ ...holder, id: holder.sessionId }))}
          columns={[
            { title: 'Name', cell: ({ name }) => name },
            { title: 'Device', cell: ({ deviceName }) => deviceName || 'Unnamed device' },
            { title: 'Unsent', brief: true, cell: ({ count }) => countOf(count, 'item') },
            { title: 'Reported', brief: true, cell: ({ reportedAt }) => showTime(reportedAt) },
            { title: 'To send it', cell: ({ standing }) => NEXT_STEPS[standing] },
          ]}
        />
      </Modal>
    </>
  );
}
