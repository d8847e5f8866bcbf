import { ById } from '@field-service/domain';
import { Box, Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { call } from '../api/call.ts';
import { useChange } from '../api/queries.ts';
import { announce } from './announce.ts';
import { Failure } from './page.tsx';

type Props = {
  title: string;
  action?: string;
  /** The action cannot be undone. */
  lasting?: boolean;
  dirty: boolean;
  state: { error: Error | null; isPending: boolean };
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
};

export function FormDialog({ title, action = 'Save', lasting, dirty, state, onSubmit, onClose, children }: Props) {
  function leave(): void {
    if (!state.isPending && (!dirty || confirm('Discard what you entered?'))) onClose();
  }
  return (
    <Modal opened title={title} size="lg" onClose={leave}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        <Stack>
          {children}
          <Group justify="flex-end" className="dialog-actions">
            {state.error && (
              <Box w="100%">
                <Failure error={state.error} />
              </Box>
            )}
            <Button variant="default" onClick={leave}>
              Back
            </Button>
            <Button type="submit" color={lasting ? 'red.9' : undefined} loading={state.isPending}>
              {action}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}

/** Adds a record to a collection, or replaces the one with this id. */
export function useSaveRecord(collection: string, id: string | undefined, onSaved: () => void) {
  return useChange(async (body: object) => {
    await (id ? call(ById, `${collection}/${id}`, { method: 'PUT', body }) : call(ById, collection, { body }));
    announce('Saved');
    onSaved();
  });
}
