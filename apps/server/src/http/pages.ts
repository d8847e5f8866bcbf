import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { FRONT_PAGE } from './front-page.ts';

const BUILDS = {
  app: join(import.meta.dirname, '../../../mobile/dist'),
  office: join(import.meta.dirname, '../../../office/dist'),
};

/** Bundlers put a content hash in these names, so a browser may keep them for good. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

/** Serves the two single-page apps. */
export async function servePages(app: FastifyInstance): Promise<void> {
  app.get('/', (_request, reply) => reply.type('text/html; charset=utf-8').send(FRONT_PAGE));
  for (const [name, root] of Object.entries(BUILDS)) {
    if (!existsSync(root)) continue;
    await app.register(
      async (page) => {
        await page.register(fastifyStatic, { root, cacheControl: false, preCompressed: true });
        page.addHook('onSend', async (request, reply) => {
          // Lets the worker serve `/app` as well as what lies under `/app/`.
          reply.header('service-worker-allowed', `/${name}`);
          reply.header(
            'cache-control',
            reply.statusCode < 400 && HASHED.test(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        });
        // Any address that is not a file is a screen. A missing script must stay a 404, or it would be cached as one.
        page.setNotFoundHandler((request, reply) =>
          request.method === 'GET' && (request.headers.accept?.includes('text/html') || !extname(request.url))
            ? reply.sendFile('index.html')
            : reply.status(404).send({ error: 'not_found', message: 'There is no such file.' }),
        );
      },
      { prefix: `/${name}` },
    );
  }
}
