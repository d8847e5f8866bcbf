import { JOB_TYPES } from '@field-service/domain';
import { useTemplates } from '../api/queries.ts';
import { ListTable } from '../lists/list-table.tsx';
import { TextLink } from '../ui/links.tsx';
import { Loaded, Page } from '../ui/page.tsx';
import { StatusStamp } from '../ui/status-stamp.tsx';
import { JOB_TYPE_NAMES, showTime } from '../ui/wording.ts';
import { readDraft } from './use-draft.ts';

export function FormsPage() {
  return (
    <Page title="Forms">
      <Loaded query={useTemplates()}>
        {(versions) => (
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
                title: 'Your changes',
                cell: ({ id }) => (readDraft(id) ? <StatusStamp status="draft" label="Unpublished draft" /> : 'None'),
              },
            ]}
          />
        )}
      </Loaded>
    </Page>
  );
}
