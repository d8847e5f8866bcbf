import { JOB_TYPES } from '@field-service/domain';
import type { Tx } from '../../database/writer.ts';
import { getLatestTemplate, publishTemplate } from '../templates.ts';
import { STARTER_FORMS } from './forms.ts';

/** Gives each job type that has no form its starter. */
export async function publishStarters(tx: Tx): Promise<void> {
  for (const jobType of JOB_TYPES) {
    if (!(await getLatestTemplate(tx.db, jobType))) await publishTemplate(tx, null, jobType, STARTER_FORMS[jobType]);
  }
}
