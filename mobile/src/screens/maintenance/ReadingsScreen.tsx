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
import { useAccount } from '../../hooks/useAccount';
import { useTitleFor } from '../../hooks/useVehicle';
import { go, useParams } from '../../navigation/go';

function ReadingCard({ reading }: { reading: OdometerReading }): ReactNode {
  const { manager, when } = useAccount();
  const { id, km, status } = reading;
  return (
    <RecordCard
      icon="speedometer"
      gradient="sky"
      title={kilometres(km)}
      tag={<StatusTag status={status} />}
      lines={[
        ['car-outline', status === 'held' && `${reading.plate} stands at ${kilometres(reading.vehicleKm)}`],
        ['person-outline', `${reading.takenBy} · ${when(reading.takenAt)}`],
      ]}
    >
      {manager && (
        <Row wrap>
          {status !== 'accepted' && (
            <SmallButton
              label="Accept"
              about={kilometres(km)}
              onPress={() => write(odometerEndpoints.accept, { id })}
            />
          )}
          {status !== 'void' && (
            <SmallButton
              label="Void"
              about={kilometres(km)}
              danger
              onPress={() => write(odometerEndpoints.void, { id })}
            />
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
