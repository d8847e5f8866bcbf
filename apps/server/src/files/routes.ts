import {
  Done,
  DownloadUrlsReply,
  DownloadUrlsRequest,
  idOfKey,
  LIMITS,
  ROLES,
  UploadProgress,
  UploadUrlsReply,
  UploadUrlsRequest,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { rawBodyOf, route, takeRawBodies } from '../http/route.ts';
import { parseOrRefuse, Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { canDownload, findStoredFile } from './downloads.ts';
import { findMedia } from './media-rows.ts';
import { readScaled } from './pictures.ts';
import { checkSignedUrl, Signed, signedUrl } from './signed-urls.ts';
import { getReceivedBytes, receiveTogether, receiveUpload, recoverFromStore } from './uploads.ts';

const FilePath = v.object({ '*': v.string() });

const noSuchFile = (): Refusal => new Refusal(404, 'not_found', 'There is no such file.');

function urlRoutes(app: FastifyInstance, services: Services): void {
  route(app, {
    method: 'POST',
    url: '/media/upload-urls',
    summary: 'Signed URLs for files that the caller declared, and how much of each has arrived',
    access: ROLES,
    body: UploadUrlsRequest,
    reply: UploadUrlsReply,
    async handle({ user, body }) {
      await recoverFromStore(services, user, body.lacking);
      const items = (await findMedia(services.db, body.ids)).filter((item) => item.ownerId === user.id);
      const received = await getReceivedBytes(
        services.db,
        items.map((item) => item.id),
      );
      const uploads = items.map(({ id, remoteKey, sizeBytes, storedAt }) => ({
        id,
        url: signedUrl(services, 'PUT', remoteKey),
        offset: storedAt === null ? (received.get(id) ?? 0) : sizeBytes,
        stored: storedAt !== null,
      }));
      return { uploads };
    },
  });

  route(app, {
    method: 'POST',
    url: '/media/download-urls',
    summary: 'Signed URLs for stored files that the caller may see',
    access: ROLES,
    body: DownloadUrlsRequest,
    reply: DownloadUrlsReply,
    async handle({ user, body }) {
      const downloads = [];
      for (const key of body.keys) {
        if (await canDownload(services, user, key)) downloads.push({ key, url: signedUrl(services, 'GET', key) });
      }
      return { downloads };
    },
  });
}

function transferRoutes(app: FastifyInstance, services: Services): void {
  takeRawBodies(app);
  // Before the body is read, so that a stranger cannot make the server take in a large one.
  app.addHook('onRequest', async ({ method, params, query, signedIn }) => {
    if (signedIn) return;
    checkSignedUrl(
      services,
      method === 'PUT' ? 'PUT' : 'GET',
      parseOrRefuse(FilePath, params)['*'],
      parseOrRefuse(Signed, query),
    );
  });

  route(app, {
    method: 'PUT',
    url: '/media/files',
    summary: 'Upload several whole files, one after another in the body; `ids` is a comma-separated list',
    access: ROLES,
    bodyLimit: LIMITS.mediaBytes,
    query: v.object({
      ids: v.pipe(
        v.string(),
        v.transform((list) => list.split(',')),
        UploadUrlsRequest.entries.ids,
      ),
    }),
    reply: Done,
    async handle({ user, query, request }) {
      await receiveTogether(services, user, query.ids, rawBodyOf(request));
      return { ok: true as const };
    },
  });

  route(app, {
    method: 'PUT',
    url: '/files/*',
    summary: 'Upload a file, or its next part from `offset`',
    access: 'signed-url',
    bodyLimit: LIMITS.mediaBytes,
    params: FilePath,
    query: v.object({
      ...Signed.entries,
      offset: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number)), '0'),
    }),
    reply: UploadProgress,
    async handle({ params, query, request }) {
      const [item] = await findMedia(services.db, [idOfKey(params['*'])]);
      if (item?.remoteKey !== params['*']) throw noSuchFile();
      return receiveUpload(services, item, query.offset, rawBodyOf(request));
    },
  });

  route(app, {
    method: 'GET',
    url: '/files/*',
    summary: 'Download a file, one byte range of it, or with `thumbnail` a small copy of a picture',
    access: 'signed-url',
    params: FilePath,
    query: v.object({ ...Signed.entries, thumbnail: v.optional(v.string()) }),
    async handle({ params, query, request, reply }) {
      const file = await findStoredFile(services.db, params['*']);
      if (!file) throw noSuchFile();
      // Whatever the bytes are, a browser must never run them as a page of this site.
      reply.headers({ 'cache-control': 'private, no-store', 'content-security-policy': "sandbox; default-src 'none'" });
      if (query.thumbnail !== undefined) {
        const thumbnail = file.mime.startsWith('image/') && (await readScaled(services.files, file));
        if (!thumbnail) throw new Refusal(422, 'not_a_picture', 'This file cannot be shown as a picture.');
        return reply.type('image/jpeg').send(thumbnail);
      }
      const [, first, last] = request.headers.range?.match(/^bytes=(\d+)-(\d*)$/) ?? [];
      const range = { start: Number(first ?? 0), end: Math.min(Number(last || Infinity), file.sizeBytes - 1) };
      if (range.start > range.end) throw new Refusal(416, 'bad_range', `This file has ${file.sizeBytes} bytes.`);
      const stream = await services.files.read(params['*'], range);
      if (!stream) throw noSuchFile();
      if (first) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
      return reply
        .headers({
          'content-type': file.mime,
          'content-length': range.end - range.start + 1,
          'accept-ranges': 'bytes',
        })
        .send(stream);
    },
  });
}

export async function fileRoutes(app: FastifyInstance, services: Services): Promise<void> {
  urlRoutes(app, services);
  await app.register(async (transfers) => transferRoutes(transfers, services));
}
