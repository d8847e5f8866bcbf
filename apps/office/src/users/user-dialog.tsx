import { Done, ListedSession, type ListedUser, UserInput } from '@field-service/domain';
import { Button, Checkbox, Fieldset, Group, MultiSelect, Select, Text, TextInput } from '@mantine/core';
import * as v from 'valibot';
import { call } from '../api/call.ts';
import { useApi, useChange, useRegions } from '../api/queries.ts';
import { FieldRow } from '../ui/field-row.tsx';
import { FormDialog, useSaveRecord } from '../ui/form-dialog.tsx';
import { Failure, Loaded } from '../ui/page.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { optionsOf, ROLE_NAMES, recordOptions, showTime } from '../ui/wording.ts';
import { showUnsent, useUnsentWork } from './unsent-work.tsx';

function Devices({ userId }: { userId: string }) {
  const sessions = useApi(v.array(ListedSession), `/api/users/${userId}/sessions`);
  const revoke = useChange((id: string) => call(Done, `/api/sessions/${id}`, { method: 'DELETE' }));
  return (
    <Fieldset legend="Signed in on">
      <Loaded query={sessions}>
        {(devices) =>
          devices.length === 0 ? (
            <Text size="sm">No device</Text>
          ) : (
            devices.map(({ id, deviceName, lastSeenAt }) => (
              <Group key={id} className="ruled" justify="space-between" py={8}>
                <div>
                  <Text size="sm" fw={600}>
                    {deviceName || 'Unnamed device'}
                  </Text>
                  <Text size="sm" c="dimmed">
                    Last seen {showTime(lastSeenAt)}
                  </Text>
                </div>
                <Button variant="default" disabled={revoke.isPending} onClick={() => revoke.mutate(id)}>
                  Sign this device out
                </Button>
              </Group>
            ))
          )
        }
      </Loaded>
      <Text size="sm" c="dimmed" mt={8}>
        When it next connects, a signed-out device erases all but its unsent work, which waits there for this user.
      </Text>
      <Failure error={revoke.error} />
    </Fieldset>
  );
}

export function UserDialog({ user, onClose }: { user: Partial<ListedUser>; onClose(): void }) {
  const { id, name = '', email = '', role = 'technician', regionIds = [], active = true } = user;
  const regions = recordOptions(useRegions().data);
  const unsent = showUnsent(useUnsentWork().data, id);
  const save = useSaveRecord('/api/users', id, onClose);
  const { form, submit } = useSchemaForm(UserInput, { name, email, role, regionIds, active });
  return (
    <FormDialog
      title={name || 'New user'}
      dirty={form.isDirty()}
      state={save}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput label="E-mail" type="email" {...form.getInputProps('email')} />
      <FieldRow>
        <Select label="Role" allowDeselect={false} data={optionsOf(ROLE_NAMES)} {...form.getInputProps('role')} />
        <MultiSelect label="Regions" data={regions} {...form.getInputProps('regionIds')} />
      </FieldRow>
      {id && (
        <>
          <Checkbox
            label="Active"
            description="Deactivating signs every device out. Open jobs stay theirs until you reassign them."
            {...form.getInputProps('active', { type: 'checkbox' })}
          />
          {unsent && (
            <Text size="sm" fw={600}>
              Unsent work, as last reported: {unsent}. It can be sent only while this user is active and signed in.
            </Text>
          )}
          <Devices userId={id} />
        </>
      )}
    </FormDialog>
  );
}
