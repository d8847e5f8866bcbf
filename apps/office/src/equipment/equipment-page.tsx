import { ListedEquipment } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useRegionFilter } from '../lists/list-filters.tsx';
import { ListPage, type Selection } from '../lists/list-page.tsx';
import { OutletLink, UnitLink } from '../ui/links.tsx';
import { PageAction } from '../ui/page.tsx';
import { EQUIPMENT_STATUS_NAMES, optionsOf, showDate } from '../ui/wording.ts';
import { ContractDialog } from './contract-dialog.tsx';
import { UnitDialog } from './unit-dialog.tsx';

export function EquipmentPage() {
  const [adding, setAdding] = useState(false);
  const [covered, setCovered] = useState<Selection | null>(null);
  return (
    <>
      <ListPage
        title="Equipment"
        noun="unit"
        list="equipment"
        row={ListedEquipment}
        searchHint="Serial, model or outlet"
        empty="No units yet. Add those that already stand in your outlets."
        actions={<PageAction onClick={() => setAdding(true)}>Add unit</PageAction>}
        filters={[
          useRegionFilter(),
          {
            name: 'status',
            label: 'Status',
            options: optionsOf({ ...EQUIPMENT_STATUS_NAMES, missing: 'Reported missing' }),
          },
          { name: 'covered', label: 'AMC', options: optionsOf({ yes: 'Has a visit due', no: 'No visit due' }) },
        ]}
        columns={[
          {
            title: 'Serial',
            sort: 'serial',
            code: true,
            cell: (unit) => <UnitLink {...unit} />,
          },
          { title: 'Model', sort: 'model', cell: (unit) => unit.model },
          { title: 'Status', sort: 'status', brief: true, cell: (unit) => EQUIPMENT_STATUS_NAMES[unit.status] },
          { title: 'Outlet', cell: (unit) => <OutletLink {...unit} /> },
          { title: 'Region', cell: (unit) => unit.regionName },
          { title: 'Next AMC', brief: true, cell: ({ nextDue }) => (nextDue ? showDate(nextDue) : 'None') },
        ]}
        bulk={{
          nameOf: (unit) => unit.serial ?? 'a unit with no serial',
          actions: (units) => <Button onClick={() => setCovered(units)}>Set AMC contract</Button>,
        }}
      />
      {adding && <UnitDialog unit={{}} onClose={() => setAdding(false)} />}
      {covered && <ContractDialog units={covered} onClose={() => setCovered(null)} />}
    </>
  );
}
