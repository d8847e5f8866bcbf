import type { MonitoredEvent } from '@field-service/client';
import type { AppConfig } from '@field-service/domain';
import PostHog, { PostHogPersistedProperty } from 'posthog-react-native';

/** The library always fetches settings that could switch other capturing on, and has no option against it. */
class EventsOnly extends PostHog {
  override async reloadRemoteConfigAsync(): Promise<undefined> {}
}

type Service = NonNullable<AppConfig['posthog']>;

/** It sends only each event's name and time with the user's id: the library would add the device, screen and language. */
function createClient({ key, host }: Service, userId: string): PostHog {
  return new EventsOnly(key, {
    host,
    persistence: 'memory',
    bootstrap: { distinctId: userId, isIdentifiedId: true },
    flushAt: Number.MAX_SAFE_INTEGER,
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
}

/** Each is made once, since a client listens to the app's state for ever, even after its shutdown. */
const clients = new Map<string, PostHog>();

/** Nothing is kept, so a failed upload is dropped. */
export async function uploadEvents(service: Service, userId: string, events: MonitoredEvent[]): Promise<void> {
  const owner = `${service.host} ${service.key} ${userId}`;
  const client = clients.get(owner) ?? createClient(service, userId);
  clients.set(owner, client);
  await client.ready();
  for (const { id, name, at } of events) client.capture(name, {}, { uuid: id, timestamp: new Date(at) });
  await client.flush().catch(() => {});
  // The library would otherwise try again when the app next leaves the screen.
  client.setPersistedProperty(PostHogPersistedProperty.Queue, null);
}
