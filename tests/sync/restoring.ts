import { join } from 'node:path';
import { restoreInto, takeBackup } from '@field-service/server/testing';
import { useServer, useStorage } from '../support/phones.ts';

/** Takes a backup. The function that it gives restores that on a new server, and signs these phones in to it. */
export async function backUp(server) {
  const folder = join(server.dataDir, 'backup');
  await takeBackup(server.services, folder);
  return async (...phones) => {
    const storage = await useStorage();
    await restoreInto(storage, folder);
    const restored = await useServer({ ...storage, TIME_ZONE: 'UTC' });
    restored.clock.aheadMs = server.clock.aheadMs;
    await restored.background.run();
    for (const { connection, status } of phones) {
      connection.serverUrl = restored.url;
      connection.token = (await restored.signIn(status.get().user)).token;
    }
    return restored;
  };
}
