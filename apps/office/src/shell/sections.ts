import {
  ChartColumn,
  ClipboardList,
  FileText,
  FileUp,
  ListChecks,
  type LucideIcon,
  MapIcon,
  Package,
  Refrigerator,
  Store,
  Users,
} from 'lucide-react';
import type { ComponentType } from 'react';

/** With an icon and a label, a page is in the navigation list. */
export type Section = { path: string; load(): Promise<ComponentType>; link?: { label: string; icon: LucideIcon } };

const loadImportPage = async () => (await import('../imports/import-page.tsx')).ImportPage;

export const SECTIONS: Section[] = [
  {
    path: '/',
    link: { label: 'Overview', icon: ChartColumn },
    load: async () => (await import('./home-page.tsx')).HomePage,
  },
  {
    path: '/jobs',
    link: { label: 'Jobs', icon: ClipboardList },
    load: async () => (await import('../jobs/jobs-page.tsx')).JobsPage,
  },
  {
    path: '/outlets',
    link: { label: 'Outlets', icon: Store },
    load: async () => (await import('../outlets/outlets-page.tsx')).OutletsPage,
  },
  {
    path: '/equipment',
    link: { label: 'Equipment', icon: Refrigerator },
    load: async () => (await import('../equipment/equipment-page.tsx')).EquipmentPage,
  },
  {
    path: '/materials',
    link: { label: 'Materials', icon: Package },
    load: async () => (await import('../materials/materials-page.tsx')).MaterialsPage,
  },
  {
    path: '/users',
    link: { label: 'Users', icon: Users },
    load: async () => (await import('../users/users-page.tsx')).UsersPage,
  },
  {
    path: '/regions',
    link: { label: 'Regions', icon: MapIcon },
    load: async () => (await import('../regions/regions-page.tsx')).RegionsPage,
  },
  {
    path: '/forms',
    link: { label: 'Forms', icon: ListChecks },
    load: async () => (await import('../forms/forms-page.tsx')).FormsPage,
  },
  {
    path: '/documents',
    link: { label: 'Documents', icon: FileText },
    load: async () => (await import('../documents/documents-page.tsx')).DocumentsPage,
  },
  { path: '/import', link: { label: 'Import', icon: FileUp }, load: loadImportPage },
  { path: '/import/:kind', load: loadImportPage },
  { path: '/jobs/:id', load: async () => (await import('../jobs/record/job-page.tsx')).JobPage },
  { path: '/outlets/:id', load: async () => (await import('../outlets/outlet-page.tsx')).OutletPage },
  { path: '/equipment/:id', load: async () => (await import('../equipment/unit-page.tsx')).UnitPage },
  { path: '/forms/:jobType', load: async () => (await import('../forms/form-page.tsx')).FormPage },
];
