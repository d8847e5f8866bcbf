import { createBrowserRouter } from 'react-router';
import { DeadEnd } from '../ui/dead-end.tsx';
import { Loading } from '../ui/page.tsx';
import { Frame } from './frame.tsx';
import { SECTIONS } from './sections.ts';
import { SignInPage } from './sign-in-page.tsx';

export const router = createBrowserRouter(
  [
    { path: '/sign-in', Component: SignInPage },
    {
      Component: Frame,
      HydrateFallback: Loading,
      errorElement: <DeadEnd title="This page could not be shown" />,
      children: [
        ...SECTIONS.map(({ path, load }) => ({ path, lazy: { Component: load } })),
        { path: '*', element: <DeadEnd /> },
      ],
    },
  ],
  { basename: '/office' },
);
