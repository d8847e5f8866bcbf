import { ImportKind, type ImportOptions, ImportOutcome, LIMITS } from '@field-service/domain';
import { Button, FileButton, Group, NativeSelect, Stack, Tabs, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Link, useNavigate, useParams } from 'react-router';
import * as v from 'valibot';
import { call } from '../api/call.ts';
import { useChange, useSetup } from '../api/queries.ts';
import { DeadEnd } from '../ui/dead-end.tsx';
import { Failure, Loading, Page } from '../ui/page.tsx';
import { saveFile } from '../ui/save-file.ts';
import { Row, Section } from '../ui/section.tsx';
import { showSize } from '../ui/wording.ts';
import { type Choices, ColumnChoices } from './column-choices.tsx';
import { describeCounts, ImportPreview } from './import-preview.tsx';
import { KINDS } from './kinds.ts';

type Attempt = { file: File } & Choices;

const NO_CHOICES: Choices = { map: {}, defaults: {} };

async function sendFile(
  kind: ImportKind,
  { file, ...options }: Attempt & Partial<ImportOptions>,
): Promise<ImportOutcome> {
  if (file.size > LIMITS.importBytes) throw new Error(`A file may have ${showSize(LIMITS.importBytes)}. Split it.`);
  const bytes = await file.arrayBuffer().catch(() => {
    throw new Error('This file has changed since you chose it. Choose it again.');
  });
  return call(ImportOutcome, `/api/imports/${kind}?${new URLSearchParams({ options: JSON.stringify(options) })}`, {
    body: new Blob([bytes]),
  });
}

function ImportSteps({ kind }: { kind: ImportKind }) {
  const { title, rule, example } = KINDS[kind];
  const resetChooser = useRef<() => void>(null);
  // Kept while the next check runs, so that the column choices stay in place.
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const check = useMutation({ mutationFn: (tried: Attempt) => sendFile(kind, { ...tried, dryRun: true }) });
  const apply = useChange((final: Attempt & { skipErrors: boolean }) => sendFile(kind, final));
  const isSettingUp = useSetup().data?.done.jobs === false;
  // Not read from `check`, which reports a moment later: a choice would flick back until then.
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  function tryOut(next: Attempt): void {
    setAttempt(next);
    apply.reset();
    check.mutate(next, { onSuccess: setOutcome });
  }

  function choose(file: File | null): void {
    if (!file) return;
    setOutcome(null);
    tryOut({ file, ...NO_CHOICES });
    // Otherwise the same file could not be chosen again once it is mended.
    resetChooser.current?.();
  }

  return (
    <>
      <Section title="1. File">
        <Row>
          <Stack gap={12}>
            <div>CSV or Excel (.xlsx), as you have it. {rule}</div>
            <Group gap={12}>
              <FileButton accept=".csv,.tsv,.txt,.xlsx" resetRef={resetChooser} onChange={choose}>
                {(props) => (
                  <Button {...props} disabled={apply.isPending} variant={attempt ? 'default' : 'filled'}>
                    Choose a file
                  </Button>
                )}
              </FileButton>
              <Button
                variant="default"
                onClick={() => saveFile(new File([`\ufeff${example.join('\r\n')}\r\n`], `${kind}-example.csv`))}
              >
                Download an example
              </Button>
              <Text size="sm" fw={600}>
                {attempt?.file.name}
              </Text>
            </Group>
            {attempt && outcome && outcome.sheets.length > 1 && (
              <NativeSelect
                label="Sheet"
                maw={320}
                disabled={apply.isPending}
                data={[{ value: '', label: 'Choose one', disabled: true }, ...outcome.sheets]}
                value={attempt.sheet ?? outcome.sheet ?? ''}
                onChange={({ target }) => tryOut({ file: attempt.file, ...NO_CHOICES, sheet: target.value })}
              />
            )}
            <Failure error={check.error} />
          </Stack>
        </Row>
      </Section>
      {outcome?.applied ? (
        <Section title="Imported">
          <Group className="row">
            <Text fw={600} mr="auto" role="status">
              {describeCounts(outcome)}
            </Text>
            {isSettingUp && (
              <Button component={Link} to="/">
                Go on with the set-up
              </Button>
            )}
            <Button component={Link} to={`/${kind}`} variant={isSettingUp ? 'default' : 'filled'}>
              Open {title.toLowerCase()}
            </Button>
          </Group>
        </Section>
      ) : (
        <>
          <ColumnChoices
            kind={kind}
            outcome={outcome}
            choices={attempt ?? NO_CHOICES}
            onChange={apply.isPending || !attempt ? undefined : (choices) => tryOut({ ...attempt, ...choices })}
          />
          {check.isPending && <Loading />}
          {check.isSuccess && outcome && (
            <ImportPreview
              outcome={outcome}
              state={apply}
              onImport={(skipErrors) => apply.mutate({ ...check.variables, skipErrors }, { onSuccess: setOutcome })}
            />
          )}
        </>
      )}
    </>
  );
}

export function ImportPage() {
  const navigate = useNavigate();
  const { kind = 'outlets' } = useParams();
  if (!v.is(ImportKind, kind)) return <DeadEnd />;
  return (
    <Page title="Import">
      <Tabs value={kind} activateTabWithKeyboard={false} onChange={(next) => navigate(`/import/${next}`)}>
        <Tabs.List px={8} pt={8}>
          {Object.entries(KINDS).map(([value, { title }]) => (
            <Tabs.Tab key={value} value={value}>
              {title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={kind}>
          <ImportSteps kind={kind} />
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
