import { policyEndpoints } from '@corporate-car/domain/policies';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { Filters } from '../../components/Chips';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';

export function PolicyAcksScreen(): ReactNode {
  const [{ id }] = useParams('PolicyAcks');
  const { when } = useAccount();
  const [acknowledged, setAcknowledged] = useState(true);
  return (
    <TableScreen
      title="Who has read it"
      icon="person"
      pages={usePages(policyEndpoints.acks, { id, acknowledged })}
      open={({ userId }) => go('Member', { id: userId })}
      header={
        <Filters
          choices={[
            { value: true, label: 'Have read it' },
            { value: false, label: 'Have not' },
          ]}
          value={acknowledged}
          onChange={setAcknowledged}
        />
      }
      empty={{
        icon: 'people-outline',
        title: 'Nobody',
        hint: acknowledged ? 'No one has acknowledged this text yet.' : 'Every driver has acknowledged it.',
      }}
      columns={[
        { label: 'Name', text: ({ displayName }) => displayName, flex: 2 },
        { label: 'When', icon: 'time-outline', text: ({ ackedAt }) => ackedAt && when(ackedAt) },
        { label: 'Status', tag: ({ ackedAt }) => <StatusTag status={ackedAt ? 'acknowledged' : 'waiting'} /> },
      ]}
    />
  );
}
