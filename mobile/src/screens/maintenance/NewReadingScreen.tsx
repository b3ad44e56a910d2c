import { odometerEndpoints, type OdometerReading } from '@corporate-car/domain/odometer';
import { kilometres } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/TextFields';
import { orBlank, useForm } from '../../components/form/useForm';
import { PendingScreen } from '../../components/Screen';
import { useVehicle } from '../../hooks/useVehicle';
import { useParams } from '../../navigation/go';
import { askAboutReading, withRemark } from './unusualReading';

const finishWith = ({ km, status }: OdometerReading): void => finish(withRemark(`${kilometres(km)} saved`, status));

export function NewReadingScreen(): ReactNode {
  const [{ vehicleId }] = useParams('NewReading');
  const reading = useVehicle(vehicleId);
  const form = useForm({
    defaults: { km: orBlank<number>() },
    ask: ({ km }) => askAboutReading(reading.data, km),
    save: async ({ km }, { send }) => finishWith(await send(odometerEndpoints.log, { id: vehicleId, km })),
    amend: async ({ km }, { send, id }) => finishWith(await send(odometerEndpoints.update, { id, km })),
  });
  const vehicle = reading.data;
  if (!vehicle) return <PendingScreen title="Log odometer" reading={reading} />;
  return (
    <FormScreen title="Log odometer" form={form}>
      <Section icon="speedometer" title={vehicle.plate} subtitle={`Last reading: ${kilometres(vehicle.odometerKm)}`}>
        <NumberField {...form.field('km', 'Odometer (km)')} />
      </Section>
    </FormScreen>
  );
}
