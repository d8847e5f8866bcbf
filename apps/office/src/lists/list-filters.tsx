import { PlannedDate } from '@field-service/domain';
import { Button, Select, TextInput } from '@mantine/core';
import { useDebouncedCallback, useDisclosure } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';
import * as v from 'valibot';
import { useRegions, useTechnicians } from '../api/queries.ts';
import { JOB_TYPE_NAMES, type Option, optionsOf, recordOptions } from '../ui/wording.ts';
import type { ListAddress } from './use-list-address.ts';

/** `unset` says what applies while no option is chosen. */
export type Filter = { name: string; label: string; options: Option[]; unset?: string };

export const JOB_TYPE_FILTER: Filter = { name: 'jobType', label: 'Job type', options: optionsOf(JOB_TYPE_NAMES) };

export function useTechnicianFilter(name: string): Filter {
  return { name, label: 'Technician', options: recordOptions(useTechnicians().data) };
}

export function useRegionFilter(): Filter {
  return { name: 'regionId', label: 'Region', options: recordOptions(useRegions().data) };
}

export const isNarrowed = ({ filter: { sort, order, ...narrowing } }: ListAddress): boolean =>
  Object.keys(narrowing).length > 0;

function ChoiceFilter({ name, label, options, unset = 'All', address }: Filter & { address: ListAddress }) {
  return (
    <Select
      label={label}
      placeholder={unset}
      comboboxProps={{ width: '15rem', position: 'bottom-start' }}
      data={options}
      searchable={options.length > 10}
      clearable
      clearButtonProps={{ 'aria-label': `Clear ${label}` }}
      value={address.filter[name] ?? null}
      onChange={(value) => address.set({ [name]: value })}
    />
  );
}

function DateFilter({ name, label, address }: Pick<Filter, 'name' | 'label'> & { address: ListAddress }) {
  // A year passes through 0002, 0020 and 0202 as it is typed, and the address would lag behind the keys.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextInput
      type="date"
      label={label}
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
  datedBy,
}: {
  address: ListAddress;
  searchHint: string;
  filters: Filter[];
  datedBy?: string;
}) {
  const [typed, setTyped] = useState<string | null>(null);
  const [open, { toggle }] = useDisclosure();
  const inUse = [...filters.map(({ name }) => name), 'dateOf', 'from', 'to'].filter(
    (name) => address.filter[name],
  ).length;
  const searchSoon = useDebouncedCallback((search: string) => address.set({ search }, { replace: true }), 250);
  return (
    <search className="filters" data-open={open || undefined}>
      <TextInput
        type="search"
        label="Search"
        placeholder={searchHint}
        maxLength={200}
        leftSection={<Search />}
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
      <Button className="narrow-only" variant="default" aria-expanded={open} onClick={toggle}>
        Filters{inUse > 0 && ` (${inUse})`}
      </Button>
      {filters.map((filter) => (
        <ChoiceFilter key={filter.name} {...filter} address={address} />
      ))}
      {datedBy && (
        <div className="period">
          <ChoiceFilter
            name="dateOf"
            label="By date of"
            unset={datedBy}
            options={optionsOf({ approval: 'Approval' })}
            address={address}
          />
          <DateFilter name="from" label="From" address={address} />
          <DateFilter name="to" label="To" address={address} />
        </div>
      )}
    </search>
  );
}
