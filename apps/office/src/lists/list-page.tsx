import { IMPORT_FIELDS, LIST_PAGE_SIZE, type ListPage as Listed, listPageOf } from '@field-service/domain';
import { Button, Group, Pagination, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import type * as v from 'valibot';
import { useApi } from '../api/queries.ts';
import { EmptyState, Loaded, ON_BAND, Page } from '../ui/page.tsx';
import { countOf } from '../ui/wording.ts';
import { ExportMenu } from './export-menu.tsx';
import { type Filter, isNarrowed, ListFilters } from './list-filters.tsx';
import { type Column, ListTable } from './list-table.tsx';
import { PeriodMenu } from './period-menu.tsx';
import { useListAddress } from './use-list-address.ts';

/** The rows that a bulk action is for, as the server takes them and in words. */
export type Selection = {
  rows: { ids: string[] } | { filter: Record<string, string> };
  summary: string;
  /** Called once the action is done, so that a second press cannot repeat it. */
  clear?(): void;
};

type Props<Row> = {
  title: string;
  /** One row, in the singular. */
  noun: string;
  /** Its name in the API, as in `/api/jobs`. */
  list: string;
  row: v.GenericSchema<unknown, Row>;
  columns: Column<Row>[];
  filters: Filter[];
  /** Offers a period, and names the date that it goes by unless that of approval is chosen. */
  datedBy?: string;
  searchHint: string;
  /** What to do about a list with no rows at all. */
  empty: ReactNode;
  /** Buttons on the band. They can read the list's filter with `useListAddress`. */
  actions?: ReactNode;
  bulk?: { nameOf(row: Row): string; actions(selection: Selection): ReactNode };
};

/** A list that the server searches, filters, sorts and pages. */
export function ListPage<Row extends { id: string }>({
  title,
  noun,
  list,
  row,
  columns,
  filters,
  datedBy,
  searchHint,
  empty,
  actions,
  bulk,
}: Props<Row>) {
  const address = useListAddress();
  const query = useApi(listPageOf(row), `/api/${list}?${address.query}`);
  const [ticked, setTicked] = useState<string[] | 'all'>([]);
  const [tickedAt, setTickedAt] = useState(address.query);
  if (tickedAt !== address.query) {
    setTickedAt(address.query);
    setTicked([]);
  }

  const shortcuts = (
    <Group gap={12} ml="auto">
      {datedBy && <PeriodMenu address={address} />}
      {isNarrowed(address) && (
        <Button variant="default" onClick={address.clear}>
          Clear filters
        </Button>
      )}
    </Group>
  );

  function showRows({ rows, total, capped }: Listed<Row>): ReactNode {
    if (rows.length === 0) {
      if (!isNarrowed(address) && total === 0) return <EmptyState>{empty}</EmptyState>;
      return (
        <EmptyState>
          <Text>No {noun}s here.</Text>
          <Button variant="default" onClick={address.clear}>
            Show all {noun}s
          </Button>
        </EmptyState>
      );
    }
    const all = `${capped ? 'more than ' : ''}${countOf(total, noun)}`;
    // Only rows on show count as ticked, so that an action never reaches one that has left the list.
    const ids = rows.map(({ id }) => id).filter((id) => ticked === 'all' || ticked.includes(id));
    const selection: Selection =
      ticked === 'all'
        ? { rows: { filter: address.filter }, summary: all }
        : { rows: { ids }, summary: countOf(ids.length, noun) };
    // While the next filter loads, the count on show is still the last one's.
    const canAct = bulk && !query.isPlaceholderData;
    return (
      <>
        <Group px="var(--edge)" pb={12} gap={12} mih={48}>
          <Text size="sm" fw={600} role="status">
            {ids.length > 0 ? `Selected: ${selection.summary}` : `Found: ${all}`}
          </Text>
          {canAct && ticked !== 'all' && (
            <Button variant="default" onClick={() => setTicked('all')}>
              Select all found
            </Button>
          )}
          {canAct && ids.length > 0 && bulk.actions({ ...selection, clear: () => setTicked([]) })}
          {shortcuts}
        </Group>
        <ListTable
          rows={rows}
          columns={columns}
          address={address}
          ticks={bulk && { ids, set: setTicked, nameOf: bulk.nameOf }}
        />
        <Pagination
          px="var(--edge)"
          py={16}
          hideWithOnePage
          total={Math.ceil(total / LIST_PAGE_SIZE)}
          value={address.page}
          onChange={(page) => address.set({ page: String(page) })}
          getControlProps={(control) => ({ 'aria-label': `Go to ${control} page` })}
        />
      </>
    );
  }

  return (
    <Page
      title={title}
      actions={
        <>
          <ExportMenu list={list} filter={address.filter} />
          {Object.hasOwn(IMPORT_FIELDS, list) && (
            <Button {...ON_BAND} component={Link} to={`/import/${list}`}>
              Import
            </Button>
          )}
          {actions}
        </>
      }
    >
      <ListFilters address={address} searchHint={searchHint} filters={filters} datedBy={datedBy} />
      {!query.data?.rows.length && isNarrowed(address) && (
        <Group px="var(--edge)" pb={12}>
          {shortcuts}
        </Group>
      )}
      <Loaded query={query}>{showRows}</Loaded>
    </Page>
  );
}
