import { checkTemplate, type JobType, type ListedTemplate, type Step, withoutBlankHints } from '@field-service/domain';
import { Button, FileButton, Group, Tabs, Text } from '@mantine/core';
import { useRef, useState } from 'react';
import { announce, announceFailure } from '../ui/announce.ts';
import { ON_BAND, Page, PageAction } from '../ui/page.tsx';
import { StatusStamp } from '../ui/status-stamp.tsx';
import { countOf, showTime } from '../ui/wording.ts';
import { DraftNotices } from './draft-notices.tsx';
import { FieldEditor } from './field-editor.tsx';
import { readForm, saveForm } from './form-file.ts';
import { FormOutline } from './form-outline.tsx';
import { FormPreview } from './form-preview.tsx';
import { PublishDialog } from './publish-dialog.tsx';
import { StepEditor } from './step-editor.tsx';
import type { Edit, Place } from './template-edits.ts';
import { Translations } from './translations.tsx';
import { type Draft, useDraft } from './use-draft.ts';
import { Versions } from './versions.tsx';

type Props = { title: string; jobType: JobType; versions: ListedTemplate[]; published: Draft };

export function FormEditor({ title, jobType, versions, published }: Props) {
  const drafting = useDraft(jobType);
  const { draft, saved } = drafting;
  const [tab, setTab] = useState<string | null>('fields');
  const [place, setPlace] = useState<Place>({ step: 0 });
  const [publishing, setPublishing] = useState(false);
  const resetChooser = useRef<() => void>(null);
  const { basedOn, steps } = draft ?? published;
  const finished = withoutBlankHints(steps);
  const faults = checkTemplate(jobType, finished);
  const step = steps[place.step];
  const field = step?.fields[place.field ?? -1];

  const edit: Edit = (change) => {
    // Through JSON, so that no two places share an object and a cleared property is gone.
    const copy: Step[] = JSON.parse(JSON.stringify(steps));
    change(copy);
    drafting.change({ basedOn, steps: copy });
  };

  function goTo(next: Place): void {
    setTab('fields');
    setPlace(next);
    setPublishing(false);
  }

  const mayLoseDraft = (): boolean =>
    !draft || confirm(`Discard this draft${saved ? `, last changed by ${saved.editorName}` : ''}?`);

  function replaceDraft(next: Step[]): void {
    if (!mayLoseDraft()) return;
    drafting.change({ basedOn: published.basedOn, steps: next });
    goTo({ step: 0 });
  }

  function discardDraft(): void {
    if (mayLoseDraft()) drafting.discard().then(() => goTo({ step: 0 }), announceFailure);
  }

  /** A limit that is still in doubt is not yet in the draft, so the check would pass over it. */
  function checkAndPublish(): void {
    const doubtful = document.querySelector<HTMLElement>('input[data-doubtful]');
    if (doubtful) announce('Settle the marked limit first');
    doubtful?.focus();
    setPublishing(!doubtful);
  }

  function importFile(file: File | null): void {
    if (file) readForm(jobType, file).then(replaceDraft, announceFailure);
    resetChooser.current?.();
  }

  return (
    <Page
      title={title}
      actions={
        <>
          <Button {...ON_BAND} onClick={() => saveForm(jobType, draft ? 'draft' : basedOn, finished)}>
            Export JSON
          </Button>
          <FileButton accept=".json" resetRef={resetChooser} onChange={importFile}>
            {(props) => (
              <Button {...ON_BAND} {...props}>
                Import JSON
              </Button>
            )}
          </FileButton>
          {draft && (
            <Button {...ON_BAND} onClick={discardDraft}>
              Discard draft
            </Button>
          )}
          {draft && <PageAction onClick={checkAndPublish}>Check and publish</PageAction>}
        </>
      }
    >
      <DraftNotices drafting={drafting} published={published} />
      <Tabs value={tab} onChange={setTab} keepMounted={false}>
        <Group px={8} pt={8} pr={24} justify="space-between">
          <Tabs.List>
            <Tabs.Tab value="fields">Fields</Tabs.Tab>
            <Tabs.Tab value="translations">Translations</Tabs.Tab>
            <Tabs.Tab value="versions">Versions</Tabs.Tab>
          </Tabs.List>
          <Group gap={12} pl={8} fz="sm" role="status">
            {draft ? (
              <>
                <StatusStamp status="draft" />{' '}
                {saved
                  ? `Saved by ${saved.editorName}, ${showTime(saved.updatedAt)}`
                  : drafting.failure
                    ? 'Not saved'
                    : 'Saving…'}
              </>
            ) : basedOn > 0 ? (
              `Version ${basedOn} is published`
            ) : (
              'No version is published'
            )}
            {draft && faults.length > 0 && (
              <Text size="sm" fw={600} className="warning">
                {countOf(faults.length, 'fault')}
              </Text>
            )}
          </Group>
        </Group>
        <Tabs.Panel value="fields" className="editor">
          <FormOutline {...{ steps, faults, place, edit, goTo }} />
          <div key={`${place.step}.${place.field}`}>
            {faults
              .filter((fault) => fault.step === place.step && fault.field === place.field)
              .map(({ message }) => (
                <Text key={message} className="failure" size="sm" mt={16}>
                  {message}
                </Text>
              ))}
            {field ? (
              <FieldEditor {...{ jobType, steps, field, edit, goTo }} place={place as Required<Place>} />
            ) : (
              step && <StepEditor {...{ steps, step, place, edit, goTo }} />
            )}
          </div>
          <FormPreview steps={finished} stepIndex={place.step} />
        </Tabs.Panel>
        <Tabs.Panel value="translations">
          <Translations steps={steps} edit={edit} />
        </Tabs.Panel>
        <Tabs.Panel value="versions">
          <Versions versions={versions} onOpen={replaceDraft} />
        </Tabs.Panel>
      </Tabs>
      {publishing && draft && (
        <PublishDialog
          {...{ jobType, draft, drafting, faults, goTo }}
          latestVersion={published.basedOn}
          onClose={() => setPublishing(false)}
        />
      )}
    </Page>
  );
}
