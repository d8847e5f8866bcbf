import { openPhone } from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import { test } from '@playwright/test';

/** Runs the real client on Node, synced before and after its work. */
export async function onPhone(server: { url: string }, session, work) {
  const phone = await openPhone(nodePlatform(test.info().outputPath(`phone-${session.user.id}`)), server.url, session);
  try {
    await phone.sync.run();
    await work(phone);
    await phone.sync.run();
  } finally {
    await phone.close();
  }
}
