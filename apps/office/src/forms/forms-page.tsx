import { type FormDraft, JOB_TYPES } from '@field-service/domain';
import { Group } from '@mantine/core';
import { useTemplates } from '../api/queries.ts';
import { ListTable } from '../lists/list-table.tsx';
import { TextLink } from '../ui/links.tsx';
import { Loaded, Page } from '../ui/page.tsx';
import { StatusStamp } from '../ui/status-stamp.tsx';
import { countOf, JOB_TYPE_NAMES, showTime } from '../ui/wording.ts';
import { useStoredDrafts } from './stored-drafts.ts';

function Drafts({ drafts }: { drafts: FormDraft[] }) {
  const [last] = drafts;
  if (!last) return 'None';
  return (
    <Group gap={12}>
      <StatusStamp status="draft" label={countOf(drafts.length, 'draft')} /> {last.editorName},{' '}
      {showTime(last.updatedAt)}
    </Group>
  );
}

export function FormsPage() {
  const stored = useStoredDrafts();
  return (
    <Page title="Forms">
      <Loaded query={useTemplates()}>
        {(versions) => (
          <Loaded query={stored}>
            {(drafts) => (
              <ListTable
                rows={JOB_TYPES.map((id) => ({ id, latest: versions.find(({ jobType }) => jobType === id) }))}
                columns={[
                  {
                    title: 'Job type',
                    cell: ({ id }) => (
                      <TextLink strong to={`/forms/${id}`}>
                        {JOB_TYPE_NAMES[id]}
                      </TextLink>
                    ),
                  },
                  { title: 'Version', cell: ({ latest }) => latest?.version ?? 'None' },
                  { title: 'Published', cell: ({ latest }) => latest && showTime(latest.publishedAt) },
                  {
                    title: 'Unpublished',
                    cell: ({ id }) => <Drafts drafts={drafts.filter(({ jobType }) => jobType === id)} />,
                  },
                ]}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}
