import { lazy, Suspense } from 'react';
import { useSetup } from '../api/queries.ts';
import { Checklist } from '../setup/checklist.tsx';
import { Loaded, Loading, Page } from '../ui/page.tsx';

// The chart library is larger than all the rest, so only this page pays for it.
const DashboardView = lazy(async () => ({ default: (await import('../dashboard/dashboard-view.tsx')).DashboardView }));

export function HomePage() {
  const setup = useSetup();
  return (
    <Page title={setup.data?.done.jobs === false ? 'Get started' : 'Overview'}>
      <Loaded query={setup}>
        {(data) =>
          data.done.jobs ? (
            <Suspense fallback={<Loading />}>
              <DashboardView />
            </Suspense>
          ) : (
            <Checklist {...data} />
          )
        }
      </Loaded>
    </Page>
  );
}
