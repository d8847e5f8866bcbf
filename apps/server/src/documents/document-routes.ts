import {
  ById,
  DocumentFilter,
  DocumentInput,
  Done,
  JOB_TYPES,
  LIMITS,
  ListedDocument,
  listPageOf,
  RecordName,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { readPage } from '../database/lists.ts';
import { signedUrl } from '../files/signed-urls.ts';
import { rawBodyOf, route, takeRawBodies } from '../http/route.ts';
import type { Services } from '../services.ts';
import { addDocument, changeDocument, queryDocuments, removeDocument } from './documents.ts';

export async function documentRoutes(app: FastifyInstance, services: Services): Promise<void> {
  route(app, {
    method: 'GET',
    url: '/api/documents',
    summary: 'List reference documents',
    access: ['ops'],
    query: DocumentFilter,
    reply: listPageOf(ListedDocument),
    async handle({ query }) {
      const page = await readPage(services.db, queryDocuments(services.db, query), query.page);
      const rows = page.rows.map(({ remoteKey, jobTypes, ...row }) => ({
        ...row,
        jobTypes: JSON.parse(jobTypes),
        url: signedUrl(services, 'GET', remoteKey),
      }));
      return { ...page, rows };
    },
  });

  route(app, {
    method: 'PUT',
    url: '/api/documents/:id',
    summary: "Change a document's title and job types",
    access: ['ops'],
    params: ById,
    body: DocumentInput,
    reply: ById,
    async handle({ user, params, body }) {
      await services.write((tx) => changeDocument(tx, user.id, params.id, body));
      return params;
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/api/documents/:id',
    summary: 'Remove a document from the server and from phones',
    access: ['ops'],
    params: ById,
    reply: Done,
    async handle({ user, params }) {
      await removeDocument(services, user.id, params.id);
      return { ok: true as const };
    },
  });

  await app.register(async (uploads) => {
    takeRawBodies(uploads);
    route(uploads, {
      method: 'POST',
      url: '/api/documents',
      summary: 'Add the PDF, JPEG or PNG that is the body; `jobTypes` is a comma-separated list',
      access: ['ops'],
      bodyLimit: LIMITS.documentBytes,
      query: v.object({
        title: RecordName,
        jobTypes: v.optional(
          v.pipe(
            v.string(),
            v.transform((list) => list.split(',').filter(Boolean)),
            v.array(v.picklist(JOB_TYPES)),
          ),
          '',
        ),
      }),
      reply: ById,
      handle: async ({ user, query, request }) => ({
        id: await addDocument(services, user.id, query, rawBodyOf(request)),
      }),
    });
  });
}
