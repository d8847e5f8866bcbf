import { Anchor } from '@mantine/core';
import { EmptyState, Page } from './page.tsx';

export function DeadEnd({ title = 'There is no such page' }: { title?: string }) {
  return (
    <Page title={title}>
      <EmptyState>
        <Anchor href="/office/">Go to the first page</Anchor>
      </EmptyState>
    </Page>
  );
}
