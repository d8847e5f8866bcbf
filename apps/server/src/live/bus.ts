import type { User } from '@field-service/domain';

/** `region:` is all field staff of a region, `reviewers:` its supervisors. */
export type Audience = 'everyone' | 'ops' | `user:${string}` | `region:${string}` | `reviewers:${string}`;
/**
 * `access`: a session, role or region has changed. `photos`: a job waits for the reused-photo check. `time_zone`: the
 * company's has changed.
 */
export type Topic = 'sync' | 'messages' | 'access' | 'photos' | 'time_zone';

/** Says only that something changed. What changed is then read under the usual access rules. */
export type Notice = { audience: Audience; topic: Topic };

export type Bus = {
  publish(notices: Notice[]): void;
  subscribe(listener: (notices: Notice[]) => void): () => void;
  close(): Promise<void>;
};

export function audiencesOf(user: User): Audience[] {
  if (user.role === 'ops') return ['everyone', 'ops', `user:${user.id}`];
  const reviewing = user.role === 'supervisor' ? user.regionIds : [];
  return [
    'everyone',
    `user:${user.id}`,
    ...user.regionIds.map((id) => `region:${id}` as const),
    ...reviewing.map((id) => `reviewers:${id}` as const),
  ];
}

export function createLocalBus(): Bus {
  const listeners = new Set<(notices: Notice[]) => void>();
  return {
    publish(notices) {
      for (const listener of listeners) listener(notices);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: async () => listeners.clear(),
  };
}
