import { type CompanyZone, Installation } from '@field-service/domain';
import { Button, type ButtonProps, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useApi } from '../api/queries.ts';
import { TimeZoneDialog } from './time-zone-dialog.tsx';
import { showZone } from './time-zones.ts';

export const useInstallation = () => useApi(Installation, '/api/installation');

export function describeZone({ name, source }: CompanyZone): string {
  const days = `Due dates, pay months and reports follow ${showZone(name)}`;
  if (source === 'machine') return `${days}, the server's own time zone, until you choose the company's.`;
  return source === 'setting' ? `${days}, as the server's TIME_ZONE setting says.` : `${days}.`;
}

export function ZoneButton({ zone, ...look }: { zone: CompanyZone } & ButtonProps) {
  const [isOpen, setOpen] = useState(false);
  if (zone.source === 'setting') return null;
  return (
    <>
      <Button {...look} onClick={() => setOpen(true)}>
        {zone.source === 'machine' ? 'Choose zone' : 'Change zone'}
      </Button>
      {isOpen && <TimeZoneDialog zone={zone} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Stands out until a zone has been chosen. */
export function ZoneLine({ zone }: { zone: CompanyZone }) {
  const isOpenQuestion = zone.source === 'machine';
  return (
    <Group className={isOpenQuestion ? 'sheet' : undefined} px="var(--edge)" py={16}>
      <Text size="sm" flex="1 1 15rem" fw={isOpenQuestion ? 600 : undefined} c={isOpenQuestion ? undefined : 'dimmed'}>
        {describeZone(zone)}
      </Text>
      <ZoneButton zone={zone} variant={isOpenQuestion ? 'filled' : 'default'} />
    </Group>
  );
}

export function PublicUrlNotice() {
  return (
    <Text className="sheet warning" size="sm" px="var(--edge)" py={16} role="status">
      Sign-in mails hold a code but no link, because the server does not know its address. Start it with{' '}
      <b>PUBLIC_URL={location.origin}</b>.
    </Text>
  );
}
