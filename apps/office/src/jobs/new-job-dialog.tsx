import { ChosenId, JobPlan, type ListedOutlet } from '@field-service/domain';
import { Checkbox, Select, TextInput } from '@mantine/core';
import { useState } from 'react';
import * as v from 'valibot';
import { useTechnicians, useToday } from '../api/queries.ts';
import { OutletPicker } from '../outlets/outlet-picker.tsx';
import { FormDialog } from '../ui/form-dialog.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { JOB_TYPE_NAMES, optionsOf, recordOptions } from '../ui/wording.ts';
import { OutcomeDialog } from './outcome-dialog.tsx';
import { useCreateJobs } from './use-create-jobs.ts';

const NewJob = v.object({
  outletId: ChosenId,
  assigneeId: ChosenId,
  ...v.pick(JobPlan, ['jobType', 'firstDate', 'evenIfOpen']).entries,
});

/** A rollout of one. */
export function NewJobDialog({ at, onClose }: { at?: ListedOutlet; onClose(): void }) {
  const [outlet, setOutlet] = useState(at ?? null);
  const { create, requestId } = useCreateJobs();
  const local = useTechnicians().data?.filter(({ regionIds }) => !outlet || regionIds.includes(outlet.regionId));
  const { form, submit } = useSchemaForm(
    NewJob,
    { jobType: null, assigneeId: null, firstDate: useToday(), evenIfOpen: false },
    (values) => ({ ...values, outletId: outlet?.id }),
  );
  const refused = create.data?.skipped[0];
  if (create.data && !refused) return <OutcomeDialog outcome={create.data} verb="created" onClose={onClose} />;
  return (
    <FormDialog
      title={at ? `New job at ${at.name}` : 'New job'}
      action="Create job"
      dirty={form.isDirty()}
      state={create}
      onSubmit={submit(({ outletId, assigneeId, ...plan }) =>
        create.mutate({
          ...plan,
          requestId,
          outlets: { ids: [outletId] },
          assigneeIds: [assigneeId],
          perDay: 1,
          weekdays: [0, 1, 2, 3, 4, 5, 6],
        }),
      )}
      onClose={onClose}
    >
      {!at && (
        <OutletPicker
          placeholder="Name or code"
          error={form.errors.outletId}
          onPick={(picked) => {
            if (picked?.regionId !== outlet?.regionId) form.setFieldValue('assigneeId', null);
            form.clearFieldError('outletId');
            setOutlet(picked);
          }}
        />
      )}
      <Select label="Job type" data={optionsOf(JOB_TYPE_NAMES)} {...form.getInputProps('jobType')} />
      <Select
        label="Technician"
        description={outlet && `Those who work in ${outlet.regionName}.`}
        searchable
        data={recordOptions(local)}
        {...form.getInputProps('assigneeId')}
      />
      <TextInput label="Date" type="date" {...form.getInputProps('firstDate')} />
      <Checkbox
        label="Add it even if a job of this type is open there"
        description="For a second unit at the same outlet."
        {...form.getInputProps('evenIfOpen', { type: 'checkbox' })}
      />
      {refused && (
        <div role="alert" className="warning">
          No job was created. {refused.reason}
        </div>
      )}
    </FormDialog>
  );
}
