import { isEditable, type ListedJob } from '@field-service/domain';
import { useToday } from '../api/queries.ts';
import { showDate } from '../ui/wording.ts';

export function JobDate({ scheduledDate, status }: Pick<ListedJob, 'scheduledDate' | 'status'>) {
  const isOverdue = scheduledDate < useToday() && isEditable({ status, round: 1, frozenRound: 0 });
  return isOverdue ? <span className="warning">{showDate(scheduledDate)}, overdue</span> : showDate(scheduledDate);
}
