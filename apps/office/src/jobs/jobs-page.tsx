import { ListedJob, OutletRecord } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useApi } from '../api/queries.ts';
import { JOB_TYPE_FILTER, useRegionFilter, useTechnicianFilter } from '../lists/list-filters.tsx';
import { ListPage } from '../lists/list-page.tsx';
import { useListAddress } from '../lists/use-list-address.ts';
import { TextLink } from '../ui/links.tsx';
import { PageAction } from '../ui/page.tsx';
import { StatusStamp } from '../ui/status-stamp.tsx';
import { JOB_TYPE_NAMES, optionsOf, recordOptions, STATUS_NAMES, showDate } from '../ui/wording.ts';
import { CHANGE_ACTIONS, CHANGES, ChangeDialog, type PlannedChange } from './change-dialog.tsx';
import { JobDate } from './job-date.tsx';
import { NewJobDialog } from './new-job-dialog.tsx';
import { ReportMenu } from './report-menu.tsx';

export function JobsPage() {
  const { filter } = useListAddress();
  const outlet = useApi(
    OutletRecord,
    filter.outletId ? `/api/outlets/${encodeURIComponent(filter.outletId)}` : null,
  ).data;
  const [adding, setAdding] = useState(false);
  const [planned, setPlanned] = useState<PlannedChange | null>(null);
  return (
    <>
      <ListPage
        title="Jobs"
        noun="job"
        list="jobs"
        row={ListedJob}
        datedBy="Visit"
        searchHint="Outlet name or code"
        empty={
          <span>
            No jobs yet. Add one, or select many in the <TextLink to="/outlets">list of outlets</TextLink> and choose
            Create jobs.
          </span>
        }
        actions={
          <>
            <ReportMenu
              label="Reports (ZIP)"
              pathOf={(language) => `/api/reports/${language}?${new URLSearchParams(filter)}`}
            />
            <PageAction onClick={() => setAdding(true)}>Add job</PageAction>
          </>
        }
        filters={[
          {
            name: 'status',
            label: 'Status',
            options: optionsOf({
              overdue: 'Overdue',
              ...STATUS_NAMES,
              waiting: 'Waiting for QC',
              uploading: 'Files on their way',
              late: 'Has late work',
              held: 'Equipment change held',
            }),
          },
          JOB_TYPE_FILTER,
          useRegionFilter(),
          useTechnicianFilter('assigneeId'),
          ...(filter.outletId && outlet
            ? [{ name: 'outletId', label: 'Outlet', options: recordOptions([outlet]) }]
            : []),
        ]}
        columns={[
          {
            title: 'Outlet',
            cell: (job) => (
              <TextLink strong to={`/jobs/${job.id}`}>
                {job.outletName}
              </TextLink>
            ),
          },
          { title: 'Code', code: true, cell: (job) => job.outletCode },
          { title: 'Job type', brief: true, cell: (job) => JOB_TYPE_NAMES[job.jobType] },
          filter.dateOf
            ? {
                title: 'Approved',
                sort: 'date',
                brief: true,
                cell: ({ approvedOn }) => approvedOn && showDate(approvedOn),
              }
            : { title: 'Date', sort: 'date', brief: true, cell: (job) => <JobDate {...job} /> },
          { title: 'Technician', cell: (job) => job.assigneeName },
          { title: 'Region', cell: (job) => job.regionName },
          { title: 'Status', cell: (job) => <StatusStamp status={job.status} /> },
        ]}
        bulk={{
          nameOf: (job) => job.outletName,
          actions: (jobs) =>
            CHANGE_ACTIONS.map((action) => (
              <Button
                key={action}
                variant={action === 'cancel' ? 'default' : 'filled'}
                onClick={() => setPlanned({ action, jobs })}
              >
                {CHANGES[action].label} jobs
              </Button>
            )),
        }}
      />
      {adding && <NewJobDialog onClose={() => setAdding(false)} />}
      {planned && <ChangeDialog {...planned} onClose={() => setPlanned(null)} />}
    </>
  );
}
