import { Anchor } from '@mantine/core';
import { createBrowserRouter } from 'react-router';
import { EmptyState, Loading, Page } from '../ui/page.tsx';
import { Frame } from './frame.tsx';
import { SECTIONS } from './sections.ts';
import { SignInPage } from './sign-in-page.tsx';

function DeadEnd({ title }: { title: string }) {
  return (
    <Page title={title}>
      <EmptyState>
        <Anchor href="/office/">Go to the first page</Anchor>
      </EmptyState>
    </Page>
  );
}

export const router = createBrowserRouter(
  [
    { path: '/sign-in', Component: SignInPage },
    {
      Component: Frame,
      HydrateFallback: Loading,
      errorElement: <DeadEnd title="This page could not be shown" />,
      children: [
        ...SECTIONS.map(({ path, load }) => ({ path, lazy: { Component: load } })),
        { path: '*', element: <DeadEnd title="There is no such page" /> },
      ],
    },
  ],
  { basename: '/office' },
);
