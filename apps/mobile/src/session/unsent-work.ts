// Makes work that waits on the phone known: to its owner by a reminder, and to operations by a report.

import { type Connection, getUnsentCount, type Phone, reportUnsent } from '@field-service/client';
import PQueue from 'p-queue';
import { AppState } from 'react-native';
import { i18n } from '../locales/i18n';
import { readPreference, writePreference } from '../platform/preferences';
import { allowReminders, setReminder } from '../platform/reminder';

/** An iPhone never syncs an app that was swiped away, so its user has to be asked to open it. */
const REMIND_AFTER_SECONDS = 4 * 3600;

// Apart, so that a report on a slow link cannot delay the reminder until the app is suspended.
const reminders = new PQueue({ concurrency: 1 });
const reports = new PQueue({ concurrency: 1 });

/** Whatever fails here is tried again after the next pass. */
const attempt = (queue: PQueue, work: () => Promise<void>): Promise<void> => queue.add(work).catch(() => {});

export function remindOf(count: number): Promise<void> {
  const words = { title: i18n.t('settings:reminder.title'), body: i18n.t('settings:reminder.body') };
  return attempt(reminders, () => setReminder(count > 0 ? { ...words, afterSeconds: REMIND_AFTER_SECONDS } : null));
}

/** Sends nothing if this session has already reported that count, so an idle sync costs no more. */
export function tellOperations(connection: Connection, count: number): Promise<void> {
  return attempt(reports, async () => {
    const report = `${connection.token?.slice(-12)} ${count}`;
    if ((await readPreference('unsent-report')) === report) return;
    await reportUnsent(connection, count);
    await writePreference('unsent-report', report);
  });
}

export const whenUnsentIsKnown = (): Promise<unknown> => Promise.all([reminders.onIdle(), reports.onIdle()]);

/** Looks after each pass and whenever the app is left, until the returned function is called. Typing is not slowed by it. */
export function watchUnsent(phone: Phone): () => void {
  const { status, connection } = phone;
  let syncing = false;
  let asked = false;

  function look(afterPass: boolean): void {
    const counting = getUnsentCount(phone).catch(() => null);
    void attempt(reminders, async () => {
      const count = await counting;
      if (count === null) return;
      if (!status.get().closed) void remindOf(count);
      if (afterPass && status.get().failure?.code !== 'unreachable') void tellOperations(connection, count);
    });
  }

  function followApp(): void {
    if (AppState.currentState === 'active' && !asked) {
      asked = true;
      allowReminders(i18n.t('settings:reminder.channel')).catch(() => {});
    }
    look(false);
  }

  const unsubscribe = status.subscribe(() => {
    if (syncing && !status.get().syncing) look(true);
    syncing = status.get().syncing;
  });
  const app = AppState.addEventListener('change', followApp);
  followApp();
  return () => {
    unsubscribe();
    app.remove();
  };
}
