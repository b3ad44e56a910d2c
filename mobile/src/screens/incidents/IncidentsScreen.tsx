import { COUNTERS } from '@corporate-car/domain/counters';
import { incidentEndpoints, incidentName } from '@corporate-car/domain/incidents';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, choicesOf, Filters } from '../../components/Chips';
import { Queued } from '../../components/Queued';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { useQueued } from '../../hooks/useQueued';
import { go, useParams } from '../../navigation/go';

const NAMES = { open: 'Open', accidents: 'Accidents to acknowledge', resolved: 'Resolved' };
const QUERIES = {
  open: COUNTERS.openIncidents.filter,
  accidents: COUNTERS.unacknowledgedAccidents.filter,
  resolved: { open: false },
};

export function IncidentsScreen(): ReactNode {
  const [{ show }, setParams] = useParams('Incidents');
  const { when } = useAccount();
  return (
    <TableScreen
      title="Incidents"
      icon="warning"
      gradient="red"
      pages={usePages(incidentEndpoints.list, show ? QUERIES[show] : {})}
      open={({ id }) => go('Incident', { id })}
      filtered={show}
      add={{ label: 'Report a problem', onPress: () => go('Report') }}
      header={
        <>
          <Filters
            choices={[ALL, ...choicesOf(['open', 'accidents', 'resolved'], NAMES)]}
            value={show}
            onChange={(chosen) => setParams({ show: chosen })}
          />
          {useQueued('incident').map((item) => (
            <Queued key={item.clientId} item={item} />
          ))}
        </>
      }
      empty={{
        icon: 'shield-checkmark-outline',
        title: 'Nothing reported',
        hint: 'Technical problems and accidents are logged here.',
      }}
      columns={[
        { label: 'Type', text: incidentName },
        { label: 'Description', icon: 'chatbox-outline', text: ({ description }) => description, flex: 2 },
        {
          label: 'Vehicle',
          icon: 'car-outline',
          text: ({ plate, driverName }) => `${plate} · ${driverName}`,
          flex: 1.3,
        },
        { label: 'When', icon: 'time-outline', text: ({ occurredAt }) => when(occurredAt) },
        { label: 'Status', tag: ({ status }) => <StatusTag status={status} /> },
      ]}
    />
  );
}
