import { ListedEquipment } from '@field-service/domain';
import { useState } from 'react';
import { useRegionFilter } from '../lists/list-filters.tsx';
import { ListPage } from '../lists/list-page.tsx';
import { OpenRow } from '../lists/list-table.tsx';
import { PageAction } from '../ui/page.tsx';
import { EQUIPMENT_STATUS_NAMES, optionsOf } from '../ui/wording.ts';
import { UnitDialog } from './unit-dialog.tsx';

export function EquipmentPage() {
  const [edited, setEdited] = useState<Partial<ListedEquipment> | null>(null);
  return (
    <>
      <ListPage
        title="Equipment"
        noun="unit"
        path="/api/equipment"
        row={ListedEquipment}
        searchHint="Serial, model or outlet"
        empty="No units yet. Add those that already stand in your outlets."
        actions={<PageAction onClick={() => setEdited({})}>Add unit</PageAction>}
        filters={[useRegionFilter(), { name: 'status', label: 'Status', options: optionsOf(EQUIPMENT_STATUS_NAMES) }]}
        columns={[
          {
            title: 'Serial',
            sort: 'serial',
            code: true,
            cell: (unit) => <OpenRow onClick={() => setEdited(unit)}>{unit.serial ?? 'No serial'}</OpenRow>,
          },
          { title: 'Model', sort: 'model', cell: (unit) => unit.model },
          { title: 'Status', sort: 'status', cell: (unit) => EQUIPMENT_STATUS_NAMES[unit.status] },
          { title: 'Outlet', cell: (unit) => unit.outletName ?? 'In no outlet' },
          { title: 'Region', cell: (unit) => unit.regionName },
        ]}
      />
      {edited && <UnitDialog unit={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
