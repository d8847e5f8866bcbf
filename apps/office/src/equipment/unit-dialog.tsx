import { EquipmentInput, type ListedEquipment, ListedOutlet, listPageOf } from '@field-service/domain';
import { Select, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { useApi } from '../api/queries.ts';
import { FormDialog, useSaveRecord } from '../ui/form-dialog.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { EQUIPMENT_STATUS_NAMES, type Option, optionsOf } from '../ui/wording.ts';

/** There are too many outlets to load, so the server searches them. */
function OutletPicker({ initial, onPick }: { initial: Option | null; onPick(id: string | null): void }) {
  const [chosen, setChosen] = useState(initial);
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed === chosen?.label ? '' : typed, 250);
  const found = useApi(listPageOf(ListedOutlet), `/api/outlets?${new URLSearchParams({ search })}`);
  const others = (found.data?.rows ?? [])
    .filter(({ id }) => id !== chosen?.value)
    .map(({ id, name, code }) => ({ value: id, label: `${name} (${code})` }));
  return (
    <Select
      label="Outlet"
      placeholder="In no outlet"
      searchable
      clearable
      clearButtonProps={{ 'aria-label': 'Clear Outlet' }}
      data={chosen ? [chosen, ...others] : others}
      filter={({ options }) => options}
      error={found.error?.message}
      value={chosen?.value ?? null}
      onSearchChange={setTyped}
      onChange={(id, option) => {
        setChosen(id ? option : null);
        onPick(id);
      }}
    />
  );
}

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
        initial={outletId ? { value: outletId, label: outletName ?? '' } : null}
        onPick={(picked) => form.setFieldValue('outletId', picked)}
      />
    </FormDialog>
  );
}
