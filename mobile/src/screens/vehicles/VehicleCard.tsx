import type { Vehicle } from '@corporate-car/domain/vehicles';
import { kilometres } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { RecordCard } from '../../components/RecordCard';
import { StatusTag } from '../../components/Tag';

export const driverNames = ({ drivers }: Vehicle): string =>
  drivers.map((driver) => driver.displayName).join(', ') || 'No driver';

export function VehicleCard({
  vehicle,
  ...card
}: {
  vehicle: Vehicle;
  onPress?: () => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <RecordCard
      {...card}
      icon="car-sport"
      title={vehicle.plate}
      tag={vehicle.archived && <StatusTag status="archived" />}
      lines={[
        ['car-outline', `${vehicle.make} ${vehicle.model}, ${vehicle.year}`],
        ['speedometer-outline', kilometres(vehicle.odometerKm)],
        ['person-outline', driverNames(vehicle)],
      ]}
    />
  );
}
