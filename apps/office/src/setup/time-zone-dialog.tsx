import { CompanyZone } from '@field-service/domain';
import { Select, Text } from '@mantine/core';
import { useState } from 'react';
import { call } from '../api/call.ts';
import { useChange } from '../api/queries.ts';
import { announce } from '../ui/announce.ts';
import { FormDialog } from '../ui/form-dialog.tsx';
import { browserZone, presentName, showZone, zoneOptions } from './time-zones.ts';

export function TimeZoneDialog({ zone, onClose }: { zone: CompanyZone; onClose(): void }) {
  const proposed = zone.source === 'machine' ? browserZone() : presentName(zone.name);
  const [name, setName] = useState(proposed);
  const [options] = useState(() => zoneOptions(proposed, zone.name));
  const save = useChange(async () => {
    await call(CompanyZone, '/api/installation/time-zone', { method: 'PUT', body: { name } });
    announce('Time zone saved');
    onClose();
  });
  const time = new Date().toLocaleString(undefined, { timeZone: name, dateStyle: 'medium', timeStyle: 'short' });
  return (
    <FormDialog
      title="The company's time zone"
      dirty={name !== proposed}
      state={save}
      onSubmit={() => save.mutate(undefined)}
      onClose={onClose}
    >
      <Select
        label="Time zone"
        description={`It is now ${time} there.`}
        searchable
        allowDeselect={false}
        nothingFoundMessage="No such zone. Try the nearest large city."
        data={options}
        value={name}
        onChange={(value) => setName(value ?? name)}
        onFocus={(event) => event.currentTarget.select()}
      />
      {name !== presentName(zone.name) && (
        <Text size="sm">
          Until now, days followed {showZone(zone.name)}. Jobs that are already approved keep their day and pay month.
        </Text>
      )}
    </FormDialog>
  );
}
