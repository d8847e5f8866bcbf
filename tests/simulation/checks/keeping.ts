// Nothing is lost, and nothing is doubled.
import { isKept } from '../ledger.ts';
import type { ServerRecord } from '../server-record.ts';
import type { World } from '../world.ts';
import { none, repeatsIn } from './same.ts';

export function checkNothingLost(world: World, record: ServerRecord): void {
  const lost = world.ledger.entries().filter((entry) => !isKept(entry, record));
  none(
    'Lost',
    lost.map(({ kind, account, value }) => `${account.name}'s ${kind} ${value}`),
  );
  // A file that a restore took, and that the ledger does not miss, had left its phone before.
  const lacking = record.media
    .filter(({ id }) => world.restored && !record.storedHashes.has(id))
    .flatMap(({ jobId, submissionId }) => [jobId, submissionId]);
  none(
    'Stuck before QC',
    [...record.jobs, ...record.materials].filter(
      ({ id, status, round, frozenRound }) => status === 'submitted' && frozenRound < round && !lacking.includes(id),
    ),
  );
}

export function checkNothingDoubled({ messages, decisions, audit }: ServerRecord): void {
  none('Doubled message', repeatsIn(messages.map(({ text, voiceId }) => text ?? voiceId)));
  const standing = decisions.filter(({ outcome }) => outcome === 'applied');
  none('Doubled decision', repeatsIn(standing.map(({ targetId, round }) => `${targetId} ${round}`)));
  const once = audit.filter(({ action }) => /\.(created|queued|approved|returned|applied)$/.test(action));
  none(
    'Doubled audit entry',
    repeatsIn(once.map(({ action, targetId, detail }) => `${action} ${targetId} ${detail.round}`)),
  );
}
