import { type ContractInput, UnitRecord } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useTechnicians } from '../api/queries.ts';
import { Timeline } from '../lifecycle/timeline.tsx';
import { describeFacts } from '../lifecycle/unit-facts.ts';
import { OutletLink } from '../ui/links.tsx';
import { ON_BAND, PageAction } from '../ui/page.tsx';
import { RecordPage } from '../ui/record-page.tsx';
import { Facts, Row, Section } from '../ui/section.tsx';
import { EQUIPMENT_STATUS_NAMES, showDate } from '../ui/wording.ts';
import { ContractDialog } from './contract-dialog.tsx';
import { UnitDialog } from './unit-dialog.tsx';

function Terms({ assigneeId, intervalDays, nextDue, endsOn }: ContractInput) {
  const technicians = useTechnicians().data;
  return (
    <Facts
      of={{
        Visits: `Every ${intervalDays} days`,
        'Next due': endsOn && endsOn < nextDue ? 'No more visits' : showDate(nextDue),
        Technician: technicians && (technicians.find(({ id }) => id === assigneeId)?.name ?? 'No longer active'),
        'Last day': endsOn ? showDate(endsOn) : 'None',
      }}
    />
  );
}

export function UnitPage() {
  const [dialog, setDialog] = useState<'unit' | 'contract' | null>(null);
  const close = () => setDialog(null);
  return (
    <RecordPage
      noun="Unit"
      list="equipment"
      schema={UnitRecord}
      title={({ serial }) => (serial ? `Unit ${serial}` : 'Unit with no serial')}
      actions={() => (
        <>
          <Button {...ON_BAND} onClick={() => setDialog('contract')}>
            Set AMC contract
          </Button>
          <PageAction onClick={() => setDialog('unit')}>Edit unit</PageAction>
        </>
      )}
    >
      {(unit) => (
        <div className="columns">
          <Timeline entries={unit.timeline} />
          <div>
            <Section title="Unit">
              <Facts
                of={{
                  Model: unit.model,
                  Status: EQUIPMENT_STATUS_NAMES[unit.status],
                  Outlet: <OutletLink {...unit} />,
                  Region: unit.regionName,
                  ...describeFacts(unit.facts),
                }}
              />
            </Section>
            <Section title="AMC contract">
              {unit.contract ? (
                <Terms {...unit.contract} />
              ) : (
                <Row>None. An approved deployment starts one, or you can set one now.</Row>
              )}
            </Section>
          </div>
          {dialog === 'unit' && <UnitDialog unit={unit} onClose={close} />}
          {dialog === 'contract' && (
            <ContractDialog
              units={{ rows: { ids: [unit.id] }, summary: 'this unit' }}
              terms={unit.contract}
              onClose={close}
            />
          )}
        </div>
      )}
    </RecordPage>
  );
}
