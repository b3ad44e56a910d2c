import { formatDay } from '@corporate-car/domain/dates';
import type { ServiceRequest } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import type { ListProps } from '../../components/ListScreen';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { VisitCard } from './VisitCard';
import { outlookOf, shownStatus } from './words';

export function RequestTable(props: ListProps<ServiceRequest>): ReactNode {
  const account = useAccount();
  return (
    <TableScreen
      {...props}
      icon="construct"
      open={({ id }) => go('Request', { id })}
      card={(request) => <VisitCard request={request} />}
      columns={[
        { label: 'Request', text: ({ number, description }) => `#${number} ${description}`, flex: 2.2 },
        { label: 'Vehicle', text: ({ plate, driverName }) => `${plate}\n${driverName}`, flex: 1.3 },
        {
          label: 'Visit',
          text: ({ slotAt, workshop, preferredDate }) =>
            slotAt ? `${account.when(slotAt)}\n${workshop ?? ''}` : `Prefers ${formatDay(preferredDate)}`,
          flex: 1.4,
        },
        {
          label: 'Next',
          text: (request) =>
            request.costMinor === null ? outlookOf(request, account)[1] : `Cost ${account.money(request.costMinor)}`,
          flex: 1.4,
        },
        { label: 'Status', tag: (request) => <StatusTag status={shownStatus(request)} /> },
      ]}
    />
  );
}
