import { Button, Group, Stack, Text } from '@mantine/core';
import { announceFailure } from '../ui/announce.ts';
import { Failure } from '../ui/page.tsx';
import { Row, Section } from '../ui/section.tsx';
import { showTime } from '../ui/wording.ts';
import { differencesBetween } from './template-edits.ts';
import type { Draft, Drafting } from './use-draft.ts';

const NAMED_DIFFERENCES = 5;

function describeDifferences(names: string[]): string {
  if (names.length === 0) return 'It has the same steps and fields as the form on show.';
  const rest = names.length - NAMED_DIFFERENCES;
  return `It differs in: ${names.slice(0, NAMED_DIFFERENCES).join(', ')}${rest > 0 ? ` and ${rest} more` : ''}.`;
}

/** What an editor must know before going on: a save that failed, and what others have done to this form. */
export function DraftNotices({ drafting, published }: { drafting: Drafting; published: Draft }) {
  const { draft, others, failure, isInBrowser, wasSetApart } = drafting;
  const isBehind = draft !== null && draft.basedOn < published.basedOn;
  return (
    <>
      {(failure || wasSetApart || isBehind) && (
        <Stack px="var(--edge)" pt={16} gap={8} align="flex-start">
          {failure && (
            <Group>
              <Failure
                lead={`Your last changes are only in this ${isInBrowser ? 'browser' : 'tab, so keep it open'}.`}
                error={failure}
              />
              {/* A second failure is shown in the same place. */}
              <Button variant="default" onClick={() => drafting.save().catch(() => undefined)}>
                Save again
              </Button>
            </Group>
          )}
          {wasSetApart && (
            <div className="failure" role="alert">
              <b>This draft was changed in another tab or by a colleague.</b> Nothing is lost: what you see here is now
              a draft of its own, and theirs is listed below. Bring the changes together in one, and discard the other.
            </div>
          )}
          {isBehind && (
            <div className="failure" role="alert">
              <b>Version {published.basedOn} was published after this draft began.</b> The draft does not have its
              changes.
            </div>
          )}
        </Stack>
      )}
      {others.length > 0 && (
        <Section title="Other drafts of this form">
          {others.map(({ id, editorName, updatedAt, steps }) => (
            <Row key={id}>
              <Group justify="space-between" wrap="nowrap">
                <div>
                  Changed by <b>{editorName}</b>, {showTime(updatedAt)}
                  <Text size="sm" c="dimmed">
                    {describeDifferences(differencesBetween(steps, (draft ?? published).steps))}
                  </Text>
                </div>
                <Button variant="default" flex="none" onClick={() => drafting.open(id).catch(announceFailure)}>
                  Open this draft
                </Button>
              </Group>
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}
