import { subscribe } from 'node:diagnostics_channel';
import {
  saveMaterials,
  sendClip,
  sendText,
  setAnswer,
  setMaterialsPhoto,
  startMaterials,
  submitMaterials,
} from '@field-service/client';
import { DAY, MINUTE, SOCKET_SIGNED_OUT } from '@field-service/domain';
import { expect, test } from 'vitest';
import { clip, photo, useField } from '../support/field.ts';
import { useServer } from '../support/phones.ts';

const SECRET = 'only-for-the-north';

/**
 * Every route, with who may call it. For one that all signed-in users may call, `request` reaches for the northern
 * technician's work, and `stranger` is the status that others get; they must learn and change nothing by it.
 */
const ROUTES = {
  ...Object.fromEntries(
    [
      'GET /',
      'GET /app/*',
      'GET /office/*',
      'GET /health',
      'GET /openapi.json',
      'POST /auth/request',
      'POST /auth/verify',
      // It checks the token itself, since it takes an ended session's too.
      'POST /auth/unsent',
    ].map((name) => [name, 'public']),
  ),
  'GET /files/*': 'signed',
  'PUT /files/*': 'signed',
  'GET /live': 'socket',
  'GET /auth/me': { stranger: 200 },
  'GET /sync/pull': { stranger: 200 },
  'GET /sync/epoch': { stranger: 200 },
  'GET /messages': { stranger: 200 },
  'GET /reports/:id': { stranger: 404 },
  'POST /messages': {
    stranger: 403,
    request: ({ jobId }) => ({ id: 'new', conversationId: `job.${jobId}`, text: 'Hello', sentAt: 1 }),
  },
  'POST /media/upload-urls': { stranger: 200, request: ({ media }) => ({ ids: media.map(({ id }) => id) }) },
  'POST /media/download-urls': {
    stranger: 200,
    request: ({ media }) => ({ keys: media.map(({ remoteKey }) => remoteKey) }),
  },
  'PUT /media/files': { stranger: 404, query: ({ media }) => `?ids=${media.map(({ id }) => id)}` },
  'POST /sync/push': {
    stranger: 200,
    request({ jobId, sheetId, outlet, media }) {
      const stamp = { round: 2, deviceId: 'other', rev: 1, updatedAt: 1 };
      const decisionOn = (targetType, targetId) => ({
        id: targetType,
        targetType,
        targetId,
        round: 1,
        decision: 'approved',
        decidedAt: 1,
      });
      return {
        changes: {
          answers: { updated: [{ id: `${jobId}.volts`, jobId, fieldKey: 'volts', value: '1', ...stamp }] },
          material_submissions: {
            updated: [{ id: sheetId, outletId: outlet.id, status: 'draft', lines: '[]', ...stamp }],
          },
          media_items: { updated: media.map((item, index) => ({ ...item, id: `planted-${index}` })) },
          qc_decisions: { updated: [decisionOn('job', jobId), decisionOn('material', sheetId)] },
        },
      };
    },
  },
  ...Object.fromEntries(
    Object.entries({
      GET: 'regions outlets outlets/:id equipment equipment/:id users users/:id/sessions unsent-work technicians jobs jobs/:id setup materials documents templates templates/:id form-drafts installation dashboard reports/:language exports/jobs/:format exports/outlets/:format exports/users/:format exports/equipment/:format exports/materials/:format exports/documents/:format exports/regions/:format',
      POST: 'regions outlets equipment users jobs jobs/changes jobs/:id/effect late-work/:id documents templates contracts imports/:kind',
      PUT: 'regions/:id outlets/:id equipment/:id users/:id documents/:id form-drafts/:id installation/time-zone',
      DELETE: 'sessions/:id documents/:id form-drafts/:id',
    }).flatMap(([method, paths]) => paths.split(' ').map((path) => [`${method} /api/${path}`, { stranger: 403 }])),
  ),
  // Last, since it ends the callers' sessions.
  'POST /auth/sign-out': { stranger: 200 },
};

const declared = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) declared.add(`${verb === 'HEAD' ? 'GET' : verb} ${url}`);
  }),
);

async function useScene() {
  const field = await useField();
  const { server, phone, outlet, jobId } = field;
  const to = { conversationId: `job.${jobId}`, title: '' };
  await setAnswer(phone, jobId, 'note', SECRET);
  const bytes = Buffer.concat([photo(200).bytes, Buffer.from('<html><script>alert(1)</script>')]);
  await field.submit(jobId, [{ ...photo(), bytes }]);
  await sendText(phone, to, SECRET);
  await sendClip(phone, to, clip());
  const sheetId = await startMaterials(phone, outlet.id, jobId);
  await saveMaterials(phone, sheetId, { lines: [{ name: 'Tube', qty: 1, unit: 'm' }], note: SECRET });
  await setMaterialsPhoto(phone, sheetId, photo());
  await submitMaterials(phone, sheetId);
  await phone.sync.run();
  await server.background.run();

  const ops = await server.addUser('ops');
  server.clock.aheadMs = -91 * DAY;
  const expired = await server.signIn(ops.user);
  server.clock.aheadMs = 0;
  async function revoke(session) {
    for (const { id } of (await server.call(ops, `/api/users/${session.user.id}/sessions`)).body)
      await server.call(ops, `/api/sessions/${id}`, undefined, 'DELETE');
    return session;
  }
  const media = await server.services.db.selectFrom('media_items').selectAll().orderBy('capturedAt').execute();
  expect(media).toHaveLength(3);
  return {
    ...field,
    sheetId,
    media,
    revoke,
    signedOut: {
      'no token': null,
      forged: { token: `${ops.token.slice(0, -8)}AAAAAAAA` },
      expired,
      revoked: await revoke(await server.addUser('ops')),
    },
    strangers: {
      'another technician': await server.addUser('technician'),
      "another region's supervisor": await server.addUser('supervisor', { regions: ['South'] }),
    },
  };
}

test('every route has a row', async () => {
  await useServer();
  expect(declared.size).toBeGreaterThan(50);
  expect([...declared].filter((name) => !(name in ROUTES))).toEqual([]);
});

test('no route serves the signed-out, and none lets a stranger learn or change anything', async () => {
  const scene = await useScene();
  const { server, jobId, media } = scene;
  const stored = () =>
    Promise.all(
      ['jobs', 'material_submissions', 'media_items', 'messages', 'qc_decisions', 'audit_log'].map((table) =>
        server.services.db.selectFrom(table).selectAll().execute(),
      ),
    );
  const before = await stored();
  for (const [name, row] of Object.entries(ROUTES).filter(([, rule]) => rule.stranger)) {
    const [method, path] = name.replace(/:\w+/, jobId).split(' ');
    for (const [who, session] of Object.entries({ ...scene.signedOut, ...scene.strangers })) {
      const { status, body } = await server.call(
        session,
        path + (row.query?.(scene) ?? ''),
        method[0] === 'P' ? (row.request?.(scene) ?? {}) : undefined,
        method,
      );
      const leaks = [SECRET, ...media.map(({ id }) => id)].filter((secret) => JSON.stringify(body).includes(secret));
      expect({ name, who, status, leaks }).toEqual({
        name,
        who,
        status: who in scene.signedOut ? 401 : row.stranger,
        leaks: [],
      });
    }
  }
  expect(await stored()).toEqual(before);
});

test("a pull brings no other region's outlets or units, and a technician nothing that is for reviewers", async () => {
  const { server, technician, outlet, jobId, submit, phone } = await useField();
  const ops = await server.addUser('ops');
  await server.call(ops, '/api/equipment', {
    serial: SECRET,
    model: 'Visi',
    status: 'in_service',
    outletId: outlet.id,
  });
  await setAnswer(phone, jobId, 'gps', { lat: 20, lng: 70, accuracyM: 5, capturedAt: Date.now() });
  await submit();
  await phone.sync.run();
  const sought = [outlet.id, outlet.regionId, SECRET, 'off_site', 'planned'];
  const foundBy = async (session) => {
    const page = JSON.stringify((await server.call(session, '/sync/pull')).body);
    return sought.filter((text) => page.includes(text));
  };

  expect(await foundBy(await server.addUser('supervisor'))).toEqual(sought);
  expect(await foundBy(technician)).toEqual([outlet.id, outlet.regionId, SECRET]);
  for (const role of ['technician', 'supervisor', 'ops'])
    expect(await foundBy(await server.addUser(role, { regions: ['South'] }))).toEqual([]);
});

test('a file opens only by its own fresh URL, and never as a page', async () => {
  const { server, technician, media } = await useScene();
  const { downloads } = (
    await server.call(technician, '/media/download-urls', { keys: media.map(({ remoteKey }) => remoteKey) })
  ).body;
  const response = await fetch(server.url + downloads[0].url);
  expect(await response.text()).toContain('<script>');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "sandbox; default-src 'none'",
  });

  const errorOf = async (url, method = 'GET') => (await server.call(technician, url, undefined, method)).body.error;
  for (const [index, { key, url }] of downloads.entries()) {
    const refusals = [
      errorOf(`/files/${key}`),
      errorOf(`/files/${key}`, 'PUT'),
      errorOf(url, 'PUT'),
      errorOf(url.replace(key, downloads.at(index - 1).key)),
    ];
    expect(await Promise.all(refusals)).toEqual(Array(4).fill('bad_signature'));
  }
  server.clock.aheadMs = 16 * MINUTE;
  expect(await errorOf(downloads[0].url)).toBe('url_expired');
});

test('a socket needs a live session, hears nothing of others, and closes when revoked', async () => {
  const { server, technician, jobId, signedOut, strangers, revoke } = await useScene();
  function listen(session) {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
    const heard = [];
    socket.onopen = () => socket.send(session?.token ?? '');
    socket.onmessage = ({ data }) => heard.push(data);
    socket.onclose = ({ code }) => heard.push(code);
    return heard;
  }
  const refused = Object.values(signedOut).map(listen);
  await expect.poll(() => refused).toEqual(Array(4).fill([SOCKET_SIGNED_OUT]));

  const sessions = [technician, ...Object.values(strangers)];
  const heard = sessions.map(listen);
  await expect.poll(() => heard).toEqual(Array(3).fill(['ready']));
  await server.call(technician, '/messages', { id: 'new', conversationId: `job.${jobId}`, text: 'Hello', sentAt: 1 });
  for (const session of sessions) await revoke(session);
  await expect
    .poll(() => heard)
    .toEqual([['ready', 'messages', SOCKET_SIGNED_OUT], ...Array(2).fill(['ready', SOCKET_SIGNED_OUT])]);
});
