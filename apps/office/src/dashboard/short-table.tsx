import { Button } from '@mantine/core';
import { useState } from 'react';
import { type Column, ListTable } from '../lists/list-table.tsx';

export const ROWS_AT_FIRST = 10;

/** The first rows of a table that can be as long as the staff list. */
export function ShortTable<Row extends { id: string }>({ rows, columns }: { rows: Row[]; columns: Column<Row>[] }) {
  const [whole, setWhole] = useState(false);
  return (
    <>
      <ListTable rows={whole ? rows : rows.slice(0, ROWS_AT_FIRST)} columns={columns} />
      {rows.length > ROWS_AT_FIRST && (
        <Button variant="default" mx="var(--edge)" mt={12} onClick={() => setWhole(!whole)}>
          {whole ? 'Show fewer' : `Show all ${rows.length.toLocaleString()}`}
        </Button>
      )}
    </>
  );
}
