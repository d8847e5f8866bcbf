import { ListedMaterials } from '@field-service/domain';
import { useRegionFilter, useTechnicianFilter } from '../lists/list-filters.tsx';
import { ListPage } from '../lists/list-page.tsx';
import { useListAddress } from '../lists/use-list-address.ts';
import { TextLink } from '../ui/links.tsx';
import { StatusStamp } from '../ui/status-stamp.tsx';
import { optionsOf, STATUS_NAMES, showTime } from '../ui/wording.ts';

const { submitted, returned, approved } = STATUS_NAMES;

export function MaterialsPage() {
  const { filter } = useListAddress();
  return (
    <ListPage
      title="Materials"
      noun="submission"
      list="materials"
      row={ListedMaterials}
      datedBy="Submission"
      searchHint="Material or outlet"
      empty="No materials yet. Technicians submit them from the app."
      filters={[
        { name: 'status', label: 'Status', options: optionsOf({ submitted, returned, approved }) },
        useRegionFilter(),
        useTechnicianFilter('submitterId'),
      ]}
      columns={[
        filter.dateOf
          ? {
              title: 'Approved',
              sort: 'date',
              brief: true,
              cell: ({ approvedAt }) => approvedAt && showTime(approvedAt),
            }
          : { title: 'Submitted', sort: 'date', brief: true, cell: (sheet) => showTime(sheet.submittedAt) },
        { title: 'Technician', cell: (sheet) => sheet.submitterName },
        { title: 'Outlet', cell: (sheet) => sheet.outletName },
        {
          title: 'Materials',
          cell: ({ lines }) => (
            <div className="written">{lines.map(({ name, qty, unit }) => `${name}, ${qty} ${unit}`).join('\n')}</div>
          ),
        },
        { title: 'Note', cell: (sheet) => sheet.note },
        { title: 'Status', cell: (sheet) => <StatusStamp status={sheet.status} /> },
        { title: 'Job', brief: true, cell: ({ jobId }) => jobId && <TextLink to={`/jobs/${jobId}`}>See job</TextLink> },
      ]}
    />
  );
}
