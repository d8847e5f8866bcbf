import type { Status } from '@field-service/domain';
import { Box } from '@mantine/core';
import { Ban, Check, CircleDashed, type LucideIcon, Pencil, Send, Undo2 } from 'lucide-react';
import { STATUS_NAMES } from './wording.ts';

const STAMPS: Record<Status, [icon: LucideIcon, text: string, fill: string]> = {
  assigned: [CircleDashed, '#374151', '#F3F4F6'],
  draft: [Pencil, '#713F12', '#FEF3C7'],
  submitted: [Send, '#1E3A8A', '#DBEAFE'],
  returned: [Undo2, '#7F1D1D', '#FEE2E2'],
  approved: [Check, '#14532D', '#DCFCE7'],
  cancelled: [Ban, '#374151', '#FFFFFF'],
};

/** With `label` and `icon`, another kind of state borrows a status's colours. */
export function StatusStamp({ status, label, icon }: { status: Status; label?: string; icon?: LucideIcon }) {
  const [usualIcon, text, fill] = STAMPS[status];
  const Icon = icon ?? usualIcon;
  return (
    <Box component="span" className="stamp" style={{ '--stamp-text': text, '--stamp-fill': fill }}>
      <Icon />
      {label ?? STATUS_NAMES[status]}
    </Box>
  );
}
