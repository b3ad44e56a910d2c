import { supportTicketEndpoints, TICKET_STATUSES, type SupportTicket } from '@corporate-car/domain/supportTickets';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, choicesOf, Filters } from '../../components/Chips';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';

export function TicketsScreen(): ReactNode {
  const { user, when } = useAccount();
  const [status, setStatus] = useState<SupportTicket['status']>();
  const agent = user.role === 'support';
  return (
    <TableScreen
      title="Support"
      icon="help-buoy"
      gradient="sky"
      pages={usePages(supportTicketEndpoints.list, { status })}
      open={({ id }) => go('Ticket', { id })}
      filtered={status}
      actions={[agent && { label: 'Profile', icon: 'person-circle-outline', onPress: () => go('Profile') }]}
      add={!agent && { label: 'Ask support', onPress: () => go('NewTicket') }}
      header={<Filters choices={[ALL, ...choicesOf(TICKET_STATUSES)]} value={status} onChange={setStatus} />}
      empty={{
        icon: 'help-buoy-outline',
        title: 'No tickets',
        hint: agent
          ? 'Your company’s questions appear here.'
          : 'Ask support if you have a question or a problem with the app.',
      }}
      columns={[
        { label: 'Subject', text: ({ subject }) => subject, flex: 3 },
        { label: 'From', icon: 'person-outline', text: ({ userName }) => userName },
        { label: 'Updated', icon: 'time-outline', text: ({ updatedAt }) => when(updatedAt) },
        { label: 'Status', tag: (ticket) => <StatusTag status={ticket.status} /> },
      ]}
    />
  );
}
