import type { CompanyZone } from '@field-service/domain';
import { lazy, Suspense } from 'react';
import { useSetup } from '../api/queries.ts';
import { Checklist } from '../setup/checklist.tsx';
import { PublicUrlNotice, useInstallation, ZoneLine } from '../setup/installation.tsx';
import { Loaded, Loading, Page } from '../ui/page.tsx';

// The chart library is larger than all the rest, so only this page pays for it.
const DashboardView = lazy(async () => ({ default: (await import('../dashboard/dashboard-view.tsx')).DashboardView }));

function Overview({ zone }: { zone: CompanyZone }) {
  return (
    <>
      {zone.source === 'machine' && <ZoneLine zone={zone} />}
      <Suspense fallback={<Loading />}>
        <DashboardView />
      </Suspense>
      {zone.source !== 'machine' && <ZoneLine zone={zone} />}
    </>
  );
}

export function HomePage() {
  const setup = useSetup();
  const installation = useInstallation();
  return (
    <Page title={setup.data?.done.jobs === false ? 'Get started' : 'Overview'}>
      {installation.data?.needsPublicUrl && <PublicUrlNotice />}
      <Loaded query={setup}>
        {({ done }) => (
          <Loaded query={installation}>
            {({ timeZone }) => (done.jobs ? <Overview zone={timeZone} /> : <Checklist done={done} zone={timeZone} />)}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}
