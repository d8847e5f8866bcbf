import type { EquipmentStatus, JobType, Role, Status } from '@field-service/domain';

export type Option = { value: string; label: string };

export const ROLE_NAMES: Record<Role, string> = {
  technician: 'Technician',
  supervisor: 'Supervisor',
  ops: 'Operations',
};

export const JOB_TYPE_NAMES: Record<JobType, string> = {
  recce: 'Site survey',
  installation: 'Installation',
  deployment: 'Deployment',
  amc: 'AMC',
  changeover: 'Changeover',
  refurbishment: 'Refurbishment',
  relocation: 'Relocation',
  replacement: 'Replacement',
};

export const STATUS_NAMES: Record<Status, string> = {
  assigned: 'Assigned',
  draft: 'Draft',
  submitted: 'Submitted',
  returned: 'Returned',
  approved: 'Approved',
  cancelled: 'Cancelled',
};

export const EQUIPMENT_STATUS_NAMES: Record<EquipmentStatus, string> = {
  surveyed: 'Surveyed',
  installed: 'Installed',
  in_service: 'In service',
  removed: 'Removed',
};

export const optionsOf = (names: Record<string, string>): Option[] =>
  Object.entries(names).map(([value, label]) => ({ value, label }));

export const recordOptions = (records: { id: string; name: string }[] = []): Option[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));

export const showRegions = (ids: string[], regions: { id: string; name: string }[] = []): string =>
  regions.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ');

export const capitalised = (words: string): string => words.replace(/^./, (first) => first.toUpperCase());

export const countOf = (count: number, noun: string): string =>
  `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;

/** A calendar date is parsed as midnight UTC, so it is shown in UTC too. */
export const showDate = (date: string): string =>
  new Date(date).toLocaleDateString(undefined, { dateStyle: 'medium', timeZone: 'UTC' });

export const showTime = (time: number): string =>
  new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export function showRange({ min, max }: { min?: number; max?: number }, unit = ''): string {
  const range = min === undefined ? `up to ${max}` : max === undefined ? `${min} or more` : `${min} to ${max}`;
  return `${range} ${unit}`.trim();
}

export const showSize = (bytes: number): string =>
  bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)}\u00a0KB` : `${Number((bytes / 2 ** 20).toFixed(1))}\u00a0MB`;
