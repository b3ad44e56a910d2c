import { formatDay } from '@corporate-car/domain/dates';
import type { RequestStatus, ServiceRequest } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { Column } from '../../components/Layout';
import type { ListProps } from '../../components/ListScreen';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { go } from '../../navigation/go';
import { VisitCard } from './VisitCard';
import { beginningOf, outlookOf, shownStatus, whoseVisit } from './words';

const STAGE_NAMES: Partial<Record<RequestStatus, string>> = {
  in_progress: 'In the workshop',
  scheduled: 'Booked',
  new: 'Waiting for a slot',
};

/** `byStage` is for the open requests, which come with the work under way first. */
export function RequestTable({ byStage, ...props }: ListProps<ServiceRequest> & { byStage?: boolean }): ReactNode {
  const [account, now] = [useAccount(), useNow()];
  const card = (request: ServiceRequest, index: number): ReactNode => (
    <Column gap={8}>
      {byStage && props.pages.data?.[index - 1]?.status !== request.status && (
        <Text type="overline" muted>
          {STAGE_NAMES[request.status]}
        </Text>
      )}
      <VisitCard request={request} />
    </Column>
  );
  return (
    <TableScreen
      {...props}
      icon="construct"
      open={({ id }) => go('Request', { id })}
      card={card}
      columns={[
        { label: 'Request', text: ({ number, description }) => `#${number} ${description}`, flex: 2.2, least: 130 },
        {
          label: 'Vehicle',
          text: (request) => `${request.plate}\n${whoseVisit(request)}`,
          flex: 1.3,
          under: 'Request',
        },
        {
          label: `Visit${account.zoneNote}`,
          text: (request) => {
            const beginsAt = beginningOf(request);
            return beginsAt
              ? `${account.when(beginsAt)}\n${request.workshop ?? ''}`
              : `Prefers ${formatDay(request.preferredDate)}`;
          },
          flex: 1.4,
          least: 150,
        },
        {
          label: 'Next',
          text: (request) =>
            request.costMinor === null
              ? outlookOf(request, account, now)[1]
              : `Cost ${account.money(request.costMinor)}`,
          flex: 1.4,
          least: 120,
        },
        { label: 'Status', tag: (request) => <StatusTag status={shownStatus(request, now)} /> },
      ]}
    />
  );
}
