import type { Role } from '@field-service/domain';
import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountContext, useAppSession, useUser } from '../../session';
import { HOMES } from '../../session/session';
import { ScreenNotices } from '../../ui';
import { ConnectionBanner } from '../sync/connection-banner';

const banner = <ConnectionBanner />;

export function SignedInLayout(): ReactElement {
  const { account } = useAppSession();
  if (!account) return <Redirect href="/sign-in" />;
  return (
    <AccountContext value={account}>
      <ScreenNotices value={banner}>
        <Stack screenOptions={{ headerShown: false }} />
      </ScreenNotices>
    </AccountContext>
  );
}

/** The layout of a route group that only one role may enter. */
export function RoleLayout({ only }: { only: Role }): ReactElement {
  return useUser().role === only ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />;
}

export function Home(): ReactElement {
  return <Redirect href={HOMES[useUser().role]} />;
}
