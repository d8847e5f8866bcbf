import { ById, type JobType, LANGUAGES, type TemplateFault, withoutBlankHints } from '@field-service/domain';
import { Modal, Stack, Text } from '@mantine/core';
import { call } from '../api/call.ts';
import { useChange } from '../api/queries.ts';
import { OpenRow } from '../lists/list-table.tsx';
import { announce } from '../ui/announce.ts';
import { FormDialog } from '../ui/form-dialog.tsx';
import { countOf } from '../ui/wording.ts';
import type { Place } from './template-edits.ts';
import { countUnchecked, countUntranslated } from './translations.tsx';
import type { Draft, Drafting } from './use-draft.ts';

type Props = {
  jobType: JobType;
  draft: Draft;
  drafting: Drafting;
  latestVersion: number;
  faults: TemplateFault[];
  goTo(place: Place): void;
  onClose(): void;
};

export function PublishDialog({ jobType, draft, drafting, latestVersion, faults, goTo, onClose }: Props) {
  const publish = useChange(async () => {
    const saved = await drafting.save();
    await call(ById, '/api/templates', {
      body: { jobType, basedOn: latestVersion, steps: withoutBlankHints(draft.steps) },
    });
    announce('Published');
    if (saved) await drafting.close(saved.id);
    onClose();
  });
  if (faults.length > 0) {
    return (
      <Modal opened title={`Mend ${countOf(faults.length, 'fault')} first`} size="lg" onClose={onClose}>
        <Stack gap={12}>
          {faults.map(({ where, message, step = 0, field }) => (
            <div key={`${step}.${field} ${message}`}>
              <OpenRow onClick={() => goTo({ step, field })}>{where}</OpenRow>
              <Text size="sm">{message}</Text>
            </div>
          ))}
        </Stack>
      </Modal>
    );
  }
  const byLanguage = (countIn: typeof countUnchecked): string =>
    Object.entries(LANGUAGES)
      .flatMap(([language, name]) => {
        const count = countIn(draft.steps, language);
        return count > 0 ? `${countOf(count, 'text')} in ${name}` : [];
      })
      .join(', ');
  const [gaps, unchecked] = [byLanguage(countUntranslated), byLanguage(countUnchecked)];
  const isBehind = draft.basedOn < latestVersion;
  return (
    <FormDialog
      title={`Publish version ${latestVersion + 1}`}
      action={isBehind ? `Publish over version ${latestVersion}` : 'Publish'}
      dirty={false}
      state={publish}
      onSubmit={() => publish.mutate(undefined)}
      onClose={onClose}
    >
      <Text>The form has no faults. New jobs will use it; jobs that exist keep their version.</Text>
      {isBehind && (
        <Text className="warning">
          Version {latestVersion} was published after this draft began. Its changes are not in the draft, so new jobs
          will no longer have them.
        </Text>
      )}
      {gaps && <Text>Not translated, and so shown in English: {gaps}.</Text>}
      {unchecked && <Text>Not checked since their English changed, and shown as they are: {unchecked}.</Text>}
    </FormDialog>
  );
}
