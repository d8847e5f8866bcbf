import { ListedJob } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { useTechnicians } from '../api/queries.ts';
import { useRegionFilter } from '../lists/list-filters.tsx';
import { ListPage } from '../lists/list-page.tsx';
import { PageAction } from '../ui/page.tsx';
import { StatusStamp } from '../ui/status-stamp.tsx';
import { JOB_TYPE_NAMES, optionsOf, recordOptions, STATUS_NAMES, showDate } from '../ui/wording.ts';
import { CHANGES, ChangeDialog, type PlannedChange } from './change-dialog.tsx';

export function JobsPage() {
  const navigate = useNavigate();
  const [planned, setPlanned] = useState<PlannedChange | null>(null);
  return (
    <>
      <ListPage
        title="Jobs"
        noun="job"
        path="/api/jobs"
        row={ListedJob}
        searchHint="Outlet name or code"
        empty="No jobs yet. Select outlets in their list, then choose Create jobs."
        actions={<PageAction onClick={() => navigate('/outlets')}>Choose outlets for new jobs</PageAction>}
        filters={[
          { name: 'status', label: 'Status', options: optionsOf({ overdue: 'Overdue', ...STATUS_NAMES }) },
          { name: 'jobType', label: 'Job type', options: optionsOf(JOB_TYPE_NAMES) },
          useRegionFilter(),
          { name: 'assigneeId', label: 'Technician', options: recordOptions(useTechnicians().data) },
        ]}
        columns={[
          { title: 'Outlet', cell: (job) => job.outletName },
          { title: 'Code', code: true, cell: (job) => job.outletCode },
          { title: 'Job type', cell: (job) => JOB_TYPE_NAMES[job.jobType] },
          { title: 'Date', sort: 'scheduledDate', cell: (job) => showDate(job.scheduledDate) },
          { title: 'Technician', cell: (job) => job.assigneeName },
          { title: 'Region', cell: (job) => job.regionName },
          { title: 'Status', cell: (job) => <StatusStamp status={job.status} /> },
        ]}
        bulk={{
          nameOf: (job) => job.outletName,
          actions: (jobs) =>
            (['reassign', 'reschedule', 'cancel'] as const).map((action) => (
              <Button key={action} onClick={() => setPlanned({ action, jobs })}>
                {CHANGES[action].label} jobs
              </Button>
            )),
        }}
      />
      {planned && <ChangeDialog {...planned} onClose={() => setPlanned(null)} />}
    </>
  );
}
