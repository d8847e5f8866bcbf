import { Button, Center, Group, Loader, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

export function Page({ title, actions, children }: { title: string; actions?: ReactNode; children: ReactNode }) {
  return (
    <>
      <title>{`${title} · Field Service`}</title>
      <div className="band">
        <Title order={1} size={22} mr="auto">
          {title}
        </Title>
        {actions}
      </div>
      {children}
    </>
  );
}

/** The look of every button on the band but the main one. */
export const ON_BAND = { variant: 'outline', color: 'white', className: 'on-band' } as const;

/** The main button on the band. */
export function PageAction({ onClick, children }: { onClick(): void; children: string }) {
  return (
    <Button variant="white" color="ink.7" onClick={onClick}>
      {children}
    </Button>
  );
}

export function Loading() {
  return (
    <Center p={48} role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
}

export function EmptyState({ children }: { children: ReactNode }) {
  return (
    <Stack className="sheet" align="center" p={48}>
      {children}
    </Stack>
  );
}

export function Failure({ error, lead }: { error: Error | null; lead?: string }) {
  return (
    error && (
      <div className="failure" role="alert">
        {lead && <b>{lead} </b>}
        {error.message}
      </div>
    )
  );
}

type Reading<Data> = { data: Data | undefined; error: Error | null; refetch(): unknown };

/** Shows data once it is there, and until then why it is not. */
export function Loaded<Data>({ query, children }: { query: Reading<Data>; children(data: Data): ReactNode }) {
  return (
    <>
      {query.error && (
        <Group p={24}>
          <Failure error={query.error} />
          <Button variant="default" onClick={() => query.refetch()}>
            Try again
          </Button>
        </Group>
      )}
      {query.data === undefined ? !query.error && <Loading /> : children(query.data)}
    </>
  );
}
