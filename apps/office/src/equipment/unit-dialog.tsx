import { EquipmentInput, type ListedEquipment } from '@field-service/domain';
import { Select, TextInput } from '@mantine/core';
import { OutletPicker } from '../outlets/outlet-picker.tsx';
import { FormDialog, useSaveRecord } from '../ui/form-dialog.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { EQUIPMENT_STATUS_NAMES, optionsOf } from '../ui/wording.ts';

export function UnitDialog({ unit, onClose }: { unit: Partial<ListedEquipment>; onClose(): void }) {
  const { id, serial, model = '', status = 'installed', outletId = null, outletName } = unit;
  const save = useSaveRecord('/api/equipment', id, onClose);
  const { form, submit } = useSchemaForm(EquipmentInput, { serial: serial ?? '', model, status, outletId });
  return (
    <FormDialog
      title={serial || model || 'New unit'}
      dirty={form.isDirty()}
      state={save}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      <TextInput label="Serial" data-autofocus {...form.getInputProps('serial')} />
      <TextInput label="Model" {...form.getInputProps('model')} />
      <Select
        label="Status"
        allowDeselect={false}
        data={optionsOf(EQUIPMENT_STATUS_NAMES)}
        {...form.getInputProps('status')}
      />
      <OutletPicker
        placeholder="In no outlet"
        initial={outletId ? { value: outletId, label: outletName ?? '' } : null}
        onPick={(picked) => form.setFieldValue('outletId', picked?.id ?? null)}
      />
    </FormDialog>
  );
}
