// The simulation must be able to fail. Each case makes the server break one promise, as a plausible bug would.

import { expect, test } from 'vitest';
import { simulate } from './simulation.ts';
import type { Tamper } from './world.ts';

const BREAKS: [string, RegExp, Tamper][] = [
  [
    'confirms a file that it has not stored',
    /^Lost/,
    (send) => async (call) =>
      call.method === 'PUT'
        ? { status: 200, type: 'application/json', body: '{"offset":0,"stored":true}' }
        : send(call),
  ],
  [
    'takes a repeated message for a new one',
    /^Doubled message/,
    (send) => {
      const seen = new Set<string>();
      return async (call) => {
        const message = call.method === 'POST' && call.url.startsWith('/messages') && JSON.parse(call.body as string);
        if (message && seen.has(message.id))
          await send({ ...call, body: JSON.stringify({ ...message, id: `${message.id}-again` }) });
        if (message) seen.add(message.id);
        return send(call);
      };
    },
  ],
  [
    'does not say that a job has left its holder',
    /^Leaked/,
    (send) => async (call) => {
      const answer = await send(call);
      return call.url.startsWith('/sync/pull')
        ? { ...answer, body: String(answer.body).replace(/"deleted":\[.*?]/g, '"deleted":[]') }
        : answer;
    },
  ],
];

test.each(BREAKS)('a server that %s is caught', { timeout: 300_000 }, async (_, finding, tamper) => {
  await expect(simulate({ seed: 1, runs: 200, tamper, shrink: false })).rejects.toHaveProperty(
    'cause.message',
    expect.stringMatching(finding),
  );
});
