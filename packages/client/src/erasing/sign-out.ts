import { endSession } from '../api/sign-in.ts';
import type { Phone } from '../phone.ts';
import { askEpoch } from '../sync/epoch.ts';
import { getUnsentCount } from '../sync/unsent.ts';
import { erase } from './erase.ts';

/** `erased` says that nothing of the account is left on the phone. */
export type SignedOut = { unsent: number; erased: boolean };

/**
 * Closes the phone, and erases what the server confirms that it holds. The rest waits for its owner's next sign-in.
 * `knownEpoch` is for a session that the server has ended itself, whose refusal carried the epoch.
 */
export async function signOut(phone: Phone, knownEpoch?: string): Promise<SignedOut> {
  try {
    phone.status.update({ closed: true });
    await phone.sync.stop();
    const epoch = knownEpoch ?? (await askEpoch(phone));
    // Offline, the server's side of the session is left to expire; its token is gone from this phone either way.
    const ending = knownEpoch ? null : endSession(phone.connection).catch(() => {});
    const erased = await erase(phone, 'sign-out', epoch);
    const unsent = erased ? 0 : await getUnsentCount(phone);
    if (epoch !== null) await ending;
    return { unsent, erased };
  } finally {
    await phone.close();
  }
}
