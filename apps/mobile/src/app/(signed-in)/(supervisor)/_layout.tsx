import type { ReactElement } from 'react';
import { RoleLayout } from '../../../features/shell/signed-in-layout';

export default function SupervisorRoutes(): ReactElement {
  return <RoleLayout only="supervisor" />;
}
