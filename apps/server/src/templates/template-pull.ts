import { loneSource } from '../sync/page.ts';

export const templateSource = loneSource('form_templates', 8, (db, { after, upTo, limit }) =>
  db
    .selectFrom('form_templates')
    .select(['id', 'jobType', 'version', 'steps', 'seq'])
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .orderBy('seq')
    .limit(limit)
    .execute(),
);
