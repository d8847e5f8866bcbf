import { Dashboard, generalConversationId } from '@field-service/domain';
import { Group, Select, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useApi, useRegions } from '../api/queries.ts';
import { monthOf } from '../lists/period-menu.tsx';
import { useListAddress } from '../lists/use-list-address.ts';
import { ConversationLink, TextLink } from '../ui/links.tsx';
import { Loaded } from '../ui/page.tsx';
import { Caption, Row, Section } from '../ui/section.tsx';
import { countOf, JOB_TYPE_NAMES, optionsOf, recordOptions, showTime } from '../ui/wording.ts';
import { jobsPath, type Narrowing, sumOf } from './figures.tsx';
import { Progress } from './progress.tsx';
import { Backlog, FirstTimeApproval } from './review-figures.tsx';
import { ShortTable } from './short-table.tsx';

const showMonth = (month: string): string =>
  new Date(month).toLocaleDateString(undefined, { month: 'long', year: 'numeric', timeZone: 'UTC' });

function Headlines({ data, period }: { data: Dashboard; period: Narrowing }) {
  const approved = sumOf(data.progress.filter(({ status }) => status === 'approved'));
  const all = sumOf(data.progress.filter(({ status }) => status !== 'cancelled'));
  const figures: [label: string, meaning: string, count: number, filter: Narrowing][] = [
    ['Approved', `Of ${countOf(all, 'job')}`, approved, { ...period, status: 'approved' }],
    ['Overdue', 'Not handed in by their date', sumOf(data.overdue), { ...period, status: 'overdue' }],
    ['Waiting for QC', 'Handed in, with all their files', sumOf(data.backlog), { status: 'waiting' }],
    ['With late work', 'Work that came too late for its job', data.lateWork, { status: 'late' }],
    ['Equipment changes held', 'Approved, but at odds with the records', data.heldEffects, { status: 'held' }],
  ];
  return (
    <div className="sheet headlines">
      {figures.map(([label, meaning, count, filter]) => (
        <Link key={label} to={jobsPath(filter)} className="headline">
          <Text fz={28} fw={700} c="var(--ink)">
            {count.toLocaleString()}
          </Text>
          <Text size="sm" fw={600}>
            {label}
          </Text>
          <Text size="sm" c="dimmed">
            {meaning}
          </Text>
        </Link>
      ))}
    </div>
  );
}

function SilentPhones({ silent }: Pick<Dashboard, 'silent'>) {
  const title = 'Phones that have not synced for a day';
  if (silent.length === 0)
    return (
      <Section title={title}>
        <Row>Everyone's phone has synced.</Row>
      </Section>
    );
  return (
    <section aria-label={title}>
      <Caption aside={silent.length.toLocaleString()}>{title}</Caption>
      <ShortTable
        // A phone that has gone quiet may hold work; one that was never signed in holds none.
        rows={silent.toSorted(
          (one, other) => (one.lastSeenAt ?? Number.MAX_VALUE) - (other.lastSeenAt ?? Number.MAX_VALUE),
        )}
        columns={[
          {
            title: 'Name',
            cell: ({ name }) => <TextLink to={`/users?${new URLSearchParams({ search: name })}`}>{name}</TextLink>,
          },
          { title: 'Last seen', cell: ({ lastSeenAt }) => (lastSeenAt ? showTime(lastSeenAt) : 'Not signed in') },
          {
            title: 'Messages',
            cell: ({ id, name }) => (
              <ConversationLink id={generalConversationId(id)} title={name}>
                Message
              </ConversationLink>
            ),
          },
        ]}
      />
    </section>
  );
}

export function DashboardView() {
  const address = useListAddress();
  const { month } = address.filter;
  const query = useApi(Dashboard, `/api/dashboard?${new URLSearchParams(month ? { month } : {})}`);
  const regions = recordOptions(useRegions().data);
  return (
    <Loaded query={query}>
      {(data) => {
        const period = month ? monthOf(month) : {};
        return (
          <>
            <Group px="var(--edge)" py={12} align="flex-end">
              <Select
                label="Jobs dated in"
                placeholder="All months"
                clearable
                clearButtonProps={{ 'aria-label': 'Show all months' }}
                data={data.months.map((value) => ({ value, label: showMonth(value) }))}
                value={month ?? null}
                onChange={(value) => address.set({ month: value })}
              />
              {month && (
                <Text size="sm" c="dimmed" pb={8}>
                  The QC backlog, late work and held changes are those of all months.
                </Text>
              )}
            </Group>
            <Headlines data={data} period={period} />
            {data.unsupervised.map(({ regionId, count }) => (
              <Text key={regionId} className="warning" px="var(--edge)" py={8}>
                {regions.find(({ value }) => value === regionId)?.label} has no supervisor, so nobody is reviewing its{' '}
                <TextLink to={jobsPath({ status: 'waiting', regionId })}>{countOf(count, 'waiting job')}</TextLink>.
                Give the region to one in <TextLink to="/users">Users</TextLink>.
              </Text>
            ))}
            <Progress by="regionId" title="Region" groups={regions} data={data} period={period} />
            <Progress by="jobType" title="Job type" groups={optionsOf(JOB_TYPE_NAMES)} data={data} period={period} />
            <div className="columns even">
              <div>
                <Backlog backlog={data.backlog} />
                <SilentPhones silent={data.silent} />
              </div>
              <FirstTimeApproval firstTime={data.firstTime} period={period} />
            </div>
          </>
        );
      }}
    </Loaded>
  );
}
