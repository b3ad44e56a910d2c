import { formatDay, wallTime } from '@corporate-car/domain/dates';
import type { ArgsOf } from '@corporate-car/domain/endpoint';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../../api/reading';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chips';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { PendingPart } from '../../../components/States';
import { Hint } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';

const SHOWN_AT_FIRST = 6;

interface Props {
  query: ArgsOf<typeof serviceRequestEndpoints.freeSlots>;
  chosen: string | null;
  onChoose: (wall: string) => void;
}

export function FreeSlots({ query, chosen, onChoose }: Props): ReactNode {
  const { timeZone } = useAccount().company;
  const reading = useRead(serviceRequestEndpoints.freeSlots, query);
  const [opened, setOpened] = useState<string>();
  if (!reading.data) return <PendingPart reading={reading} name="The free slots" />;
  if (reading.data.days.length === 0)
    return <Hint>No free slot fits this visit inside the opening hours. Enter a time below.</Hint>;
  return reading.data.days.map(({ day, slots }) => (
    <Field key={day} label={formatDay(day, 'EEEE d MMMM')}>
      <Row wrap style={{ rowGap: 0 }}>
        {slots
          .slice(0, day === opened ? undefined : SHOWN_AT_FIRST)
          .map((slot) => wallTime(slot, timeZone))
          .map((wall, index) => (
            <Chip key={index} label={wall.slice(11)} on={wall === chosen} onPress={() => onChoose(wall)} />
          ))}
        {day !== opened && slots.length > SHOWN_AT_FIRST && (
          <Button label="Later" about={formatDay(day)} look="plain" small onPress={() => setOpened(day)} />
        )}
      </Row>
    </Field>
  ));
}
