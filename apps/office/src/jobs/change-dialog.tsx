import { BulkOutcome, JobChange } from '@field-service/domain';
import { Select, Text, TextInput } from '@mantine/core';
import { call } from '../api/call.ts';
import { useChange, useRegions, useTechnicians } from '../api/queries.ts';
import type { Selection } from '../lists/list-page.tsx';
import { FormDialog } from '../ui/form-dialog.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { showRegions } from '../ui/wording.ts';
import { OutcomeDialog } from './outcome-dialog.tsx';

export const CHANGES = {
  reassign: { label: 'Reassign', verb: 'reassigned', effect: 'The new technician starts with an empty form.' },
  reschedule: { label: 'Reschedule', verb: 'rescheduled', effect: 'Answers given so far stay.' },
  cancel: { label: 'Cancel', verb: 'cancelled', effect: 'This cannot be undone.' },
} as const;

export const CHANGE_ACTIONS = Object.keys(CHANGES) as JobChange['action'][];

export type PlannedChange = { action: JobChange['action']; jobs: Selection };

export function ChangeDialog({ action, jobs, onClose }: PlannedChange & { onClose(): void }) {
  const { label, verb, effect } = CHANGES[action];
  const regions = useRegions().data;
  const technicians = useTechnicians().data?.map(({ id, name, regionIds }) => ({
    value: id,
    label: `${name} (${showRegions(regionIds, regions) || 'no region'})`,
  }));
  const change = useChange((body: JobChange) => call(BulkOutcome, '/api/jobs/changes', { body }));
  const { form, submit } = useSchemaForm(JobChange, { assigneeId: null, scheduledDate: '' }, (values) => ({
    ...values,
    action,
    jobs: jobs.rows,
  }));
  if (change.data) return <OutcomeDialog outcome={change.data} verb={verb} selection={jobs} onClose={onClose} />;
  const title = `${label} ${jobs.summary}`;
  return (
    <FormDialog
      title={title}
      action={title}
      lasting={action === 'cancel'}
      dirty={form.isDirty()}
      state={change}
      onSubmit={submit(change.mutate)}
      onClose={onClose}
    >
      <Text>{effect} Submitted, approved and cancelled jobs are left as they are.</Text>
      {action === 'reassign' && (
        <Select
          label="Technician"
          placeholder="Name or region"
          searchable
          data={technicians}
          {...form.getInputProps('assigneeId')}
        />
      )}
      {action === 'reschedule' && <TextInput label="New date" type="date" {...form.getInputProps('scheduledDate')} />}
    </FormDialog>
  );
}
