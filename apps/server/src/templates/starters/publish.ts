import { JOB_TYPES, type Step } from '@field-service/domain';
import type { Tx } from '../../database/writer.ts';
import { getLatestTemplate, publishTemplate } from '../templates.ts';
import { STARTER_FORMS } from './forms.ts';
import bn from './wording/bn.json' with { type: 'json' };
import es from './wording/es.json' with { type: 'json' };
import hi from './wording/hi.json' with { type: 'json' };
import ta from './wording/ta.json' with { type: 'json' };

/** By language, each English text of the starter forms with its translation. */
const TRANSLATIONS: Record<string, Record<string, string>> = { hi, bn, ta, es };

const translate = (steps: Step[]): Step[] =>
  JSON.parse(JSON.stringify(steps), (_key, value) =>
    typeof value?.en === 'string'
      ? {
          ...value,
          ...Object.fromEntries(Object.entries(TRANSLATIONS).map(([language, texts]) => [language, texts[value.en]])),
        }
      : value,
  );

/** Gives each job type that has no form its starter. */
export async function publishStarters(tx: Tx): Promise<void> {
  for (const jobType of JOB_TYPES) {
    if (!(await getLatestTemplate(tx.db, jobType)))
      await publishTemplate(tx, null, jobType, translate(STARTER_FORMS[jobType]));
  }
}
