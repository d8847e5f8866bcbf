import { observeDecision } from '@field-service/client';
import { isWaitingForQc, type Reviewed } from '@field-service/domain';
import { useLive } from '../../session';

/** Work as its reviewer left it: offline, it is decided before the server says so. */
export function useReviewed<Work extends Reviewed>(work: Work): Work {
  const made = useLive((phone) => observeDecision(phone, work.id, work.round), [work.id, work.round]);
  if (made.state !== 'ready' || !made.value || !isWaitingForQc(work)) return work;
  return { ...work, status: made.value.decision, qcRemark: made.value.remark };
}
