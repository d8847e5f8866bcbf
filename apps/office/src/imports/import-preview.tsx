import type { ImportOutcome } from '@field-service/domain';
import { Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { ListTable } from '../lists/list-table.tsx';
import { Failure } from '../ui/page.tsx';
import { Caption, Row, Section } from '../ui/section.tsx';
import { countOf } from '../ui/wording.ts';

const ERRORS_SHOWN = 200;

export function describeCounts({ applied, created, updated, unchanged, errors }: ImportOutcome): string {
  const counts = applied
    ? { created, changed: updated, unchanged, skipped: errors.length }
    : { 'to create': created, 'to change': updated, unchanged, 'with errors': errors.length };
  return Object.entries(counts)
    .map(([what, count]) => `${count.toLocaleString()} ${what}`)
    .join(', ');
}

const shownOf = (shown: number, all: number) => shown < all && `Showing ${shown} of ${all.toLocaleString()}`;

type Props = {
  outcome: ImportOutcome;
  state: { error: Error | null; isPending: boolean };
  onImport(skipErrors: boolean): void;
};

export function ImportPreview({ outcome, state, onImport }: Props) {
  const { created, updated, errors, preview, newRegions, notes, needsColumns, needsDateOrder } = outcome;
  const [skipErrors, setSkipErrors] = useState(false);
  const changing = created + updated;
  if (needsColumns)
    return (
      <Section title="3. Preview">
        {errors.map(({ message }) => (
          <Row key={message}>
            <span className="warning">{message}</span>
          </Row>
        ))}
      </Section>
    );
  if (needsDateOrder)
    return (
      <Section title="3. Preview">
        <Row>Say above how this file writes its dates.</Row>
      </Section>
    );
  return (
    <>
      <Section title="3. Preview">
        <Row>
          <Stack gap={12}>
            <Text fw={600} role="status">
              {describeCounts(outcome)}
            </Text>
            {newRegions.length > 0 && (
              <div>
                {countOf(newRegions.length, 'new region')}: {newRegions.slice(0, 30).join(', ')}
                {newRegions.length > 30 && ' …'}
              </div>
            )}
            {notes.map((note) => (
              <div key={note}>{note}</div>
            ))}
            {errors.length > 0 && (
              <div>Mend the errors below and choose the file again{changing > 0 && ', or skip those rows'}.</div>
            )}
            {changing > 0 ? (
              <Group>
                <Button
                  disabled={errors.length > 0 && !skipErrors}
                  loading={state.isPending}
                  onClick={() => onImport(skipErrors)}
                >
                  Import {countOf(changing, 'row')}
                </Button>
                {errors.length > 0 && (
                  <Checkbox
                    label={`Skip the ${countOf(errors.length, 'row')} with errors`}
                    checked={skipErrors}
                    onChange={({ target }) => setSkipErrors(target.checked)}
                  />
                )}
              </Group>
            ) : (
              errors.length === 0 && <div>There is nothing new in this file.</div>
            )}
            <Failure error={state.error} />
          </Stack>
        </Row>
      </Section>
      {errors.length > 0 && (
        <>
          <Caption aside={shownOf(ERRORS_SHOWN, errors.length)}>Errors</Caption>
          <ListTable
            rows={errors.slice(0, ERRORS_SHOWN).map((error, index) => ({ ...error, id: String(index) }))}
            columns={[
              { title: 'Row', cell: ({ row }) => row },
              { title: 'What is wrong', cell: ({ message }) => <span className="warning">{message}</span> },
            ]}
          />
        </>
      )}
      {preview.length > 0 && (
        <>
          <Caption aside={shownOf(preview.length, changing)}>Changes</Caption>
          <ListTable
            rows={preview.map((change) => ({ ...change, id: String(change.row) }))}
            columns={[
              { title: 'Row', cell: ({ row }) => row },
              { title: 'Action', cell: ({ action }) => (action === 'create' ? 'Create' : 'Change') },
              { title: 'Record', cell: ({ name }) => name },
              { title: 'Values', cell: ({ detail }) => detail },
            ]}
          />
        </>
      )}
    </>
  );
}
