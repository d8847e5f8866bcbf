import { addDays } from '@field-service/domain';
import { Button, Menu } from '@mantine/core';
import { ChevronDown } from 'lucide-react';
import { useToday } from '../api/queries.ts';
import type { ListAddress } from './use-list-address.ts';

type Period = { from: string; to: string };

/** The month that a date lies in. */
export function monthOf(date: string): Period {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

const PERIODS: Record<string, (today: string) => Period> = {
  Today: (today) => ({ from: today, to: today }),
  'This month': monthOf,
  'Last month': (today) => monthOf(addDays(monthOf(today).from, -1)),
};

export function PeriodMenu({ address }: { address: ListAddress }) {
  const today = useToday();
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button variant="default" disabled={!today} rightSection={<ChevronDown />}>
          Period
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {Object.entries(PERIODS).map(([name, periodOf]) => (
          <Menu.Item key={name} onClick={() => address.set(periodOf(today))}>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
