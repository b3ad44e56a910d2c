import { weekFrom, type AgendaCell, type agendaEndpoint } from '@corporate-car/domain/agenda';
import type { ResultOf } from '@corporate-car/domain/endpoint';
import { counted, sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { toneOf } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { go } from '../../navigation/go';
import { RADIUS, useTheme } from '../../theme';
import { shownStatus } from '../requests/words';

const MOST_VISITS_DRAWN = 170;

function Visit({ visit, day }: { visit: AgendaCell['visits'][number]; day: string }): ReactNode {
  const [theme, { timeOf, dayOf }] = [useTheme(), useAccount()];
  const { slotAt, expectedReadyAt } = visit;
  const status = shownStatus(visit, useNow());
  // On the other days of a stay, the time of the slot would mislead.
  const arrival = dayOf(slotAt) === day ? `${timeOf(slotAt)} ` : '';
  const leaving = status === 'in_progress' && !arrival && expectedReadyAt && dayOf(expectedReadyAt) === day;
  return (
    <Touchable
      onPress={() => go('Request', { id: visit.id })}
      style={{ padding: 6, borderRadius: RADIUS.tag, backgroundColor: theme.tones[toneOf(status)].wash }}
    >
      <Text type="label">{visit.plate}</Text>
      <Text type="tag" tone={toneOf(status)}>
        {leaving ? `Ready by ${timeOf(expectedReadyAt)}` : arrival + sentenceCase(status)}
      </Text>
    </Touchable>
  );
}

interface Props {
  monday: string;
  agenda: ResultOf<typeof agendaEndpoint>;
  onMore: (day: string) => void;
}

export function WeekByWorkshop({ monday, agenda: { workshops, cells }, onMore }: Props): ReactNode {
  const theme = useTheme();
  // A very busy week shows counts, and the list below has each day's visits.
  const crowded = cells.flatMap((cell) => cell.visits).length > MOST_VISITS_DRAWN;
  const elsewhere = cells.some((cell) => !cell.workshopId) ? [{ id: null, name: 'Elsewhere' }] : [];
  return [...workshops, ...elsewhere].map((workshop) => (
    <Column key={workshop.id} gap={6} style={{ paddingTop: 10, borderTopWidth: 1, borderColor: theme.line }}>
      <Text type="label" style={{ paddingLeft: 8 }}>
        {workshop.name}
      </Text>
      <Row gap={0} top>
        {weekFrom(monday).map((day) => {
          const { visits: first = [], count = 0 } =
            cells.find((cell) => cell.day === day && cell.workshopId === workshop.id) ?? {};
          const visits = crowded ? [] : first;
          return (
            <Column key={day} gap={4} grow style={{ paddingHorizontal: 2 }}>
              {visits.map((visit) => (
                <Visit key={visit.id} visit={visit} day={day} />
              ))}
              {count > visits.length && (
                <Button
                  label={crowded ? counted(count, 'visit') : `${count - visits.length} more`}
                  look="plain"
                  small
                  onPress={() => onMore(day)}
                />
              )}
            </Column>
          );
        })}
      </Row>
    </Column>
  ));
}
