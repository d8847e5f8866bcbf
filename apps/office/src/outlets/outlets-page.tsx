import { ListedOutlet } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useSetup } from '../api/queries.ts';
import { RolloutDialog } from '../jobs/rollout-dialog.tsx';
import { useRegionFilter } from '../lists/list-filters.tsx';
import { ListPage, type Selection } from '../lists/list-page.tsx';
import { OpenRow } from '../lists/list-table.tsx';
import { PageAction } from '../ui/page.tsx';
import { optionsOf } from '../ui/wording.ts';
import { OutletDialog } from './outlet-dialog.tsx';

export function OutletsPage() {
  const [edited, setEdited] = useState<Partial<ListedOutlet> | null>(null);
  const [planned, setPlanned] = useState<Selection | null>(null);
  const today = useSetup().data?.today ?? '';
  return (
    <>
      <ListPage
        title="Outlets"
        noun="outlet"
        path="/api/outlets"
        row={ListedOutlet}
        searchHint="Name, code or address"
        empty="No outlets yet. Add the first shop that your team visits."
        actions={<PageAction onClick={() => setEdited({})}>Add outlet</PageAction>}
        filters={[
          useRegionFilter(),
          { name: 'pinned', label: 'Map pin', options: optionsOf({ yes: 'Has a pin', no: 'No pin' }) },
        ]}
        columns={[
          {
            title: 'Name',
            sort: 'name',
            cell: (outlet) => <OpenRow onClick={() => setEdited(outlet)}>{outlet.name}</OpenRow>,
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
      {edited && <OutletDialog outlet={edited} onClose={() => setEdited(null)} />}
      {planned && <RolloutDialog outlets={planned} today={today} onClose={() => setPlanned(null)} />}
    </>
  );
}
