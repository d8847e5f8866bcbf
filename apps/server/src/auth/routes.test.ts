import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/index.ts';

async function codeRequested(environment = {}) {
  const server = await startTestServer(environment);
  onTestFinished(() => server.close());
  const session = await server.addUser('technician');
  const { email } = session.user;
  expect((await server.call(null, '/auth/request', { email })).body).toEqual({ ok: true });
  return {
    server,
    session,
    code: server.lastCode(email),
    verify: (code) => server.call(null, '/auth/verify', { email, code }),
  };
}

test('the code goes over SMTP when a relay is set', async () => {
  let mail = '';
  const relay = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      stream
        .on('data', (part) => {
          mail += part;
        })
        .on('end', () => done()),
  });
  await new Promise((listening) => relay.listen(0, '127.0.0.1', listening));
  onTestFinished(() => new Promise((closed) => relay.close(closed)));
  const { verify } = await codeRequested({ SMTP_URL: `smtp://127.0.0.1:${relay.server.address().port}` });
  expect((await verify(mail.match(/Subject: (\d{6})/)[1])).status).toBe(200);
});

test('five wrong tries end a code', async () => {
  const { code, verify } = await codeRequested();
  for (let tries = 0; tries < 5; tries++)
    expect((await verify(code === '000000' ? '111111' : '000000')).body.error).toBe('wrong_code');
  expect((await verify(code)).body.error).toBe('too_many_tries');
});

test('a code lasts ten minutes, and an unused session 90 days', async () => {
  const { server, session, code, verify } = await codeRequested();
  server.clock.aheadMs = 11 * 60_000;
  expect((await verify(code)).body.error).toBe('code_expired');
  server.clock.aheadMs = 91 * 86_400_000;
  expect((await server.call(session, '/sync/pull')).status).toBe(401);
});
