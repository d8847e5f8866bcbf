import { CLASHES, type EffectSummary } from '@field-service/domain';
import { Stack } from '@mantine/core';
import { CirclePause, Hourglass } from 'lucide-react';
import type { ComponentProps } from 'react';
import { UnitLink } from '../ui/links.tsx';
import { StatusStamp } from '../ui/status-stamp.tsx';
import { EQUIPMENT_STATUS_NAMES, JOB_TYPE_NAMES } from '../ui/wording.ts';
import { describeFacts } from './unit-facts.ts';

const STAMPS: Record<EffectSummary['state'], ComponentProps<typeof StatusStamp>> = {
  planned: { status: 'submitted', label: 'Change awaiting QC', icon: Hourglass },
  applied: { status: 'approved', label: 'Applied' },
  held: { status: 'draft', label: 'Held', icon: CirclePause },
  reversed: { status: 'returned', label: 'Reversed' },
  dismissed: { status: 'cancelled', label: 'Dismissed' },
};

export const EffectStamp = ({ effect }: { effect: EffectSummary }) => <StatusStamp {...STAMPS[effect.state]} />;

function changesOf({ status: [was, is], outlet: [from, to], facts }: EffectSummary['units'][number]): string[] {
  return [
    ...(was === is ? [] : [`Status: ${was ? EQUIPMENT_STATUS_NAMES[was] : 'New'} → ${EQUIPMENT_STATUS_NAMES[is]}`]),
    ...(from === to ? [] : [`Outlet: ${from ?? 'none'} → ${to ?? 'none'}`]),
    ...Object.entries(describeFacts(facts)).map(([label, value]) => `${label}: ${value}`),
  ];
}

/** What a visit does to the equipment, in words. */
export function EffectLines({ effect: { state, clash, units, followUp } }: { effect: EffectSummary }) {
  return (
    <Stack gap={8}>
      {clash && <div className="warning">{CLASHES[clash]}</div>}
      {!clash && units.length === 0 && <div>No unit changes.</div>}
      {units.map((unit) => (
        <div key={unit.id}>
          {/* A unit that only awaits approval has no page yet. */}
          {state === 'planned' && unit.status[0] === null ? (
            <b className="code">{unit.serial ?? 'No serial'}</b>
          ) : (
            <UnitLink {...unit} />
          )}
          {changesOf(unit).map((line) => (
            <div key={line}>{line}</div>
          ))}
        </div>
      ))}
      {followUp && <div>Follow-up job: {JOB_TYPE_NAMES[followUp]}</div>}
    </Stack>
  );
}
