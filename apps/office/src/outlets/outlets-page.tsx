import { ListedOutlet } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { RolloutDialog } from '../jobs/rollout-dialog.tsx';
import { useRegionFilter } from '../lists/list-filters.tsx';
import { ListPage, type Selection } from '../lists/list-page.tsx';
import { TextLink } from '../ui/links.tsx';
import { PageAction } from '../ui/page.tsx';
import { optionsOf } from '../ui/wording.ts';
import { OutletDialog } from './outlet-dialog.tsx';

export function OutletsPage() {
  const [adding, setAdding] = useState(false);
  const [planned, setPlanned] = useState<Selection | null>(null);
  return (
    <>
      <ListPage
        title="Outlets"
        noun="outlet"
        list="outlets"
        row={ListedOutlet}
        searchHint="Name, code or address"
        empty="No outlets yet. Import your list, or add the first shop that your team visits."
        actions={<PageAction onClick={() => setAdding(true)}>Add outlet</PageAction>}
        filters={[
          useRegionFilter(),
          { name: 'equipped', label: 'Equipment', options: optionsOf({ yes: 'Has a unit', no: 'No unit' }) },
          { name: 'planned', label: 'Open jobs', options: optionsOf({ yes: 'Has an open job', no: 'No open job' }) },
          { name: 'pinned', label: 'Map pin', options: optionsOf({ yes: 'Has a pin', no: 'No pin' }) },
        ]}
        columns={[
          {
            title: 'Name',
            sort: 'name',
            cell: (outlet) => (
              <TextLink strong to={`/outlets/${outlet.id}`}>
                {outlet.name}
              </TextLink>
            ),
          },
          { title: 'Code', sort: 'code', code: true, cell: (outlet) => outlet.code },
          { title: 'Region', cell: (outlet) => outlet.regionName },
          { title: 'Address', cell: (outlet) => outlet.addressText },
          {
            title: 'Map pin',
            code: true,
            cell: ({ lat, lng }) => (lat === null ? 'No pin' : `${lat.toFixed(4)}, ${lng?.toFixed(4)}`),
          },
        ]}
        bulk={{
          nameOf: (outlet) => outlet.name,
          actions: (selection) => <Button onClick={() => setPlanned(selection)}>Create jobs</Button>,
        }}
      />
      {adding && <OutletDialog outlet={{}} onClose={() => setAdding(false)} />}
      {planned && <RolloutDialog outlets={planned} onClose={() => setPlanned(null)} />}
    </>
  );
}
