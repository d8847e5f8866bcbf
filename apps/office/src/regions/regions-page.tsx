import { type ListedRegion, RegionInput } from '@field-service/domain';
import { TextInput } from '@mantine/core';
import { useState } from 'react';
import { useRegions } from '../api/queries.ts';
import { ExportMenu } from '../lists/export-menu.tsx';
import { type Column, ListTable, OpenRow } from '../lists/list-table.tsx';
import { FormDialog, useSaveRecord } from '../ui/form-dialog.tsx';
import { TextLink } from '../ui/links.tsx';
import { EmptyState, Loaded, Page, PageAction } from '../ui/page.tsx';
import { useSchemaForm } from '../ui/schema-form.ts';
import { countOf } from '../ui/wording.ts';

function RegionDialog({ region, onClose }: { region: Partial<ListedRegion>; onClose(): void }) {
  const save = useSaveRecord('/api/regions', region.id, onClose);
  const { form, submit } = useSchemaForm(RegionInput, { name: region.name ?? '' });
  return (
    <FormDialog
      title={region.name ?? 'New region'}
      dirty={form.isDirty()}
      state={save}
      onSubmit={submit(save.mutate)}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
    </FormDialog>
  );
}

export function RegionsPage() {
  const [edited, setEdited] = useState<Partial<ListedRegion> | null>(null);
  const columns: Column<ListedRegion>[] = [
    { title: 'Name', cell: (region) => <OpenRow onClick={() => setEdited(region)}>{region.name}</OpenRow> },
    {
      title: 'Outlets',
      cell: ({ id, outlets }) => <TextLink to={`/outlets?regionId=${id}`}>{countOf(outlets, 'outlet')}</TextLink>,
    },
    {
      title: 'Staff',
      cell: ({ id }) => <TextLink to={`/users?regionId=${id}`}>See staff</TextLink>,
    },
  ];
  return (
    <Page
      title="Regions"
      actions={
        <>
          <ExportMenu list="regions" />
          <PageAction onClick={() => setEdited({})}>Add region</PageAction>
        </>
      }
    >
      <Loaded query={useRegions()}>
        {(regions) =>
          regions.length > 0 ? (
            <ListTable rows={regions} columns={columns} />
          ) : (
            <EmptyState>No regions yet. Add one for each territory that has its own staff.</EmptyState>
          )
        }
      </Loaded>
      {edited && <RegionDialog region={edited} onClose={() => setEdited(null)} />}
    </Page>
  );
}
