import { memberEndpoints } from '@corporate-car/domain/members';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, choicesOf, Filters } from '../../components/Chips';
import { SearchField } from '../../components/SearchField';
import { NO_MATCHES } from '../../components/States';
import { TableScreen } from '../../components/TableScreen';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { MemberTag } from './MemberTag';

export function MembersScreen(): ReactNode {
  const [{ q, status }, setParams] = useParams('Members');
  return (
    <TableScreen
      title="Members"
      icon="person"
      pages={usePages(memberEndpoints.list, { status, q, erased: false })}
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
            onChange={(chosen) => setParams({ status: chosen })}
          />
        </>
      }
      columns={[
        { label: 'Name', text: ({ displayName }) => displayName, flex: 2 },
        { label: 'Role', icon: 'ribbon-outline', text: ({ role }) => sentenceCase(role) },
        { label: 'E-mail', icon: 'mail-outline', text: ({ email }) => email, flex: 2 },
        { label: 'Status', tag: (member) => <MemberTag member={member} /> },
      ]}
    />
  );
}
