import { ById, type JobType, LANGUAGES, type TemplateFault } from '@field-service/domain';
import { Modal, Stack, Text } from '@mantine/core';
import { call } from '../api/call.ts';
import { useChange } from '../api/queries.ts';
import { OpenRow } from '../lists/list-table.tsx';
import { announce } from '../ui/announce.ts';
import { FormDialog } from '../ui/form-dialog.tsx';
import { countOf } from '../ui/wording.ts';
import type { Place } from './template-edits.ts';
import { countUntranslated } from './translations.tsx';
import type { Draft } from './use-draft.ts';

type Props = {
  jobType: JobType;
  draft: Draft;
  faults: TemplateFault[];
  goTo(place: Place): void;
  onPublished(): void;
  onClose(): void;
};

export function PublishDialog({ jobType, draft, faults, goTo, onPublished, onClose }: Props) {
  const publish = useChange(async () => {
    await call(ById, '/api/templates', { body: { jobType, ...draft } });
    announce('Published');
    onPublished();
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
  const gaps = Object.entries(LANGUAGES).flatMap(([language, name]) => {
    const count = countUntranslated(draft.steps, language);
    return count > 0 ? `${countOf(count, 'text')} in ${name}` : [];
  });
  return (
    <FormDialog
      title={`Publish version ${draft.basedOn + 1}`}
      action="Publish"
      dirty={false}
      state={publish}
      onSubmit={() => publish.mutate(undefined)}
      onClose={onClose}
    >
      <Text>The form has no faults. New jobs will use it; jobs that exist keep their version.</Text>
      {gaps.length > 0 && <Text>Not translated, and so shown in English: {gaps.join(', ')}.</Text>}
    </FormDialog>
  );
}
