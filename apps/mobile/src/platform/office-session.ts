// In a browser the app shares an operations user's session with the back office. An installed app has none beside it.

import type { Session } from '@field-service/domain';

type OfficeSession = {
  read(): Session | null;
  write(session: Session | null): void;
  /** Calls back when the back office signs in or out in another tab. */
  watch(listener: () => void): void;
  /** Whether a Messages link of the back office opened this page. */
  openedThisPage: boolean;
};

export const OFFICE: OfficeSession | null = null;
