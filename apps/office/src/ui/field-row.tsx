import type { ReactNode } from 'react';

/** Fields side by side, or one below another where they would be too narrow. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <div className="field-row">{children}</div>;
}
