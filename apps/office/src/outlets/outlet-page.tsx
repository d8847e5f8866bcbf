import { OutletRecord, pointOf, showPoint } from '@field-service/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useApi } from '../api/queries.ts';
import { NewJobDialog } from '../jobs/new-job-dialog.tsx';
import { Timeline } from '../lifecycle/timeline.tsx';
import { TextLink, UnitLink } from '../ui/links.tsx';
import { ON_BAND, PageAction } from '../ui/page.tsx';
import { RecordPage } from '../ui/record-page.tsx';
import { Facts, Row, Section } from '../ui/section.tsx';
import { EQUIPMENT_STATUS_NAMES } from '../ui/wording.ts';
import { OutletDialog } from './outlet-dialog.tsx';

function PossibleDuplicate({ of }: { of: string }) {
  const known = useApi(OutletRecord, `/api/outlets/${of}`).data;
  return (
    <Section title="Possible duplicate">
      <Row>
        This outlet was added in the field and may be the same shop as{' '}
        <TextLink to={`/outlets/${of}`}>{known ? `${known.name} (${known.code})` : 'another outlet'}</TextLink>.
      </Row>
    </Section>
  );
}

function OutletFacts({ outlet }: { outlet: OutletRecord }) {
  const pin = pointOf(outlet);
  return (
    <Section title="Outlet" aside={<TextLink to={`/jobs?outletId=${outlet.id}`}>See its jobs</TextLink>}>
      <Facts
        of={{
          Code: <span className="code">{outlet.code}</span>,
          Region: outlet.regionName,
          Address: outlet.addressText,
          'Map pin': pin ? <span className="code">{showPoint(pin)}</span> : 'No pin',
          'Pin accuracy':
            pin && outlet.accuracyM !== null && `±${Math.round(outlet.accuracyM)} m, captured in the field`,
        }}
      />
    </Section>
  );
}

export function OutletPage() {
  const [dialog, setDialog] = useState<'outlet' | 'job' | null>(null);
  const close = () => setDialog(null);
  return (
    <RecordPage
      noun="Outlet"
      list="outlets"
      schema={OutletRecord}
      title={({ name }) => name}
      actions={() => (
        <>
          <Button {...ON_BAND} onClick={() => setDialog('outlet')}>
            Edit outlet
          </Button>
          <PageAction onClick={() => setDialog('job')}>Add job</PageAction>
        </>
      )}
    >
      {(outlet) => (
        <div className="columns">
          <div>
            {outlet.duplicateOf && <PossibleDuplicate of={outlet.duplicateOf} />}
            <Timeline entries={outlet.timeline} />
          </div>
          <div>
            <OutletFacts outlet={outlet} />
            <Section title="Equipment">
              {outlet.units.length === 0 && <Row>No unit stands here.</Row>}
              {outlet.units.map((unit) => (
                <Row key={unit.id}>
                  <UnitLink {...unit} />
                  <div>{[unit.model, EQUIPMENT_STATUS_NAMES[unit.status]].filter(Boolean).join(' · ')}</div>
                </Row>
              ))}
            </Section>
          </div>
          {dialog === 'outlet' && <OutletDialog outlet={outlet} onClose={close} />}
          {dialog === 'job' && <NewJobDialog at={outlet} onClose={close} />}
        </div>
      )}
    </RecordPage>
  );
}
