import type { Dashboard, Status } from '@field-service/domain';
import { ListTable } from '../lists/list-table.tsx';
import { Caption } from '../ui/section.tsx';
import type { Option } from '../ui/wording.ts';
import { Bars, JobCount, type Narrowing, seriesOf, sumOf } from './figures.tsx';

/** From done to not begun, so that a bar fills from the left. Cancelled jobs are no part of the work. */
const SERIES = seriesOf(['approved', 'submitted', 'returned', 'draft', 'assigned']);

type Props = { by: 'regionId' | 'jobType'; title: string; groups: Option[]; data: Dashboard; period: Narrowing };

export function Progress({ by, title, groups, data, period }: Props) {
  const rows = groups
    .map(({ value: id, label: name }) => {
      const own = data.progress.filter((tally) => tally[by] === id && tally.status !== 'cancelled');
      return {
        id,
        name,
        total: sumOf(own),
        countOf: (status: Status) => sumOf(own.filter((tally) => tally.status === status)),
      };
    })
    .filter(({ total }) => total > 0);
  if (rows.length === 0) return null;
  type Row = (typeof rows)[number];
  const overdue = {
    title: 'Overdue',
    figure: true,
    cell: ({ id }: Row) => (
      <JobCount
        count={sumOf(data.overdue.filter(({ regionId }) => regionId === id))}
        filter={{ ...period, regionId: id, status: 'overdue' }}
      />
    ),
  };
  const caption = `Progress by ${title.toLowerCase()}`;
  return (
    <section aria-label={caption}>
      <Caption>{caption}</Caption>
      <Bars
        series={SERIES}
        rows={rows.map(({ name, countOf }) => ({
          ...Object.fromEntries(SERIES.map((part) => [part.name, countOf(part.name)])),
          name,
        }))}
      />
      <ListTable
        rows={rows}
        columns={[
          { title, cell: ({ name }) => name },
          {
            title: 'Done',
            figure: true,
            cell: ({ countOf, total }) => `${Math.floor((100 * countOf('approved')) / total)} %`,
          },
          ...SERIES.map(({ name: status, label }) => ({
            title: label,
            figure: true,
            cell: ({ id, countOf }: Row) => (
              <JobCount count={countOf(status)} filter={{ ...period, [by]: id, status }} />
            ),
          })),
          ...(by === 'regionId' ? [overdue] : []),
        ]}
      />
    </section>
  );
}
