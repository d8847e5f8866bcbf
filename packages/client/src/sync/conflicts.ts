import { givenAtOf, haveSameTerms, isClosedTo, type Progress, type Terms } from '@field-service/domain';
import type { SyncConflictResolver } from '@nozbe/watermelondb/sync/index.js';

/** The columns of a job that its technician writes. */
const OWN_COLUMNS = ['status', 'round', 'currentStep', 'submittedAt', 'problem', 'updatedAt'];

type Sealed = Terms & { seal: string | null };

/** Unsent work must reach the server under the terms that it was done on, and a restored server must hear what it lost. */
const mustKeepSeal = (local: Sealed, remote: Sealed): boolean =>
  local.seal !== null && (!haveSameTerms(local, remote) || givenAtOf(local.seal) > givenAtOf(remote.seal ?? ''));

/** Settles a pulled row against a local one. `merged` has the server's columns over the phone's. */
export const resolveConflict: SyncConflictResolver = (table, local, remote, merged) => {
  const sent = local._status === 'synced';
  // These come without a seal when no work brings them.
  if (table === 'outlets' || table === 'equipment')
    return { ...merged, seal: sent ? (remote.seal ?? local.seal) : (local.seal ?? remote.seal) };
  if (sent) return merged;
  // The server, not the phone, chooses between an unsent edit and another device's.
  if (table === 'answers' || (table === 'material_submissions' && !remote.hidden)) return local;
  if (table !== 'jobs' || remote.hidden) return merged;
  if (mustKeepSeal(local as Sealed, remote as Sealed)) return { ...local, hidden: 0 };
  const qcWins = remote.round > local.round || isClosedTo(remote as Progress, local.round);
  return qcWins ? merged : { ...merged, ...Object.fromEntries(OWN_COLUMNS.map((column) => [column, local[column]])) };
};
