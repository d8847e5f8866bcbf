import { PlannedDate } from '@field-service/domain';
import { Button, Group, Select, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';
import * as v from 'valibot';
import { useRegions, useTechnicians } from '../api/queries.ts';
import { JOB_TYPE_NAMES, type Option, optionsOf, recordOptions } from '../ui/wording.ts';
import type { ListAddress } from './use-list-address.ts';

/** Without options, it takes a date. */
export type Filter = { name: string; label: string; options?: Option[] };

export const DATE_FILTERS: Filter[] = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
];

export const JOB_TYPE_FILTER: Filter = { name: 'jobType', label: 'Job type', options: optionsOf(JOB_TYPE_NAMES) };

export function useTechnicianFilter(name: string): Filter {
  return { name, label: 'Technician', options: recordOptions(useTechnicians().data) };
}

export function useRegionFilter(): Required<Filter> {
  return { name: 'regionId', label: 'Region', options: recordOptions(useRegions().data) };
}

export const isNarrowed = ({ filter: { sort, order, ...narrowing } }: ListAddress): boolean =>
  Object.keys(narrowing).length > 0;

function DateFilter({ name, label, address }: Filter & { address: ListAddress }) {
  // A year passes through 0002, 0020 and 0202 as it is typed, and the address would lag behind the keys.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextInput
      type="date"
      label={label}
      w={140}
      value={typed ?? address.filter[name] ?? ''}
      onChange={({ target: { value } }) => {
        setTyped(value);
        if (!value || v.is(PlannedDate, value)) address.set({ [name]: value }, { replace: true });
      }}
      onBlur={() => setTyped(null)}
    />
  );
}

export function ListFilters({
  address,
  searchHint,
  filters,
}: {
  address: ListAddress;
  searchHint: string;
  filters: Filter[];
}) {
  const [typed, setTyped] = useState<string | null>(null);
  const dates = filters.filter(({ options }) => !options);
  const searchSoon = useDebouncedCallback((search: string) => address.set({ search }, { replace: true }), 250);
  return (
    <Group px={24} py={12} gap={12} align="flex-end" role="search">
      <TextInput
        type="search"
        label="Search"
        placeholder={searchHint}
        w={220}
        maxLength={200}
        leftSection={<Search size={16} />}
        value={typed ?? address.filter.search ?? ''}
        onChange={({ target }) => {
          setTyped(target.value);
          searchSoon(target.value);
        }}
        onBlur={() => {
          searchSoon.flush();
          setTyped(null);
        }}
      />
      {filters.map(
        ({ name, label, options }) =>
          options && (
            <Select
              key={name}
              label={label}
              placeholder="All"
              w={150}
              comboboxProps={{ width: 240, position: 'bottom-start' }}
              data={options}
              searchable={options.length > 10}
              clearable
              clearButtonProps={{ 'aria-label': `Clear ${label}` }}
              value={address.filter[name] ?? null}
              onChange={(value) => address.set({ [name]: value })}
            />
          ),
      )}
      {dates.length > 0 && (
        <Group gap={12}>
          {dates.map((filter) => (
            <DateFilter key={filter.name} {...filter} address={address} />
          ))}
        </Group>
      )}
      {isNarrowed(address) && (
        <Button variant="default" onClick={address.clear}>
          Clear filters
        </Button>
      )}
    </Group>
  );
}
