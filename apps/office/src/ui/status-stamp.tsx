import type { Status } from '@field-service/domain';
import { Ban, Check, CircleDashed, type LucideIcon, Pencil, Send, Undo2 } from 'lucide-react';
import { STATUS_NAMES } from './wording.ts';

const STAMPS: Record<Status, [icon: LucideIcon, text: string, fill: string]> = {
  assigned: [CircleDashed, 'neutral', 'neutralFill'],
  draft: [Pencil, 'waiting', 'waitingFill'],
  submitted: [Send, 'info', 'infoFill'],
  returned: [Undo2, 'bad', 'badFill'],
  approved: [Check, 'good', 'goodFill'],
  cancelled: [Ban, 'neutral', 'sheet'],
};

/** With `label` and `icon`, another kind of state borrows a status's colours. */
export function StatusStamp({ status, label, icon }: { status: Status; label?: string; icon?: LucideIcon }) {
  const [usualIcon, text, fill] = STAMPS[status];
  const Icon = icon ?? usualIcon;
  return (
    <span className="stamp" style={{ color: `var(--${text})`, background: `var(--${fill})` }}>
      <Icon />
      {label ?? STATUS_NAMES[status]}
    </span>
  );
}
