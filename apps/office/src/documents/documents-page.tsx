import { ListedDocument } from '@field-service/domain';
import { useState } from 'react';
import { JOB_TYPE_FILTER } from '../lists/list-filters.tsx';
import { ListPage } from '../lists/list-page.tsx';
import { OpenRow } from '../lists/list-table.tsx';
import { NewTabLink } from '../ui/links.tsx';
import { PageAction } from '../ui/page.tsx';
import { JOB_TYPE_NAMES, showSize } from '../ui/wording.ts';
import { DocumentDialog } from './document-dialog.tsx';

export function DocumentsPage() {
  const [edited, setEdited] = useState<Partial<ListedDocument> | null>(null);
  return (
    <>
      <ListPage
        title="Documents"
        noun="document"
        list="documents"
        row={ListedDocument}
        searchHint="Title"
        empty="No documents yet. Add the manuals and drawings that technicians need on site."
        actions={<PageAction onClick={() => setEdited({})}>Add document</PageAction>}
        filters={[JOB_TYPE_FILTER]}
        columns={[
          {
            title: 'Title',
            sort: 'title',
            cell: (row) => <OpenRow onClick={() => setEdited(row)}>{row.title}</OpenRow>,
          },
          {
            title: 'Shown with',
            cell: ({ jobTypes }) => jobTypes.map((type) => JOB_TYPE_NAMES[type]).join(', ') || 'No job type',
          },
          { title: 'Size', cell: (row) => showSize(row.sizeBytes) },
          {
            title: 'File',
            cell: ({ url, mime }) => (
              <NewTabLink href={url}>Open {mime === 'application/pdf' ? 'PDF' : 'picture'}</NewTabLink>
            ),
          },
        ]}
      />
      {edited && <DocumentDialog stored={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
