import type { ReactElement } from 'react';
import { RoleLayout } from '../../../features/shell/signed-in-layout';

export default function TechnicianRoutes(): ReactElement {
  return <RoleLayout only="technician" />;
}
