import { formatDay } from '@corporate-car/domain/dates';
import { deletionRequestEndpoints, type DeletionRequest } from '@corporate-car/domain/deletionRequests';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, Filters } from '../../components/Chips';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';

export const WHAT_IS_ERASED =
  'Name, contact details, licence, own chat and tickets, comments and receipts go for good. Incidents, expenses, requests, fines and answers to others stay, under “Deleted user”.';

export function DeletionCard({
  request,
  title,
  onPress,
}: {
  request: DeletionRequest;
  title: string;
  onPress?: () => void;
}): ReactNode {
  const { dayOf } = useAccount();
  return (
    <RecordCard
      icon="trash-bin"
      gradient="red"
      title={title}
      tag={
        request.needsReview ? <StatusTag status="waiting" label="To review" /> : <StatusTag status={request.status} />
      }
      onPress={onPress}
      lines={[
        ['calendar-outline', `Asked on ${formatDay(dayOf(request.requestedAt))}`],
        ['flag-outline', request.status === 'received' && `To be done by ${formatDay(dayOf(request.dueAt))}`],
        ['search-outline', request.needsReview && 'Some texts may still name this member.', 'caution'],
        [
          'alert-circle-outline',
          request.needsSuccessor && 'This is the only admin. Make someone else an admin first.',
          'caution',
        ],
      ]}
    />
  );
}

export function DeletionRequestsScreen(): ReactNode {
  const [{ show }, setParams] = useParams('DeletionRequests');
  return (
    <ListScreen
      title="Deletion requests"
      width="form"
      pages={usePages(deletionRequestEndpoints.list, { review: show && true })}
      filtered={show}
      header={
        <Filters
          choices={[ALL, { label: 'To review', value: 'review' as const }]}
          value={show}
          onChange={(chosen) => setParams({ show: chosen })}
        />
      }
      empty={{
        icon: 'trash-bin-outline',
        title: 'No deletion requests',
        hint: 'One that you do not complete is carried out by itself within 30 days.',
      }}
      render={(request) => (
        <DeletionCard request={request} title={request.userName} onPress={() => go('Erasure', { id: request.id })} />
      )}
    />
  );
}
