import {
  REQUEST_STATUSES,
  serviceRequestEndpoints,
  WORK_QUEUES,
  type WorkQueue,
} from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { choicesOf, Filters, withCount, type Choice } from '../../components/Chips';
import { Queued } from '../../components/Queued';
import { SearchField } from '../../components/SearchField';
import { useAccount } from '../../hooks/useAccount';
import { useHome } from '../../hooks/useHome';
import { useQueued } from '../../hooks/useQueued';
import { go, useParams } from '../../navigation/go';
import { RequestTable } from './RequestTable';
import { QUEUE_NAMES } from './words';

/** Offered only while they have something in them. */
const TROUBLES: WorkQueue[] = ['asked_to_move', 'slot_passed', 'late', 'misfit'];

export function RequestsScreen(): ReactNode {
  const [{ q, ...params }, setParams] = useParams('Requests');
  const { manager } = useAccount();
  const counts = useHome().data?.serviceRequests.counts;
  // Until a filter is chosen, a search looks through finished requests too.
  const show = params.show ?? (q ? 'all' : 'open');
  const pages = usePages(serviceRequestEndpoints.list, {
    queue: WORK_QUEUES.find((each) => each === show),
    status: REQUEST_STATUSES.find((each) => each === show),
    open: show === 'open' || undefined,
    q,
  });
  const queues = WORK_QUEUES.filter((queue) => !TROUBLES.includes(queue) || counts?.[queue] || queue === show);
  const choices: Choice<typeof show>[] = [
    { value: 'open', label: 'Open' },
    ...(manager ? queues.map((value) => ({ value, label: withCount(QUEUE_NAMES[value], counts?.[value]) })) : []),
    ...choicesOf(manager ? (['scheduled', 'done', 'cancelled'] as const) : REQUEST_STATUSES),
    { value: 'all', label: 'All' },
  ];
  return (
    <RequestTable
      title="Service"
      pages={pages}
      filtered={q || show !== 'open'}
      byStage={!q && show === 'open'}
      add={{ label: 'Request service', onPress: () => go('NewRequest') }}
      actions={[manager && { label: 'Agenda', icon: 'calendar-outline', onPress: () => go('Agenda') }]}
      empty={{
        icon: 'construct-outline',
        title: 'No open requests',
        hint: 'Request service when a car needs maintenance or repair.',
      }}
      header={
        <>
          {manager && (
            <SearchField
              label="Search by number, plate or driver"
              value={q}
              onSearch={(text) => setParams({ q: text })}
            />
          )}
          <Filters choices={choices} value={show} onChange={(chosen) => setParams({ show: chosen })} />
          {useQueued('request').map((item) => (
            <Queued key={item.clientId} item={item} />
          ))}
        </>
      }
    />
  );
}
