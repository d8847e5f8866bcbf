import { isDeepStrictEqual } from 'node:util';
import {
  ById,
  checkTemplate,
  Done,
  DraftEdit,
  FormDraft,
  ListedTemplate,
  PublishedForm,
  Steps,
  TemplateDraft,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { route } from '../http/route.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { clearPublishedDrafts, discardDraft, listDrafts, saveDraft } from './drafts.ts';
import { getLatestTemplate, getSteps, publishTemplate } from './templates.ts';

export function templateRoutes(app: FastifyInstance, { db, write }: Services): void {
  const versions = db.selectFrom('form_templates').select(['id', 'jobType', 'version', 'publishedAt']);

  route(app, {
    method: 'GET',
    url: '/api/templates',
    summary: 'Every published version of every form, newest first',
    access: ['ops'],
    reply: v.array(ListedTemplate),
    handle: () => versions.orderBy('version', 'desc').orderBy('seq').execute(),
  });

  route(app, {
    method: 'GET',
    url: '/api/templates/:id',
    summary: 'One version of a form',
    access: ['ops'],
    params: ById,
    reply: PublishedForm,
    async handle({ params }) {
      const template = await versions.where('id', '=', params.id).executeTakeFirst();
      if (!template) throw new Refusal(404, 'not_found', 'There is no such form.');
      return { ...template, steps: await getSteps(db, template.id) };
    },
  });

  route(app, {
    method: 'POST',
    url: '/api/templates',
    summary: 'Publish a new version of a form; jobs that exist keep theirs',
    access: ['ops'],
    body: TemplateDraft,
    reply: ById,
    async handle({ user, body: { jobType, basedOn, steps } }) {
      // Listing every fault of a large, malformed form would take a gigabyte.
      const [fault] = checkTemplate(jobType, steps, { firstOnly: true });
      if (fault) throw new Refusal(400, 'invalid', `${fault.where}. ${fault.message}`);
      const checked = v.parse(Steps, steps);
      return write(async (tx) => {
        await clearPublishedDrafts(tx, jobType, checked);
        const latest = await getLatestTemplate(tx.db, jobType);
        if (latest && isDeepStrictEqual(await getSteps(tx.db, latest.id), checked)) return { id: latest.id };
        if (latest && latest.version !== basedOn)
          throw new Refusal(
            409,
            'newer_version',
            `Version ${latest.version} was published while you were editing. Look at its changes before you publish over it.`,
          );
        return { id: (await publishTemplate(tx, user.id, jobType, checked)).id };
      });
    },
  });

  route(app, {
    method: 'GET',
    url: '/api/form-drafts',
    summary: 'The unpublished drafts of every form, the one changed last first',
    access: ['ops'],
    reply: v.array(FormDraft),
    handle: () => listDrafts(db),
  });

  route(app, {
    method: 'PUT',
    url: '/api/form-drafts/:id',
    summary: 'Save a draft; if it has changed since `seenRev`, both are kept and the reply has another id',
    access: ['ops'],
    params: ById,
    body: DraftEdit,
    reply: FormDraft,
    handle: ({ user, params, body }) => write((tx) => saveDraft(tx, user.id, params.id, body)),
  });

  route(app, {
    method: 'DELETE',
    url: '/api/form-drafts/:id',
    summary: 'Discard a draft, unless it has changed since `rev`',
    access: ['ops'],
    params: ById,
    query: v.object({ rev: v.pipe(v.string(), v.digits('must be a whole number')) }),
    reply: Done,
    async handle({ params, query }) {
      await write((tx) => discardDraft(tx, params.id, Number(query.rev)));
      return { ok: true } as const;
    },
  });
}
