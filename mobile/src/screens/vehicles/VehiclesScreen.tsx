import { vehicleEndpoints, type Vehicle } from '@corporate-car/domain/vehicles';
import { kilometres } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { Filters } from '../../components/Chips';
import { SearchField } from '../../components/SearchField';
import { TableScreen } from '../../components/TableScreen';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { exportAction, importAction } from '../imports/actions';
import { driverNames, VehicleCard } from './VehicleCard';

const open = ({ id }: Vehicle): void => go('Vehicle', { id });

export function VehiclesScreen(): ReactNode {
  const { manager } = useAccount();
  const [{ q }, setParams] = useParams('Vehicles');
  const [archived, setArchived] = useState<true>();
  const add = manager && { label: 'Add vehicle', onPress: () => go('VehicleForm') };
  return (
    <TableScreen
      title="Vehicles"
      icon="car-sport"
      add={add}
      pages={usePages(vehicleEndpoints.list, { archived, q })}
      open={open}
      filtered={q || archived}
      actions={[
        manager && importAction('vehicles'),
        manager && exportAction('vehicles', vehicleEndpoints.export, undefined),
      ]}
      header={
        <>
          <SearchField label="Search by plate, make or model" value={q} onSearch={(text) => setParams({ q: text })} />
          <Filters
            choices={[
              { value: undefined, label: 'Active' },
              { value: true, label: 'Archived' },
            ]}
            value={archived}
            onChange={setArchived}
          />
        </>
      }
      empty={{
        icon: 'car-outline',
        title: 'No vehicles yet',
        hint: 'Add one by hand, or import them from a spreadsheet.',
      }}
      card={(vehicle) => <VehicleCard vehicle={vehicle} onPress={() => open(vehicle)} />}
      columns={[
        { label: 'Plate', text: ({ plate }) => plate },
        { label: 'Vehicle', text: ({ make, model }) => `${make} ${model}`, flex: 2 },
        { label: 'Year', text: ({ year }) => String(year), flex: 0.6 },
        { label: 'Odometer', text: ({ odometerKm }) => kilometres(odometerKm) },
        { label: 'Drivers', text: driverNames, flex: 2 },
      ]}
    />
  );
}
