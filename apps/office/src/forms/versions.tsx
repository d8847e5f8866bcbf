import { type ListedTemplate, PublishedForm, type Step } from '@field-service/domain';
import { Box, Group } from '@mantine/core';
import { call } from '../api/call.ts';
import { ListTable, OpenRow } from '../lists/list-table.tsx';
import { announceFailure } from '../ui/announce.ts';
import { EmptyState } from '../ui/page.tsx';
import { showTime } from '../ui/wording.ts';
import { saveForm } from './form-file.ts';

const withSteps = (id: string, use: (steps: Step[]) => void) => () =>
  call(PublishedForm, `/api/templates/${id}`).then(({ steps }) => use(steps), announceFailure);

export function Versions({ versions, onOpen }: { versions: ListedTemplate[]; onOpen(steps: Step[]): void }) {
  return (
    <Box mt={16}>
      {versions.length === 0 ? (
        <EmptyState>No version has been published.</EmptyState>
      ) : (
        <ListTable
          rows={versions}
          columns={[
            {
              title: 'Version',
              cell: (row) => (row === versions[0] ? `${row.version}, used for new jobs` : row.version),
            },
            { title: 'Published', cell: ({ publishedAt }) => showTime(publishedAt) },
            {
              title: 'Actions',
              cell: ({ id, jobType, version }) => (
                <Group gap={24}>
                  <OpenRow onClick={withSteps(id, onOpen)}>Open as a draft</OpenRow>
                  <OpenRow onClick={withSteps(id, (steps) => saveForm(jobType, version, steps))}>Export</OpenRow>
                </Group>
              ),
            },
          ]}
        />
      )}
    </Box>
  );
}
