import { addDays, Dashboard, generalConversationId } from '@field-service/domain';
import { Group, Select, SimpleGrid, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useApi, useRegions } from '../api/queries.ts';
import { ListTable } from '../lists/list-table.tsx';
import { useListAddress } from '../lists/use-list-address.ts';
import { ConversationLink, TextLink } from '../ui/links.tsx';
import { Loaded } from '../ui/page.tsx';
import { Caption, Row, Section } from '../ui/section.tsx';
import { JOB_TYPE_NAMES, optionsOf, recordOptions, showTime } from '../ui/wording.ts';
import { jobsPath, type Narrowing, sumOf } from './figures.tsx';
import { Progress } from './progress.tsx';
import { Backlog, FirstTimeApproval } from './review-figures.tsx';

function periodOf(month: string | undefined): Narrowing {
  if (!month) return {};
  const from = `${month}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

const showMonth = (month: string): string =>
  new Date(month).toLocaleDateString(undefined, { month: 'long', year: 'numeric', timeZone: 'UTC' });

function Headlines({ data, period }: { data: Dashboard; period: Narrowing }) {
  const figures: [string, number, Narrowing][] = [
    ['Approved', sumOf(data.progress.filter(({ status }) => status === 'approved')), { ...period, status: 'approved' }],
    ['Overdue', sumOf(data.overdue), { ...period, status: 'overdue' }],
    ['Waiting for QC', sumOf(data.backlog), { status: 'submitted' }],
    ['With late work', data.lateWork, { status: 'late' }],
    ['Equipment changes held', data.heldEffects, { status: 'held' }],
  ];
  return (
    <SimpleGrid className="sheet" cols={{ base: 2, md: figures.length }} spacing={0}>
      {figures.map(([label, count, filter]) => (
        <Link key={label} to={jobsPath(filter)} className="headline">
          <Text fz={28} fw={700} c="var(--ink)">
            {count.toLocaleString()}
          </Text>
          <Text size="sm">{label}</Text>
        </Link>
      ))}
    </SimpleGrid>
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
      <ListTable
        rows={silent}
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
        const period = periodOf(month);
        return (
          <>
            <Group px={24} py={12} align="flex-end">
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
