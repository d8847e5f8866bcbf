import { Group, Title } from '@mantine/core';
import type { ReactNode } from 'react';

/** A caption on the desk, above whatever lies on it. */
export function Caption({ aside, children }: { aside?: ReactNode; children: ReactNode }) {
  return (
    <Group px="var(--edge)" pt={16} pb={8} mih={56} gap={12} fz="sm" align="flex-end">
      <Title order={2} size={16} flex={1}>
        {children}
      </Title>
      {aside}
    </Group>
  );
}

export function Section({ title, aside, children }: { title: string; aside?: ReactNode; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <Caption aside={aside}>{title}</Caption>
      <div className="sheet">{children}</div>
    </section>
  );
}

export function Row({ children }: { children: ReactNode }) {
  return <div className="row ruled">{children}</div>;
}

/** A row of a `dl`. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div className="row ruled fact">
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}

/** Facts by label. Those with no value are left out. */
export function Facts({ of }: { of: Record<string, ReactNode> }) {
  return (
    <dl>
      {Object.entries(of).map(([label, value]) =>
        value ? (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ) : null,
      )}
    </dl>
  );
}
