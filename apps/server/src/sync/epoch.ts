import * as v from 'valibot';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';

/** The epoch of the phone's last pull. */
export const EpochQuery = v.object({ epoch: v.optional(v.string()) });

/**
 * A phone that has not heard of a restore sends only its latest changes. Laid over the backup, those could take a
 * job to QC with stale answers, or put a message ahead of earlier ones.
 */
export function requireEpoch(tx: Tx, known: string | undefined): void {
  if (known !== undefined && known !== tx.epoch)
    throw new Refusal(409, 'restored', 'The server was restored from a backup. Pull, then send everything again.');
}
