import { type ListedOutlet, OutletInput } from '@field-service/domain';
import { Select, Textarea, TextInput } from '@mantine/core';
import { useRegions } from '../api/queries.ts';
import { FieldRow } from '../ui/field-row.tsx';
import { FormDialog, useSaveRecord } from '../ui/form-dialog.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { recordOptions } from '../ui/wording.ts';

/** No coordinate reaches a thousand, so a comma can only be a decimal mark. */
const readDegrees = (typed: string): number | null => (typed.trim() ? Number(typed.replace(',', '.')) : null);

export function OutletDialog({ outlet, onClose }: { outlet: Partial<ListedOutlet>; onClose(): void }) {
  const { id, name = '', code = '', regionId = null, addressText = '', lat, lng } = outlet;
  const regions = recordOptions(useRegions().data);
  const save = useSaveRecord('/api/outlets', id, onClose);
  const { form, submit } = useSchemaForm(
    OutletInput,
    { name, code, regionId, addressText, lat: String(lat ?? ''), lng: String(lng ?? '') },
    (values) => ({ ...values, lat: readDegrees(values.lat), lng: readDegrees(values.lng) }),
  );
  return (
    <FormDialog
      title={name || 'New outlet'}
      dirty={form.isDirty()}
      state={save}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <FieldRow>
        <TextInput label="Code" placeholder={code || 'Made if left empty'} {...form.getInputProps('code')} />
        <Select
          label="Region"
          data={regions}
          nothingFoundMessage="Add a region first"
          {...form.getInputProps('regionId')}
        />
      </FieldRow>
      <Textarea label="Address" {...form.getInputProps('addressText')} />
      <FieldRow>
        <TextInput label="Latitude" placeholder="Optional" {...form.getInputProps('lat')} />
        <TextInput label="Longitude" placeholder="Optional" {...form.getInputProps('lng')} />
      </FieldRow>
    </FormDialog>
  );
}
