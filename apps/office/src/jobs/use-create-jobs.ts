import { BulkOutcome, type JobPlan } from '@field-service/domain';
import { useState } from 'react';
import { call } from '../api/call.ts';
import { useChange } from '../api/queries.ts';
import { randomId } from '../ui/random-id.ts';

export function useCreateJobs() {
  // One for a dialog's life, so that trying again after a lost reply doubles nothing.
  const [requestId] = useState(randomId);
  return { requestId, create: useChange((body: JobPlan) => call(BulkOutcome, '/api/jobs', { body })) };
}
