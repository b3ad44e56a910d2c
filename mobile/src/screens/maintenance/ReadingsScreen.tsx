import { formatDay } from '@corporate-car/domain/dates';
import { odometerEndpoints, type OdometerReading } from '@corporate-car/domain/odometer';
import { kilometres } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { usePages } from '../../api/reading';
import { SmallButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { StatusTag } from '../../components/Tag';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useTitleFor } from '../../hooks/useVehicle';
import { go, useParams } from '../../navigation/go';

const SOURCES: Record<OdometerReading['source'], string | undefined> = {
  vehicle: 'From the vehicle’s form',
  manual: undefined,
  request: 'From a service request',
  service: 'From a service',
};

async function decide(how: 'accept' | 'void', id: string): Promise<void> {
  const { km, status, plate, vehicleKm } = await write(odometerEndpoints[how], { id });
  showDone(
    `${kilometres(km)} ${status === 'accepted' ? 'counts' : `is ${status}`}. ${plate} stands at ${kilometres(vehicleKm)}`,
  );
}

function ReadingCard({ reading }: { reading: OdometerReading }): ReactNode {
  const { manager, when } = useAccount();
  const { id, km, status, takenOn } = reading;
  return (
    <RecordCard
      icon="speedometer"
      gradient="sky"
      title={kilometres(km)}
      tag={<StatusTag status={status} />}
      lines={[
        ['car-outline', status === 'held' && `${reading.plate} stands at ${kilometres(reading.vehicleKm)}`],
        ['person-outline', `${reading.takenBy} · ${takenOn ? formatDay(takenOn) : when(reading.takenAt)}`],
        ['document-text-outline', SOURCES[reading.source]],
      ]}
    >
      {manager && (
        <Row wrap>
          {status !== 'accepted' && (
            <SmallButton label="Accept" about={kilometres(km)} onPress={() => decide('accept', id)} />
          )}
          {status !== 'void' && (
            <SmallButton label="Void" about={kilometres(km)} danger onPress={() => decide('void', id)} />
          )}
        </Row>
      )}
    </RecordCard>
  );
}

/** One vehicle's log or, without a vehicle, the fleet's held readings. */
export function ReadingsScreen(): ReactNode {
  const [{ vehicleId }] = useParams('Readings');
  const log = usePages(odometerEndpoints.list, vehicleId ? { id: vehicleId } : null);
  const held = usePages(odometerEndpoints.listHeld, vehicleId ? null : {});
  return (
    <ListScreen
      title={useTitleFor(vehicleId ? 'Odometer' : 'Held readings', vehicleId)}
      width="form"
      pages={vehicleId ? log : held}
      render={(reading) => <ReadingCard reading={reading} />}
      add={vehicleId ? { label: 'Log odometer', onPress: () => go('NewReading', { vehicleId }) } : undefined}
      empty={{
        icon: 'speedometer-outline',
        title: 'Nothing held',
        hint: 'A reading that is out of sequence, or too great a jump, waits here for you.',
      }}
    />
  );
}
