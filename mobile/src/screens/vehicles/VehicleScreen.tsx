import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { overviewEndpoint } from '@corporate-car/domain/standings';
import { vehicleEndpoints } from '@corporate-car/domain/vehicles';
import type { ReactNode } from 'react';
import { readNow, write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Button, SmallButton } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { editAction } from '../../components/form/AddOrEdit';
import { Split } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { RemoveButton } from '../../components/RemoveButton';
import { PendingScreen, Screen } from '../../components/Screen';
import { PendingPart } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useVehicle } from '../../hooks/useVehicle';
import { go, useParams } from '../../navigation/go';
import { CoverTag } from '../documents/OwnerGroup';
import { VisitCard } from '../requests/VisitCard';
import { VehicleCard } from './VehicleCard';
import { describeRemoval } from './warnings';

export function VehicleScreen(): ReactNode {
  const [{ id }] = useParams('Vehicle');
  const { manager } = useAccount();
  const reading = useVehicle(id);
  const requests = useRead(serviceRequestEndpoints.list, { vehicleId: id, open: true });
  const overview = useRead(overviewEndpoint, { ownerId: id });
  const standing = overview.data?.items[0];
  const vehicle = reading.data;
  if (!vehicle) return <PendingScreen title="Vehicle" reading={reading} />;

  const links = (
    <>
      <RecordCard
        icon="document-text"
        gradient="teal"
        title="Documents"
        tag={standing && <CoverTag standing={standing} />}
        onPress={() => go('OwnerDocuments', { ownerType: 'vehicle', ownerId: id })}
      />
      <PendingPart reading={overview} name="The state of its documents" quiet />
      <RecordCard icon="build" title="Maintenance plans" onPress={() => go('Plans', { vehicleId: id })} />
      <RecordCard
        icon="speedometer"
        gradient="sky"
        title="Odometer readings"
        onPress={() => go('Readings', { vehicleId: id })}
      />
      <RecordCard icon="bar-chart" title="History and expenses" onPress={() => go('History', { vehicleId: id })} />
      {manager &&
        (vehicle.archived ? (
          <SmallButton
            label="Restore vehicle"
            onPress={() => write(vehicleEndpoints.update, { id, archived: false })}
          />
        ) : (
          <RemoveButton
            label="Delete vehicle"
            warning={async () => describeRemoval(vehicle, await readNow(vehicleEndpoints.use, { id }))}
            remove={() => write(vehicleEndpoints.remove, { id })}
          />
        ))}
    </>
  );
  return (
    <Screen
      title={vehicle.plate}
      width="page"
      reload={reading.reload}
      actions={[manager && editAction(() => go('VehicleForm', { id }))]}
    >
      <Split side={links}>
        <VehicleCard vehicle={vehicle}>{vehicle.vin && <Facts facts={{ VIN: vehicle.vin }} />}</VehicleCard>
        <PendingPart reading={requests} name="Its open requests" />
        {requests.data?.items.map((request) => (
          <VisitCard key={request.id} request={request} />
        ))}
        {!vehicle.archived && (
          <Button
            label="Request service"
            icon="construct-outline"
            onPress={() => go('NewRequest', { vehicleId: id })}
          />
        )}
        {manager && (
          <SmallButton
            label="Log a past service"
            onPress={() => go('ExpenseForm', { vehicleId: id, category: 'service' })}
          />
        )}
      </Split>
    </Screen>
  );
}
