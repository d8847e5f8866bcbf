import type { Purpose, Release } from './dialect.ts';
import { keepConnection, ORPHAN_MS } from './postgres-connection.ts';

/** Any number that no other program on this database locks. */
const CLAIM_LOCK = 7_261_001;

class InTheWay extends Error {}

/**
 * Holds an advisory lock in an open transaction, which reads no table and so holds up no vacuum. A session's lock
 * would stay behind in a pooler, or for hours after a machine had died. Null if someone is in the way.
 */
export async function claimPostgres(address: string, purpose: Purpose): Promise<Release | null> {
  const tryLock = purpose === 'replace' ? 'pg_try_advisory_xact_lock' : 'pg_try_advisory_xact_lock_shared';
  try {
    const { close } = await keepConnection(address, async (client) => {
      await client.query(
        `begin isolation level read committed; set local idle_in_transaction_session_timeout = ${ORPHAN_MS}`,
      );
      const { rows } = await client.query(`select ${tryLock}(${CLAIM_LOCK}) as taken`);
      if (!rows[0].taken) throw new InTheWay();
    });
    return close;
  } catch (error) {
    if (error instanceof InTheWay) return null;
    throw error;
  }
}
