import { ListedOutlet, listPageOf } from '@field-service/domain';
import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api/queries.ts';
import type { Option } from '../ui/wording.ts';

type Props = {
  initial?: Option | null;
  placeholder: string;
  error?: ReactNode;
  onPick(outlet: ListedOutlet | null): void;
};

/** There are too many outlets to load, so the server searches them. */
export function OutletPicker({ initial = null, placeholder, error, onPick }: Props) {
  const [chosen, setChosen] = useState(initial);
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed === chosen?.label ? '' : typed, 250);
  const found = useApi(listPageOf(ListedOutlet), `/api/outlets?${new URLSearchParams({ search })}`);
  const others = (found.data?.rows ?? [])
    .filter(({ id }) => id !== chosen?.value)
    .map(({ id, name, code }) => ({ value: id, label: `${name} (${code})` }));
  return (
    <Select
      label="Outlet"
      placeholder={placeholder}
      searchable
      allowDeselect={false}
      clearable
      clearButtonProps={{ 'aria-label': 'Clear Outlet' }}
      data={chosen ? [chosen, ...others] : others}
      filter={({ options }) => options}
      error={found.error?.message ?? error}
      value={chosen?.value ?? null}
      onSearchChange={setTyped}
      onChange={(id, option) => {
        setChosen(id ? option : null);
        onPick(found.data?.rows.find((outlet) => outlet.id === id) ?? null);
      }}
    />
  );
}
