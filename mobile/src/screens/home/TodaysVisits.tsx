import { formatDay } from '@corporate-car/domain/dates';
import type { Home } from '@corporate-car/domain/home';
import type { ServiceRequest } from '@corporate-car/domain/serviceRequests';
import { counted } from '@corporate-car/domain/words';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { SmallButton } from '../../components/Button';
import { Heading } from '../../components/Card';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { VisitCard } from '../requests/VisitCard';
import { openCounter } from './counters';

export function TodaysVisits({ home }: { home: Home }): ReactNode {
  const { today, dayOf } = useAccount();
  const { visits, counts, upcoming } = home.serviceRequests;
  const current = home.today >= today;
  const isToday = ({ slotAt }: ServiceRequest): boolean => slotAt !== null && dayOf(slotAt) === today;
  // Without a signal the answer may be of an earlier day, when today's visits were still to come.
  const shown = current ? visits : uniqBy([...visits, ...upcoming], ({ id }) => id).filter(isToday);
  const tally = counts.today > 0 ? counted(counts.today, 'visit') : 'None booked';
  return (
    <>
      <Heading
        icon="today"
        title="Today’s visits"
        subtitle={current ? tally : `As known on ${formatDay(home.today, 'EEE d MMM')}. There may be more.`}
        action={{ label: 'Open agenda', onPress: () => go('Agenda') }}
      />
      {shown.map((visit) => (
        <VisitCard key={visit.id} request={visit} />
      ))}
      {current && counts.today > shown.length && (
        <SmallButton label={`Show all ${counts.today.toLocaleString()}`} onPress={() => openCounter('visitsToday')} />
      )}
    </>
  );
}
