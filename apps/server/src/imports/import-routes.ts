import { ImportKind, ImportOptions, ImportOutcome, jsonText, LIMITS } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';
import * as v from 'valibot';
import { rawBodyOf, route, takeRawBodies } from '../http/route.ts';
import type { Services } from '../services.ts';
import { runImport } from './run-import.ts';

export function importRoutes(app: FastifyInstance, services: Services): void {
  // Even a small workbook can unpack to a great many rows.
  const imports = new PQueue({ concurrency: 1 });
  takeRawBodies(app);
  route(app, {
    method: 'POST',
    url: '/api/imports/:kind',
    summary:
      'Import the CSV or XLSX file that is the body; `options` is JSON with map, dryRun, skipErrors and dateOrder',
    access: ['ops'],
    bodyLimit: LIMITS.importBytes,
    perMinute: 120,
    params: v.object({ kind: ImportKind }),
    query: v.strictObject({ options: v.optional(jsonText(v.strictObject(ImportOptions.entries), 5000), '{}') }),
    reply: ImportOutcome,
    handle: ({ user, params, query, request }) =>
      imports.add(() => runImport(services, user.id, params.kind, rawBodyOf(request), query.options)),
  });
}
