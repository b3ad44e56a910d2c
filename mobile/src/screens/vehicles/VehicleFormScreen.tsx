import { odometerEndpoints } from '@corporate-car/domain/odometer';
import { plateAsTyped, vehicleEndpoints, type Vehicle } from '@corporate-car/domain/vehicles';
import { useRef, type ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Section } from '../../components/Card';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { DriverField } from '../../components/form/RecordFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Grid } from '../../components/Layout';
import { isUnusualNow } from '../maintenance/unusualReading';
import { askAboutCorrection } from './warnings';

const withTidyPlate = <Values extends { plate?: string | null }>(values: Values): Values =>
  values.plate ? { ...values, plate: plateAsTyped(values.plate) } : values;

const finishWith = ({ plate }: Vehicle): void => finish(`${plate} saved`);

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const readings = useRead(odometerEndpoints.list, vehicle ? { id: vehicle.id } : null).data?.items ?? [];
  const sentKm = useRef<number[]>([]);

  /** The figure that this one corrects: the car's, if it is out of reach, or else one from a try that got no answer. */
  function mistakeBehind(shown: Vehicle, km: number | null | undefined): number | undefined {
    if (km == null) return undefined;
    const earlier = sentKm.current.find((sent) => sent !== km);
    sentKm.current.unshift(km);
    return km > shown.odometerKm && isUnusualNow(shown, km) ? shown.odometerKm : earlier;
  }

  const form = useForm({
    record: vehicle,
    defaults: {
      ...valuesOf(vehicle, 'plate', 'make', 'model', 'year', 'vin', 'odometerKm'),
      driverIds: vehicle?.driverIds ?? [],
    },
    ask: (_, { odometerKm }) =>
      vehicle && odometerKm != null ? askAboutCorrection(vehicle, odometerKm, readings) : undefined,
    save: async (values, { send, changes }) => {
      if (!vehicle) return finishWith(await send(vehicleEndpoints.create, withTidyPlate(values)));
      const mistakenKm = mistakeBehind(vehicle, changes.odometerKm);
      finishWith(await send(vehicleEndpoints.update, { ...withTidyPlate(changes), mistakenKm, id: vehicle.id }));
    },
    amend: async (_, { send, changes, id, answerTo }) => {
      const mistakenKm = answerTo(vehicleEndpoints.create)?.odometerKm;
      finishWith(await send(vehicleEndpoints.update, { ...withTidyPlate(changes), mistakenKm, id }));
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
