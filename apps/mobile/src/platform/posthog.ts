import type { MonitoredEvent } from '@field-service/client';
import type { AppConfig } from '@field-service/domain';
import PostHog, { PostHogPersistedProperty } from 'posthog-react-native';

/** The library always fetches settings that could switch other capturing on, and has no option against it. */
class EventsOnly extends PostHog {
  override async reloadRemoteConfigAsync(): Promise<undefined> {}
}

/**
 * A client for one upload. It keeps nothing, so a failed upload is dropped, and it sends only each event's
 * name and time with the user's id: the library would add the device, screen and language.
 */
export async function uploadEvents(
  { key, host }: NonNullable<AppConfig['posthog']>,
  userId: string,
  events: MonitoredEvent[],
): Promise<void> {
  const client = new EventsOnly(key, {
    host,
    persistence: 'memory',
    bootstrap: { distinctId: userId, isIdentifiedId: true },
    flushAt: events.length + 1,
    flushInterval: 0,
    fetchRetryCount: 0,
    captureAppLifecycleEvents: false,
    preloadFeatureFlags: false,
    disableRemoteFeatureFlags: true,

    disableSurveys: true,
    disableGeoip: true,
    before_send: (event) =>
      event && { ...event, $set: undefined, $set_once: undefined, properties: { $geoip_disable: true } },
  });
  await client.ready();
  for (const { id, name, at } of events) client.capture(name, {}, { uuid: id, timestamp: new Date(at) });
  await client.flush().catch(() => {});
  // The library would otherwise try again when the app next leaves the screen.
  client.setPersistedProperty(PostHogPersistedProperty.Queue, null);
}
