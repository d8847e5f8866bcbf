import type { Setup } from '@field-service/domain';
import { Button, Group, Text } from '@mantine/core';
import { Square, SquareCheckBig } from 'lucide-react';
import { Link } from 'react-router';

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

export function Checklist({ done }: Setup) {
  const next = STEPS.find((step) => !done[step.key]);
  return (
    <>
      <Text px="var(--edge)" py={16} fw={600}>
        {STEPS.filter((step) => done[step.key]).length} of {STEPS.length} steps done
      </Text>
      <div className="sheet">
        {STEPS.map(({ key, title, why, action, page }) => (
          <Group key={key} className="ruled" px="var(--edge)" py={16}>
            {done[key] ? (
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

            <Button component={Link} to={page} w={150} variant={key === next?.key ? 'filled' : 'default'}>
              {action}
            </Button>
          </Group>
        ))}
      </div>
    </>
  );
}
