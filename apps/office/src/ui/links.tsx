import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

/** `strong` marks the cell that opens its row. */
export function TextLink({ to, strong, children }: { to: string; strong?: boolean; children: ReactNode }) {
  return (
    <Anchor component={Link} inherit to={to} fw={strong ? 600 : undefined} underline={strong ? 'hover' : 'always'}>
      {children}
    </Anchor>
  );
}

export function NewTabLink({ href, children }: { href: string; children: ReactNode }) {
  return (
    <Anchor inherit underline="always" href={href} target="_blank" rel="noopener">
      {children}
    </Anchor>
  );
}

/** Messages are written in the app, which has the one chat screen. */
export function ConversationLink({ id, title, children }: { id: string; title: string; children: string }) {
  return <NewTabLink href={`/app/messages/${id}?title=${encodeURIComponent(title)}`}>{children}</NewTabLink>;
}

export function OutletLink({ outletId, outletName }: { outletId: string | null; outletName: string | null }) {
  return outletId ? <TextLink to={`/outlets/${outletId}`}>{outletName}</TextLink> : 'In no outlet';
}

export function UnitLink({ id, serial }: { id: string; serial: string | null }) {
  return (
    <span className="code">
      <TextLink strong to={`/equipment/${id}`}>
        {serial ?? 'No serial'}
      </TextLink>
    </span>
  );
}
