import type { CompanyZone, Setup } from '@field-service/domain';
import { Button, Group, Text } from '@mantine/core';
import { Square, SquareCheckBig } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { describeZone, ZoneButton } from './installation.tsx';

const STEPS: { key: keyof Setup['done']; title: string; why: string; action: string; page: string }[] = [
  {
    key: 'outlets',
    title: 'Add outlets',
    why: 'Bring your list as CSV or Excel. With coordinates, visits made off site are flagged.',
    action: 'Import outlets',
    page: '/import/outlets',
  },
  {
    key: 'regions',
    title: 'Check your regions',
    why: 'An import makes those that it names. A region decides which outlets and reviews reach a phone.',
    action: 'Open regions',
    page: '/regions',
  },
  {
    key: 'technicians',
    title: 'Add technicians',
    why: 'They sign in to the app with their e-mail.',
    action: 'Import users',
    page: '/import/users',
  },
  {
    key: 'supervisors',
    title: 'Add supervisors',
    why: 'They approve or return the work of their regions.',
    action: 'Open users',
    page: '/users',
  },
  {
    key: 'templates',
    title: 'Publish a form',
    why: 'A job keeps the form that was current when it was created.',
    action: 'Open forms',
    page: '/forms',
  },
  {
    key: 'jobs',
    title: 'Assign the first jobs',
    why: 'Select outlets, then choose Create jobs.',
    action: 'Open outlets',
    page: '/outlets',
  },
];

function Step({ isDone, title, why, children }: { isDone: boolean; title: string; why: string; children: ReactNode }) {
  return (
    <Group className="ruled" px="var(--edge)" py={16}>
      {isDone ? (
        <SquareCheckBig role="img" aria-label="Done" color="var(--ink)" />
      ) : (
        <Square role="img" aria-label="To do" />
      )}
      <div style={{ flex: '1 1 15rem' }}>
        <Text fw={600}>{title}</Text>
        <Text size="sm" c="dimmed">
          {why}
        </Text>
      </div>
      {children}
    </Group>
  );
}

export function Checklist({ done, zone }: { done: Setup['done']; zone: CompanyZone }) {
  const hasZone = zone.source !== 'machine';
  const next = hasZone ? STEPS.find((step) => !done[step.key]) : undefined;
  return (
    <>
      <Text px="var(--edge)" py={16} fw={600}>
        {STEPS.filter((step) => done[step.key]).length + Number(hasZone)} of {STEPS.length + 1} steps done
      </Text>
      <div className="sheet">
        <Step isDone={hasZone} title="Choose your time zone" why={describeZone(zone)}>
          <ZoneButton zone={zone} w={150} variant={hasZone ? 'default' : 'filled'} />
        </Step>
        {STEPS.map(({ key, title, why, action, page }) => (
          <Step key={key} isDone={Boolean(done[key])} title={title} why={why}>
            <Button component={Link} to={page} w={150} variant={key === next?.key ? 'filled' : 'default'}>
              {action}
            </Button>
          </Step>
        ))}
      </div>
    </>
  );
}
