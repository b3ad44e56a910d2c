import { formatDay } from '@corporate-car/domain/dates';
import { deletionRequestEndpoints, type DeletionRequest } from '@corporate-car/domain/deletionRequests';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { usePages } from '../../api/reading';
import { SmallButton } from '../../components/Button';
import { confirmed } from '../../components/Dialog';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';

export const WHAT_IS_ERASED =
  'Name, contact details, licence, messages, tickets and receipts go for good. Incidents, expenses, requests and fines stay, without the name.';

export function DeletionCard({
  request,
  title,
  children,
}: {
  request: DeletionRequest;
  title: string;
  children?: ReactNode;
}): ReactNode {
  const { dayOf } = useAccount();
  return (
    <RecordCard
      icon="trash-bin"
      gradient="red"
      title={title}
      tag={<StatusTag status={request.status} />}
      lines={[
        ['calendar-outline', `Asked on ${formatDay(dayOf(request.requestedAt))}`],
        ['flag-outline', request.status === 'received' && `To be done by ${formatDay(dayOf(request.dueAt))}`],
        [
          'alert-circle-outline',
          request.needsSuccessor && 'This is the only admin. Make someone else an admin first.',
          'caution',
        ],
      ]}
    >
      {children}
    </RecordCard>
  );
}

async function erase({ id, userName }: DeletionRequest): Promise<void> {
  if (await confirmed({ title: `Erase ${userName}’s data?`, text: WHAT_IS_ERASED, yes: 'Erase for good' }))
    await write(deletionRequestEndpoints.complete, { id });
}

export function DeletionRequestsScreen(): ReactNode {
  const admin = useAccount().user.role === 'admin';
  return (
    <ListScreen
      title="Deletion requests"
      width="form"
      pages={usePages(deletionRequestEndpoints.list, {})}
      empty={{
        icon: 'trash-bin-outline',
        title: 'No deletion requests',
        hint: 'One that you do not complete is carried out by itself within 30 days.',
      }}
      render={(request) => (
        <DeletionCard request={request} title={request.userName}>
          {admin && request.status === 'received' && !request.needsSuccessor && (
            <SmallButton label="Erase now" about={request.userName} danger onPress={() => erase(request)} />
          )}
        </DeletionCard>
      )}
    />
  );
}
