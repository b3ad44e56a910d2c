import { wallTime } from '@corporate-car/domain/dates';
import { fineEndpoints, type Fine } from '@corporate-car/domain/fines';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { DateField, WallTimeField } from '../../components/form/DateFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { DriverField, VehicleField } from '../../components/form/RecordFields';
import { MoneyField, TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Grid } from '../../components/Layout';
import { useAccount } from '../../hooks/useAccount';
import { useVehicle } from '../../hooks/useVehicle';
import { driverNames } from '../vehicles/VehicleCard';

function FineForm({ fine }: { fine?: Fine }): ReactNode {
  const { company, today } = useAccount();
  const form = useForm({
    record: fine,
    defaults: {
      ...valuesOf(
        fine,
        'vehicleId',
        'driverId',
        'externalRef',
        'violation',
        'location',
        'amountMinor',
        'dueDate',
        'discountedMinor',
        'discountUntil',
        'paymentUrl',
      ),
      issuedAt: fine ? wallTime(fine.issuedAt, company.timeZone) : `${today}T00:00`,
    },
    save: async (values, { send, changes }) =>
      finish(
        'Fine saved',
        await (fine ? send(fineEndpoints.update, { ...changes, id: fine.id }) : send(fineEndpoints.create, values)),
      ),
    amend: async (_values, { send, changes, id }) =>
      finish('Fine saved', await send(fineEndpoints.update, { ...changes, id })),
  });
  const vehicle = useVehicle(form.values.vehicleId).data;
  const endsDispute = fine?.status === 'disputed' && form.values.driverId !== fine.driverId;
  return (
    <FormScreen title={fine ? 'Edit fine' : 'Add fine'} form={form}>
      <Section icon="receipt" title="Offence">
        <VehicleField {...form.field('vehicleId', 'Vehicle')} evenArchived />
        <DriverField
          {...form.field('driverId', 'Driver on duty')}
          none="Not known yet"
          hint={
            endsDispute
              ? 'Changing the driver ends the dispute.'
              : vehicle && `Assigned to this car: ${driverNames(vehicle)}`
          }
        />
        <TextField {...form.field('externalRef', 'Reference')} kind="code" icon="barcode-outline" />
        <TextField {...form.field('violation', 'Violation')} />
        <TextField {...form.field('location', 'Location (optional)')} icon="location-outline" />
        <WallTimeField {...form.field('issuedAt', 'Issued')} />
      </Section>
      <Section icon="cash" title="Payment">
        <Grid least={240}>
          <MoneyField {...form.field('amountMinor', 'Amount')} />
          <DateField {...form.field('dueDate', 'Due date')} />
          <MoneyField {...form.field('discountedMinor', 'Discounted amount')} hint="If paying early costs less." />
          <DateField {...form.field('discountUntil', 'Discount until')} clearable />
        </Grid>
        <TextField {...form.field('paymentUrl', 'Payment page (optional)')} kind="url" />
      </Section>
    </FormScreen>
  );
}

export const FineFormScreen = (): ReactNode => (
  <AddOrEdit title="Fine" endpoint={fineEndpoints.get} form={(fine) => <FineForm fine={fine} />} />
);
