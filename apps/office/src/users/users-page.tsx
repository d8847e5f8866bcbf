import { generalConversationId, ListedUser } from '@field-service/domain';
import { useState } from 'react';
import { useRegions } from '../api/queries.ts';
import { useRegionFilter } from '../lists/list-filters.tsx';
import { ListPage } from '../lists/list-page.tsx';
import { OpenRow } from '../lists/list-table.tsx';
import { ConversationLink, TextLink } from '../ui/links.tsx';
import { PageAction } from '../ui/page.tsx';
import { optionsOf, ROLE_NAMES, showRegions, showTime } from '../ui/wording.ts';
import { showUnsent, UnsentWork, useUnsentWork } from './unsent-work.tsx';
import { UserDialog } from './user-dialog.tsx';

function showPresence({ active, lastSeenAt }: ListedUser): string {
  if (!active) return 'Deactivated';
  return lastSeenAt ? showTime(lastSeenAt) : 'Not signed in';
}

export function UsersPage() {
  const [edited, setEdited] = useState<Partial<ListedUser> | null>(null);
  const regions = useRegions().data;
  const holders = useUnsentWork().data;
  return (
    <>
      <ListPage
        title="Users"
        noun="user"
        list="users"
        row={ListedUser}
        searchHint="Name or e-mail"
        empty="No users yet."
        actions={
          <>
            <UnsentWork />
            <PageAction onClick={() => setEdited({})}>Add user</PageAction>
          </>
        }
        filters={[
          useRegionFilter(),
          { name: 'role', label: 'Role', options: optionsOf(ROLE_NAMES) },
          { name: 'active', label: 'Account', options: optionsOf({ yes: 'Active', no: 'Deactivated' }) },
        ]}
        columns={[
          {
            title: 'Name',
            sort: 'name',
            cell: (user) => <OpenRow onClick={() => setEdited(user)}>{user.name}</OpenRow>,
          },
          { title: 'E-mail', sort: 'email', cell: (user) => user.email },
          { title: 'Role', sort: 'role', cell: (user) => ROLE_NAMES[user.role] },
          { title: 'Regions', cell: (user) => showRegions(user.regionIds, regions) },
          { title: 'Last seen', brief: true, cell: showPresence },
          { title: 'Unsent', brief: true, cell: ({ id }) => showUnsent(holders, id) },
          {
            title: 'Jobs',
            brief: true,
            cell: ({ id, role }) =>
              role === 'technician' && <TextLink to={`/jobs?assigneeId=${id}`}>See jobs</TextLink>,
          },
          {
            title: 'Messages',
            cell: ({ id, role, name }) =>
              role !== 'ops' && (
                <ConversationLink id={generalConversationId(id)} title={name}>
                  Message
                </ConversationLink>
              ),
          },
        ]}
      />
      {edited && <UserDialog user={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
