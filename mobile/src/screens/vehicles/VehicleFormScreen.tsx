import { plateAsTyped, vehicleEndpoints, type Vehicle } from '@corporate-car/domain/vehicles';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { DriverField } from '../../components/form/RecordFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Grid } from '../../components/Layout';

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const form = useForm({
    record: vehicle,
    defaults: {
      ...valuesOf(vehicle, 'plate', 'make', 'model', 'year', 'vin', 'odometerKm'),
      driverIds: vehicle?.driverIds ?? [],
    },
    save: async (values, { send, changes }) => {
      const plate = plateAsTyped(values.plate ?? '');
      await (vehicle
        ? send(vehicleEndpoints.update, { ...changes, plate, id: vehicle.id })
        : send(vehicleEndpoints.create, { ...values, plate }));
      finish(`${plate} saved`);
    },
  });
  return (
    <FormScreen title={vehicle ? 'Edit vehicle' : 'Add vehicle'} form={form}>
      <Section icon="car" title="Vehicle">
        <TextField {...form.field('plate', 'Plate')} kind="code" icon="card-outline" />
        <Grid least={240}>
          <TextField {...form.field('make', 'Make')} icon="car-outline" />
          <TextField {...form.field('model', 'Model')} icon="car-sport-outline" />
          <NumberField {...form.field('year', 'Year')} icon="calendar-outline" />
          <NumberField {...form.field('odometerKm', 'Odometer (km)')} />
        </Grid>
        <TextField {...form.field('vin', 'VIN (optional)')} kind="code" icon="barcode-outline" />
      </Section>
      <Section icon="people" title="Assignment" subtitle="Its drivers see its documents, visits and costs.">
        <DriverField {...form.field('driverIds', 'Drivers')} />
      </Section>
    </FormScreen>
  );
}

export const VehicleFormScreen = (): ReactNode => (
  <AddOrEdit title="Vehicle" endpoint={vehicleEndpoints.get} form={(vehicle) => <VehicleForm vehicle={vehicle} />} />
);
