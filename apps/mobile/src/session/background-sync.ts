import { MINUTE, SECOND } from '@field-service/domain';
import { runInBackground } from '../platform/background-task';
import { appSession, resumeSession } from './session';

/** Android ends a background task after ten minutes. iOS may end it sooner, and uploads then resume next time. */
const BUDGET_MS = 8 * MINUTE;

runInBackground(async () => {
  await resumeSession();
  const phone = appSession.get().account?.phone;
  if (!phone) return true;
  const until = Date.now() + BUDGET_MS;
  await phone.sync.run();
  // A pass leaves long uploads running behind it, and the system suspends the app once this returns.
  while (phone.status.get().upload && Date.now() < until) await new Promise((resolve) => setTimeout(resolve, SECOND));
  return phone.status.get().failure === null;
});
