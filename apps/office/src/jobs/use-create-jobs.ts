import { BulkOutcome, type JobPlan } from '@field-service/domain';
import { useState } from 'react';
import { call } from '../api/call.ts';
import { useChange } from '../api/queries.ts';

export function useCreateJobs() {
  // One for a dialog's life, so that trying again after a lost reply doubles nothing. `randomUUID` needs HTTPS.
  const [requestId] = useState(() => crypto.getRandomValues(new Uint32Array(4)).join('-'));
  return { requestId, create: useChange((body: JobPlan) => call(BulkOutcome, '/api/jobs', { body })) };
}
