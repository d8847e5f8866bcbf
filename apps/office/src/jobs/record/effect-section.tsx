import { ById, EffectChange, type EffectSummary } from '@field-service/domain';
import { Button, Group, Stack, Text, Textarea } from '@mantine/core';
import { useState } from 'react';
import { call } from '../../api/call.ts';
import { useChange } from '../../api/queries.ts';
import { EffectLines, EffectStamp } from '../../lifecycle/effect-lines.tsx';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Failure } from '../../ui/page.tsx';
import { useSchemaForm } from '../../ui/schema-form.ts';
import { Row, Section } from '../../ui/section.tsx';

const WITH_REASON = {
  dismiss: { title: 'Dismiss this change', effect: 'The job stays approved, and the equipment stays as it is.' },
  reverse: {
    title: 'Reverse this approval',
    effect:
      'The equipment and its contract go back to how they were, and a follow-up job that nobody has begun is cancelled. The job and its report stay on record. This cannot be undone.',
  },
};

const useEffectChange = (jobId: string) =>
  useChange((body: EffectChange) => call(ById, `/api/jobs/${jobId}/effect`, { body }));

function ReasonDialog({
  jobId,
  action,
  onClose,
}: {
  jobId: string;
  action: keyof typeof WITH_REASON;
  onClose(): void;
}) {
  const { title, effect } = WITH_REASON[action];
  const change = useEffectChange(jobId);
  const { form, submit } = useSchemaForm(EffectChange, { action, reason: '' });
  return (
    <FormDialog
      title={title}
      action={title}
      lasting
      dirty={form.isDirty()}
      state={change}
      onSubmit={submit((body) => change.mutate(body, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <Text>{effect}</Text>
      <Textarea
        label="Reason"
        description="It is kept in the audit trail."
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}

export function EffectSection({ jobId, effect }: { jobId: string; effect: EffectSummary }) {
  const [asked, setAsked] = useState<keyof typeof WITH_REASON | null>(null);
  const retry = useEffectChange(jobId);
  const { state } = effect;
  return (
    <Section title="Equipment change" aside={<EffectStamp effect={effect} />}>
      <Row>
        <Stack gap={12}>
          <EffectLines effect={effect} />
          {state === 'held' && (
            <>
              <div>
                The job is approved, but the equipment is unchanged. Mend the record in{' '}
                <TextLink to="/equipment">Equipment</TextLink> and try again, or dismiss the change.
              </div>
              <Failure lead="Still held." error={retry.error} />
            </>
          )}
          {state !== 'planned' && state !== 'reversed' && (
            <Group gap={12}>
              {state === 'held' && (
                <>
                  <Button loading={retry.isPending} onClick={() => retry.mutate({ action: 'retry' })}>
                    Try again
                  </Button>
                  <Button variant="default" onClick={() => setAsked('dismiss')}>
                    Dismiss
                  </Button>
                </>
              )}
              <Button variant="default" onClick={() => setAsked('reverse')}>
                Reverse
              </Button>
            </Group>
          )}
        </Stack>
      </Row>
      {asked && <ReasonDialog jobId={jobId} action={asked} onClose={() => setAsked(null)} />}
    </Section>
  );
}
