import { ContractInput, Count } from '@field-service/domain';
import { NumberInput, Select, Text, TextInput } from '@mantine/core';
import * as v from 'valibot';
import { call } from '../api/call.ts';
import { useChange, useTechnicians } from '../api/queries.ts';
import type { Selection } from '../lists/list-page.tsx';
import { announce } from '../ui/announce.ts';
import { FieldRow } from '../ui/field-row.tsx';
import { FormDialog } from '../ui/form-dialog.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { countOf, recordOptions } from '../ui/wording.ts';

export function ContractDialog({
  units,
  terms,
  onClose,
}: {
  units: Selection;
  terms?: ContractInput | null;
  onClose(): void;
}) {
  const technicians = recordOptions(useTechnicians().data);
  const save = useChange(async (input: ContractInput) => {
    const { done } = await call(v.object({ done: Count }), '/api/contracts', { body: { ...input, units: units.rows } });
    announce(`Contract set for ${countOf(done, 'unit')}`);
    onClose();
  });
  const { form, submit } = useSchemaForm(
    ContractInput,
    {
      assigneeId: terms?.assigneeId ?? null,
      intervalDays: terms?.intervalDays ?? 90,
      nextDue: terms?.nextDue ?? '',
      endsOn: terms?.endsOn ?? '',
    },
    (values) => ({ ...values, endsOn: values.endsOn || null }),
  );
  return (
    <FormDialog
      title={`AMC contract for ${units.summary}`}
      dirty={form.isDirty()}
      state={save}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      <Text>Each visit's job is created two weeks before it is due. These terms replace any earlier ones.</Text>
      <Select
        label="Technician"
        description="Outside their regions, a technician of the unit's region goes instead."
        searchable
        data={technicians}
        {...form.getInputProps('assigneeId')}
      />
      <FieldRow>
        <NumberInput
          label="Days between visits"
          allowDecimal={false}
          hideControls
          {...form.getInputProps('intervalDays')}
        />
        <TextInput label="Next visit" type="date" {...form.getInputProps('nextDue')} />
        <TextInput label="Last day (optional)" type="date" {...form.getInputProps('endsOn')} />
      </FieldRow>
    </FormDialog>
  );
}
