import '@mantine/charts/styles.css';
import { BarChart } from '@mantine/charts';
import { Box } from '@mantine/core';
import { TextLink } from '../ui/links.tsx';
import { STATUS_NAMES } from '../ui/wording.ts';

export type Narrowing = Record<string, string>;

export const jobsPath = (filter: Narrowing): string => `/jobs?${new URLSearchParams(filter)}`;

export const sumOf = (rows: { count: number }[]): number => rows.reduce((sum, { count }) => sum + count, 0);

/** A count of jobs that leads to those jobs. */
export function JobCount({ count, filter }: { count: number; filter: Narrowing }) {
  return count === 0 ? '0' : <TextLink to={jobsPath(filter)}>{count.toLocaleString()}</TextLink>;
}

const COLOURS = {
  approved: '#2F9E5B',
  submitted: '#4C6EF5',
  returned: '#E03131',
  draft: '#E8A317',
  assigned: '#9A9CB5',
};

export const seriesOf = (statuses: (keyof typeof COLOURS)[]) =>
  statuses.map((name) => ({ name, label: STATUS_NAMES[name], color: COLOURS[name] }));

type Props = {
  rows: ({ name: string } & Record<string, unknown>)[];
  series: { name: string; label: string; color: string }[];
};

/** Hidden from screen readers, since the same figures always stand beside it in a table. */
export function Bars({ rows, series }: Props) {
  const withLegend = series.length > 1;
  return (
    <Box aria-hidden className="sheet" px="var(--edge)" py={12} style={{ borderBottom: 0 }}>
      <BarChart
        h={rows.length * 30 + (withLegend ? 80 : 36)}
        data={rows}
        dataKey="name"
        series={series}
        type="stacked"
        orientation="vertical"
        gridAxis="y"
        gridColor="var(--rule)"
        textColor="var(--quiet)"
        maxBarWidth={20}
        withLegend={withLegend}
        legendProps={{ itemSorter: null }}
        accessibilityLayer={false}
        xAxisProps={{ allowDecimals: false }}
        yAxisProps={{ width: 'auto', interval: 0 }}
        valueFormatter={(value) => value.toLocaleString()}
      />
    </Box>
  );
}
