import { ClipboardList, ListChecks, type LucideIcon, MapIcon, Refrigerator, Store, Users } from 'lucide-react';
import type { ComponentType } from 'react';

/** With an icon and a label, a page is in the navigation list. */
export type Section = { path: string; load(): Promise<ComponentType>; link?: { label: string; icon: LucideIcon } };

export const SECTIONS: Section[] = [
  {
    path: '/',
    link: { label: 'Get started', icon: ListChecks },
    load: async () => (await import('../setup/setup-page.tsx')).SetupPage,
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
    path: '/users',
    link: { label: 'Users', icon: Users },
    load: async () => (await import('../users/users-page.tsx')).UsersPage,
  },
  {
    path: '/regions',
    link: { label: 'Regions', icon: MapIcon },
    load: async () => (await import('../regions/regions-page.tsx')).RegionsPage,
  },
];
