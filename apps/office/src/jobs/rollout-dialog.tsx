import { JobPlan } from '@field-service/domain';
import { Button, Checkbox, Group, MultiSelect, NumberInput, Select, TextInput } from '@mantine/core';
import { useTechnicians, useToday } from '../api/queries.ts';
import type { Selection } from '../lists/list-page.tsx';
import { FieldRow } from '../ui/field-row.tsx';
import { FormDialog } from '../ui/form-dialog.tsx';
import { Failure } from '../ui/page.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { JOB_TYPE_NAMES, optionsOf, recordOptions } from '../ui/wording.ts';
import { OutcomeDialog } from './outcome-dialog.tsx';
import { useCreateJobs } from './use-create-jobs.ts';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function RolloutDialog({ outlets, onClose }: { outlets: Selection; onClose(): void }) {
  const technicians = useTechnicians();
  const options = recordOptions(technicians.data);
  const { create, requestId } = useCreateJobs();
  const { form, submit } = useSchemaForm(
    JobPlan,
    {
      jobType: null,
      assigneeIds: [] as string[],
      firstDate: useToday(),
      perDay: 8,
      weekdays: ['1', '2', '3', '4', '5', '6'],
    },
    (values) => ({ ...values, weekdays: values.weekdays.map(Number), requestId, outlets: outlets.rows }),
  );
  if (create.data) return <OutcomeDialog outcome={create.data} verb="created" selection={outlets} onClose={onClose} />;
  return (
    <FormDialog
      title={`Create jobs at ${outlets.summary}`}
      action="Create jobs"
      dirty={form.isDirty()}
      state={create}
      onSubmit={submit(create.mutate)}
      onClose={onClose}
    >
      <Select
        label="Job type"
        description="Outlets that already have an open job of this type are left out."
        data={optionsOf(JOB_TYPE_NAMES)}
        {...form.getInputProps('jobType')}
      />
      <MultiSelect
        label="Technicians"
        description="Each gets an even share of their region, with neighbouring outlets on the same day."
        searchable
        data={options}
        styles={{ input: { maxHeight: '8.5rem', overflowY: 'auto' } }}
        {...form.getInputProps('assigneeIds')}
      />
      <Button
        variant="default"
        mr="auto"
        onClick={() =>
          form.setFieldValue(
            'assigneeIds',
            options.map(({ value }) => value),
          )
        }
      >
        Choose all technicians
      </Button>
      <Failure error={technicians.error} />
      <FieldRow>
        <TextInput label="First day" type="date" {...form.getInputProps('firstDate')} />
        <NumberInput label="Jobs a day for each" allowDecimal={false} hideControls {...form.getInputProps('perDay')} />
      </FieldRow>
      <Checkbox.Group label="Working days" {...form.getInputProps('weekdays')}>
        <Group my={8}>
          {WEEKDAYS.map((day, number) => (
            <Checkbox key={day} label={day} value={String(number)} />
          ))}
        </Group>
      </Checkbox.Group>
    </FormDialog>
  );
}
