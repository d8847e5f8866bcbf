import { Button, Group, Select, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useRegions } from '../api/queries.ts';
import { type Option, recordOptions } from '../ui/wording.ts';
import type { ListAddress } from './use-list-address.ts';

export type Filter = { name: string; label: string; options: Option[] };

export function useRegionFilter(): Filter {
  return { name: 'regionId', label: 'Region', options: recordOptions(useRegions().data) };
}

export const isNarrowed = ({ filter: { sort, order, ...narrowing } }: ListAddress): boolean =>
  Object.keys(narrowing).length > 0;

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
  const searchSoon = useDebouncedCallback((search: string) => address.set({ search }, { replace: true }), 250);
  return (
    <Group px={24} py={12} gap={12} align="flex-end" role="search">
      <TextInput
        type="search"
        label="Search"
        placeholder={searchHint}
        w={250}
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
      {filters.map(({ name, label, options }) => (
        <Select
          key={name}
          label={label}
          placeholder="All"
          w={160}
          data={options}
          searchable={options.length > 10}
          clearable
          clearButtonProps={{ 'aria-label': `Clear ${label}` }}
          value={address.filter[name] ?? null}
          onChange={(value) => address.set({ [name]: value })}
        />
      ))}
      {isNarrowed(address) && (
        <Button variant="default" onClick={address.clear}>
          Clear filters
        </Button>
      )}
    </Group>
  );
}
