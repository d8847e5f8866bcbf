import type { Device } from './phone.ts';
import type { MonitoredEvent } from './store/schema.ts';
import type { Edits } from './store/store.ts';

/** Notes an event in the same write as what it reports, if monitoring is set up. It holds a name and a time, nothing else. */
export function noteEvent({ status, platform, now }: Device, edits: Edits, name: MonitoredEvent['name']): void {
  if (status.get().config.posthog) edits.put('events', { id: platform.randomId(), name, at: now() });
}

/** Events are taken off the phone first, so those whose upload fails are dropped. */
export async function sendEvents({ store, status, platform }: Device): Promise<void> {
  const events = await store.write(async (edits) => {
    const waiting = await store.select<MonitoredEvent>('select id, name, at from events order by at');
    for (const { id } of waiting) edits.remove('events', id);
    return waiting;
  });
  const { config, user } = status.get();
  if (config.posthog && events.length > 0) platform.monitor?.(config.posthog, user.id, events).catch(() => {});
}
