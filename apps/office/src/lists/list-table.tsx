import { Anchor, Checkbox, Group, Table, UnstyledButton } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ListAddress } from './use-list-address.ts';

/** A `brief` cell, like a code or a figure, stays on one line. */
export type Column<Row> = {
  title: string;
  sort?: string;
  brief?: boolean;
  code?: boolean;
  figure?: boolean;
  cell(row: Row): ReactNode;
};

export type Ticks<Row> = { ids: string[]; set(ids: string[]): void; nameOf(row: Row): string };

/** The cell that opens its row in a dialog. */
export function OpenRow({ onClick, children }: { onClick(): void; children: string }) {
  return (
    <Anchor component="button" inherit fw={600} ta="left" onClick={onClick}>
      {children}
    </Anchor>
  );
}

function SortHeading({
  title,
  sort,
  current,
  address,
}: {
  title: string;
  sort: string;
  current?: string;
  address: ListAddress;
}) {
  const order = sort !== current ? undefined : address.filter.order === 'desc' ? 'descending' : 'ascending';
  const Icon = order ? { ascending: ArrowUp, descending: ArrowDown }[order] : ChevronsUpDown;
  return (
    <Table.Th aria-sort={order}>
      <UnstyledButton
        fz="inherit"
        fw="inherit"
        onClick={() => address.set({ sort, order: order === 'ascending' ? 'desc' : null })}
      >
        <Group component="span" gap={4} wrap="nowrap">
          {title}
          <Icon />
        </Group>
      </UnstyledButton>
    </Table.Th>
  );
}

type Props<Row> = { rows: Row[]; columns: Column<Row>[]; address?: ListAddress; ticks?: Ticks<Row> };

/** The first sortable column is the server's default order. */
export function ListTable<Row extends { id: string }>({ rows, columns, address, ticks }: Props<Row>) {
  const current = address?.filter.sort ?? columns.find((column) => column.sort)?.sort;
  const isTicked = (row: Row): boolean => ticks?.ids.includes(row.id) ?? false;
  return (
    <Table.ScrollContainer
      minWidth={columns.reduce((width, { figure }) => width + (figure ? 70 : columns.length > 4 ? 135 : 110), 0)}
      type="native"
      className="sheet rows"
    >
      <Table
        highlightOnHover
        highlightOnHoverColor="var(--wash)"
        borderColor="var(--rule)"
        horizontalSpacing={12}
        verticalSpacing={8}
      >
        <Table.Thead>
          <Table.Tr>
            {ticks && (
              <Table.Th w={44} pr={0}>
                <Checkbox
                  aria-label="Select this page"
                  checked={rows.every(isTicked)}
                  onChange={({ target }) => ticks.set(target.checked ? rows.map(({ id }) => id) : [])}
                />
              </Table.Th>
            )}
            {columns.map(({ title, sort, figure }) =>
              sort && address ? (
                <SortHeading key={title} {...{ title, sort, current, address }} />
              ) : (
                <Table.Th key={title} ta={figure ? 'right' : undefined}>
                  {title}
                </Table.Th>
              ),
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id} bg={isTicked(row) ? 'var(--wash)' : undefined}>
              {ticks && (
                <Table.Td pr={0}>
                  <Checkbox
                    aria-label={`Select ${ticks.nameOf(row)}`}
                    checked={isTicked(row)}
                    onChange={({ target }) =>
                      ticks.set(target.checked ? [...ticks.ids, row.id] : ticks.ids.filter((id) => id !== row.id))
                    }
                  />
                </Table.Td>
              )}
              {columns.map(({ title, brief, code, figure, cell }) => (
                <Table.Td
                  key={title}
                  className={code ? 'code brief' : brief || figure ? 'brief' : undefined}
                  ta={figure ? 'right' : undefined}
                >
                  {cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
