import { MINUTE, SECOND } from '@field-service/domain';
import { runInBackground } from '../platform/background-task';
import { appSession, resumeSession, whenSessionSettles } from './session';
import { checkNetwork } from './sync-triggers';
import { whenUnsentIsKnown } from './unsent-work';

/** Android ends a background task after ten minutes. iOS may end it sooner, and uploads then resume next time. */
const BUDGET_MS = 8 * MINUTE;

async function sync(): Promise<boolean> {
  const phone = appSession.get().account?.phone;
  if (!phone) return true;
  const until = Date.now() + BUDGET_MS;
  // A suspended app is not told when the network returns.
  await checkNetwork(phone);
  if (!phone.status.get().online) return false;
  await phone.sync.run();
  // A pass leaves long uploads running behind it, and asks for another pass when they end.
  while ((phone.status.get().upload || phone.status.get().syncing) && Date.now() < until)
    await new Promise((resolve) => setTimeout(resolve, SECOND));
  return phone.status.get().failure === null;
}

// The system suspends the app once this returns, so it also waits for what the pass set off, such as a sign-out.
runInBackground(async () => {
  await resumeSession();
  const synced = await sync();
  await whenSessionSettles();
  await whenUnsentIsKnown();
  return synced;
});
