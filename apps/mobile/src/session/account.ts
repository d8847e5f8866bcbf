import { type Network, openPhone, type Phone, type Platform, type Socket, systemClock } from '@field-service/client';
import type { Session } from '@field-service/domain';
import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAccountDatabase, wipeAccountDatabase } from '../platform/account-database';
import { type AccountFiles, openAccountFiles } from '../platform/account-files';
import { claimStorage } from '../platform/host';
import { getDeviceId } from './device-id';

export const network: Network = { fetch: (url, init) => fetch(url, init), clock: systemClock };

const services: Pick<Platform, 'openSocket' | 'monitor'> = {
  openSocket: (url) => new WebSocket(url) as Socket,
  // Loaded only once there is an event to send, which needs a key.
  monitor: async (...upload) => (await import('../platform/posthog')).uploadEvents(...upload),
};

/** One user's storage for one server. */
export type Account = { serverId: string; phone: Phone; files: AccountFiles };

export const sessionOf = ({ serverId, phone }: Account): Session => ({
  serverId,
  token: phone.connection.token ?? '',
  user: phone.status.get().user,
});

async function sha256(bytes: Uint8Array): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function openAccount(serverUrl: string, session: Session): Promise<Account> {
  await claimStorage();
  // By the server's id, since its address may change; shortened, since SQLite on the web limits a path's length.
  const name = (await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${session.serverId} ${session.user.id}`)).slice(
    0,
    24,
  );
  const installId = await getDeviceId();
  const files = openAccountFiles(name);
  const sql = await openAccountDatabase(name);
  async function wipe(): Promise<void> {
    await wipeAccountDatabase(name);
    await files.wipe();
  }
  try {
    const phone = await openPhone(
      { ...network, ...services, sql, files, wipe, installId, sha256, randomId: randomUUID },
      serverUrl,
      session,
    );
    return { serverId: session.serverId, phone, files };
  } catch (error) {
    await sql.close();
    throw error;
  }
}
