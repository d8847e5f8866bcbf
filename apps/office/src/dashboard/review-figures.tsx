import type { Dashboard } from '@field-service/domain';
import { ListTable } from '../lists/list-table.tsx';
import { TextLink } from '../ui/links.tsx';
import { Caption, Row, Section } from '../ui/section.tsx';
import { countOf } from '../ui/wording.ts';
import { Bars, jobsPath, type Narrowing, seriesOf, sumOf } from './figures.tsx';
import { ROWS_AT_FIRST, ShortTable } from './short-table.tsx';

export function Backlog({ backlog }: Pick<Dashboard, 'backlog'>) {
  const title = 'QC backlog by age';
  if (sumOf(backlog) === 0)
    return (
      <Section title={title}>
        <Row>No job is waiting for review.</Row>
      </Section>
    );
  const rows = backlog.map(({ days, count }) => ({
    id: String(days),
    count,
    name: days === 0 ? 'Under a day' : `${countOf(days, 'day')}${days === backlog.length - 1 ? ' or more' : ''}`,
  }));
  return (
    <section aria-label={title}>
      <Caption aside={<TextLink to={jobsPath({ status: 'waiting' })}>See these jobs</TextLink>}>{title}</Caption>
      <Bars rows={rows} series={[{ name: 'count', label: 'Jobs', color: 'var(--ink)' }]} />
      <ListTable
        rows={rows.filter(({ count }) => count > 0)}
        columns={[
          { title: 'Waiting', cell: ({ name }) => name },
          {
            title: 'Jobs',
            figure: true,
            cell: ({ count }) => count.toLocaleString(),
          },
        ]}
      />
    </section>
  );
}

export function FirstTimeApproval({ firstTime, period }: Pick<Dashboard, 'firstTime'> & { period: Narrowing }) {
  const title = 'First-time approval by technician';
  if (firstTime.length === 0)
    return (
      <Section title={title}>
        <Row>No job has been reviewed yet.</Row>
      </Section>
    );
  const rows = firstTime
    .map((row) => ({ ...row, share: Math.round((100 * row.approved) / (row.approved + row.returned)) }))
    .sort((one, other) => one.share - other.share);
  return (
    <section aria-label={title}>
      <Caption aside="Lowest first">{title}</Caption>
      <Bars rows={rows.slice(0, ROWS_AT_FIRST)} series={seriesOf(['approved', 'returned'])} />
      <ShortTable
        rows={rows}
        columns={[
          {
            title: 'Technician',
            cell: ({ id, name }) => <TextLink to={jobsPath({ ...period, assigneeId: id })}>{name}</TextLink>,
          },
          { title: 'Approved', figure: true, cell: ({ approved }) => approved.toLocaleString() },
          { title: 'Returned', figure: true, cell: ({ returned }) => returned.toLocaleString() },
          { title: 'First time', figure: true, cell: ({ share }) => `${share} %` },
        ]}
      />
    </section>
  );
}
