import type { Setup } from '@field-service/domain';
import { Button, Group, Text } from '@mantine/core';
import { Square, SquareCheckBig } from 'lucide-react';
import { Link } from 'react-router';
import { useSetup } from '../api/queries.ts';
import { Loaded, Page } from '../ui/page.tsx';

const STEPS: { key: keyof Setup['done']; title: string; why: string; page?: string }[] = [
  {
    key: 'regions',
    title: 'Add your regions',
    why: 'A region decides which outlets and reviews reach a phone.',
    page: 'regions',
  },
  { key: 'outlets', title: 'Add outlets', why: 'With coordinates, visits made off site are flagged.', page: 'outlets' },
  { key: 'technicians', title: 'Add technicians', why: 'They sign in to the app with their e-mail.', page: 'users' },
  {
    key: 'supervisors',
    title: 'Add supervisors',
    why: 'They approve or return the work of their regions.',
    page: 'users',
  },
  { key: 'templates', title: 'Publish a form', why: 'A job keeps the form that was current when it was created.' },
  { key: 'jobs', title: 'Assign the first jobs', why: 'Select outlets, then choose Create jobs.', page: 'outlets' },
];

function Checklist({ done }: Setup) {
  const next = STEPS.find((step) => !done[step.key]);
  return (
    <>
      <Text px={24} py={16} fw={600}>
        {STEPS.filter((step) => done[step.key]).length} of {STEPS.length} steps done
      </Text>
      <div className="sheet">
        {STEPS.map(({ key, title, why, page }) => (
          <Group key={key} className="ruled" px={24} py={16} wrap="nowrap">
            {done[key] ? (
              <SquareCheckBig role="img" aria-label="Done" color="var(--ink)" />
            ) : (
              <Square role="img" aria-label="To do" />
            )}
            <div style={{ flex: 1 }}>
              <Text fw={600}>{title}</Text>
              <Text size="sm" c="dimmed">
                {why}
              </Text>
            </div>
            {page && (
              <Button component={Link} to={`/${page}`} w={140} variant={key === next?.key ? 'filled' : 'default'}>
                Open {page}
              </Button>
            )}
          </Group>
        ))}
      </div>
    </>
  );
}

export function SetupPage() {
  return (
    <Page title="Get started">
      <Loaded query={useSetup()}>{(setup) => <Checklist {...setup} />}</Loaded>
    </Page>
  );
}
