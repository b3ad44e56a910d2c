import { memberEndpoints, type Member } from '@corporate-car/domain/members';
import { sentenceCase } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, choicesOf, Filters } from '../../components/Chips';
import { SearchField } from '../../components/SearchField';
import { NO_MATCHES } from '../../components/States';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';

export function MembersScreen(): ReactNode {
  const [{ q }, setParams] = useParams('Members');
  const [status, setStatus] = useState<Member['status']>();
  return (
    <TableScreen
      title="Members"
      icon="person"
      pages={usePages(memberEndpoints.list, { status, q })}
      open={({ userId }) => go('Member', { id: userId })}
      empty={NO_MATCHES}
      add={{ label: 'Invite', onPress: () => go('Invite') }}
      actions={[
        useAccount().user.role === 'admin' && {
          label: 'Deletion requests',
          icon: 'trash-bin-outline',
          onPress: () => go('DeletionRequests'),
        },
      ]}
      header={
        <>
          <SearchField label="Search by name or e-mail" value={q} onSearch={(text) => setParams({ q: text })} />
          <Filters
            choices={[ALL, ...choicesOf(['active', 'pending', 'removed'])]}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      columns={[
        { label: 'Name', text: ({ displayName }) => displayName, flex: 2 },
        { label: 'Role', icon: 'ribbon-outline', text: ({ role }) => sentenceCase(role) },
        { label: 'E-mail', icon: 'mail-outline', text: ({ email }) => email, flex: 2 },
        { label: 'Status', tag: (member) => <StatusTag status={member.status} /> },
      ]}
    />
  );
}
