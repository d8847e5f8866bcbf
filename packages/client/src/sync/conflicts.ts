import { isClosedTo, type Progress } from '@field-service/domain';
import type { SyncConflictResolver } from '@nozbe/watermelondb/sync/index.js';

/** The columns of a job that its technician writes. */
const OWN_COLUMNS = ['status', 'round', 'currentStep', 'submittedAt', 'problem', 'updatedAt'];

/** Settles a pulled row against a local one. `merged` has the server's columns over the phone's. */
export const resolveConflict: SyncConflictResolver = (table, local, remote, merged) => {
  if (local._status === 'synced') return merged;
  // The server, not the phone, chooses between an unsent edit and another device's.
  if (table === 'answers' || (table === 'material_submissions' && !remote.hidden)) return local;
  if (table !== 'jobs' || remote.hidden) return merged;
  const qcWins = remote.round > local.round || isClosedTo(remote as Progress, local.round);
  return qcWins ? merged : { ...merged, ...Object.fromEntries(OWN_COLUMNS.map((column) => [column, local[column]])) };
};
