import { type FieldDef, type Flag, type JobRecord, optionLabel } from '@field-service/domain';
import { Group } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { TextLink } from '../../ui/links.tsx';
import { Row, Section } from '../../ui/section.tsx';
import { showRange } from '../../ui/wording.ts';
import { fieldOf } from './answer-list.tsx';
import { Evidence } from './evidence.tsx';

function describeFlag(flag: Flag, field: FieldDef | undefined): string {
  switch (flag.code) {
    case 'off_site':
      return `Off site, ${flag.distanceM.toLocaleString()} m from the outlet.`;
    case 'no_pin':
      return 'The outlet has no pin to compare it with.';
    case 'rough_pin':
      return `The outlet's pin was captured in the field, and is good to only ${flag.accuracyM.toLocaleString()} m.`;
    case 'poor_accuracy':
      return `Good to only ${flag.accuracyM.toLocaleString()} m.`;
    case 'mocked_location':
      return 'The phone reported a mocked location.';
    case 'serial_mismatch':
      return `${flag.found} was entered, but the job is for ${flag.expected}.`;
    case 'out_of_band':
      return `${flag.value} is outside the healthy range (${showRange(flag, field?.unit)}).`;
    case 'flagged_option':
      return `"${field ? optionLabel(field, flag.option, 'en') : flag.option}" needs attention.`;
    case 'wrong_clock':
      return `The phone's clock was ${flag.minutes.toLocaleString()} minutes wrong.`;
    case 'possible_duplicate':
      return `This outlet was added in the field and may repeat ${flag.outletName}.`;
    case 'reused_photo':
      return 'This photo was already used on another job.';
  }
}

export function FlagList({ job }: { job: JobRecord }) {
  if (job.flags.length === 0) return null;
  return (
    <Section title="Flags">
      {job.flags.map((flag) => {
        const field = fieldOf(job, flag.fieldKey);
        return (
          <Row key={JSON.stringify(flag)}>
            <Group gap={8} wrap="nowrap" className="warning">
              <TriangleAlert />
              <span>
                {field && <b>{field.label.en}: </b>}
                {describeFlag(flag, field)}
              </span>
            </Group>
            {flag.code === 'reused_photo' && (
              <Group align="flex-start" mt={8} ml={24}>
                <Evidence file={job.evidence[flag.mediaId]} label="The photo on this job" caption="This job" />
                <Evidence
                  file={job.evidence[flag.match.id]}
                  label="The earlier photo"
                  caption={<TextLink to={`/jobs/${flag.match.jobId}`}>Earlier, at {flag.match.outletName}</TextLink>}
                />
              </Group>
            )}
          </Row>
        );
      })}
    </Section>
  );
}
