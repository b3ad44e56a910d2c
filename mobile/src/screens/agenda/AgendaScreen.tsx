import { agendaEndpoint, mondayOf } from '@corporate-car/domain/agenda';
import { addDays, formatDay } from '@corporate-car/domain/dates';
import * as field from '@corporate-car/domain/fields';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { usePages, useRead } from '../../api/reading';
import { IconButton } from '../../components/Button';
import { Card, Heading } from '../../components/Card';
import { Row } from '../../components/Layout';
import { PendingPart } from '../../components/States';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { useWide } from '../../theme';
import { RequestTable } from '../requests/RequestTable';
import { WeekByWorkshop } from './WeekByWorkshop';
import { WeekStrip } from './WeekStrip';

export function AgendaScreen(): ReactNode {
  const [{ today, zoneNote }, wide] = [useAccount(), useWide()];
  const [params, setParams] = useParams('Agenda');
  const day = field.date.safeParse(params.day).data ?? today;
  const monday = mondayOf(day);
  const agenda = useRead(agendaEndpoint, { from: monday });
  const visits = usePages(serviceRequestEndpoints.list, { on: day });
  const show = (chosen: string): void => setParams({ day: chosen });

  return (
    <RequestTable
      title="Agenda"
      pages={visits}
      actions={[
        { label: 'Today', icon: 'today-outline', onPress: () => show(today) },
        { label: 'List', icon: 'list-outline', onPress: () => go('Requests') },
      ]}
      empty={{
        icon: 'calendar-outline',
        title: 'No visits on this day',
        hint: 'Book one from a request that needs a slot.',
      }}
      header={
        <>
          <Card style={{ paddingHorizontal: 8, paddingTop: 4 }}>
            <Row spread>
              <IconButton label="Previous week" icon="chevron-back" onPress={() => show(addDays(day, -7))} repeatable />
              <Text
                type="name"
                center
              >{`${formatDay(monday, 'd MMM')} – ${formatDay(addDays(monday, 6))}${zoneNote}`}</Text>
              <IconButton label="Next week" icon="chevron-forward" onPress={() => show(addDays(day, 7))} repeatable />
            </Row>
            <WeekStrip day={day} cells={agenda.data?.cells} onChoose={show} />
            {wide && agenda.data && <WeekByWorkshop monday={monday} agenda={agenda.data} onMore={show} />}
            {visits.data && <PendingPart reading={agenda} name="The rest of the week" quiet={!wide} />}
          </Card>
          <Heading icon="today" title={formatDay(day, 'EEEE d MMMM')} />
        </>
      }
    />
  );
}
