import type { TimelineEntry } from '@field-service/domain';
import { Group, Stack, Text } from '@mantine/core';
import { TextLink } from '../ui/links.tsx';
import { Row, Section } from '../ui/section.tsx';
import { JOB_TYPE_NAMES, showTime } from '../ui/wording.ts';
import { EffectLines, EffectStamp } from './effect-lines.tsx';

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  return (
    <Section title="Timeline">
      {entries.length === 0 && <Row>No visits yet. Each appears here once it reaches QC.</Row>}
      {entries.map(({ jobId, jobType, at, authorName, outletName, effect, reason }) => (
        <Row key={jobId}>
          <Stack gap={8}>
            <Group justify="space-between" align="flex-start">
              <div>
                <TextLink strong to={`/jobs/${jobId}`}>
                  {JOB_TYPE_NAMES[jobType]} at {outletName}
                </TextLink>
                <Text size="sm" c="dimmed">
                  {authorName}, {showTime(at)}
                </Text>
              </div>
              <EffectStamp effect={effect} />
            </Group>
            <EffectLines effect={effect} />
            {reason && (
              <div>
                Reason: <span className="written">{reason}</span>
              </div>
            )}
          </Stack>
        </Row>
      ))}
    </Section>
  );
}
