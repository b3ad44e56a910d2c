import { wallTime } from '@corporate-car/domain/dates';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { kilometres } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { Section } from '../../../components/Card';
import { FileField } from '../../../components/form/ChoiceFields';
import { DateField, WallTimeField } from '../../../components/form/DateFields';
import { finish, FormScreen } from '../../../components/form/FormScreen';
import { MoneyField, NumberField, TextField } from '../../../components/form/TextFields';
import { orBlank, useForm, valuesOf } from '../../../components/form/useForm';
import { useAccount } from '../../../hooks/useAccount';
import { useVehicle } from '../../../hooks/useVehicle';
import { PlansField } from '../../maintenance/PlansField';
import { headingOf } from '../words';
import type { StepProps } from './RequestStepScreen';

export function ProgressForm({ request }: StepProps): ReactNode {
  const { timeZone } = useAccount().company;
  const [started] = useState(request.status === 'in_progress');
  const form = useForm({
    record: request,
    defaults: {
      expectedReadyAt: request.expectedReadyAt && wallTime(request.expectedReadyAt, timeZone),
      note: started ? request.note : null,
    },
    save: (values, { send }) =>
      send(started ? serviceRequestEndpoints.reportProgress : serviceRequestEndpoints.start, {
        ...values,
        id: request.id,
      }).then(() => finish('The driver has been told')),
  });
  const title = started ? 'Update progress' : 'Start work';
  return (
    <FormScreen title={title} form={form} action={title}>
      <Section icon="construct" {...headingOf(request)}>
        <WallTimeField {...form.field('expectedReadyAt', 'Expected ready (optional)')} />
        <TextField {...form.field('note', 'Note (optional)')} kind="long" hint="Such as “Waiting for parts”." />
      </Section>
    </FormScreen>
  );
}

export function CompleteForm({ request }: StepProps): ReactNode {
  const vehicle = useVehicle(request.vehicleId).data;
  const form = useForm({
    record: request,
    file: 'invoicePath',
    defaults: {
      ...valuesOf(request, 'costMinor', 'invoicePath', 'planIds'),
      completedOn: useAccount().today,
      odometerKm: orBlank<number>(),
      note: orBlank<string>(),
    },
    save: (values, { send }) =>
      send(serviceRequestEndpoints.complete, { ...values, id: request.id }).then(() =>
        finish('Done, and added to History'),
      ),
  });
  return (
    <FormScreen title="Mark done" form={form} action="Mark done">
      <Section icon="checkmark-circle" {...headingOf(request)}>
        <MoneyField {...form.field('costMinor', 'Cost')} hint="It can be corrected when the invoice comes." />
        <DateField {...form.field('completedOn', 'Done on')} />
        <NumberField
          {...form.field('odometerKm', 'Odometer (km, optional)')}
          hint={vehicle && `Last reading: ${kilometres(vehicle.odometerKm)}`}
        />
        <PlansField {...form.field('planIds', 'Maintenance that this completes')} vehicleId={request.vehicleId} />
        <TextField {...form.field('note', 'Work done (optional)')} kind="long" />
        <FileField {...form.field('invoicePath', 'Invoice (optional)')} />
      </Section>
    </FormScreen>
  );
}

export function CorrectCostForm({ request }: StepProps): ReactNode {
  const form = useForm({
    record: request,
    file: 'invoicePath',
    defaults: { costMinor: request.costMinor, invoicePath: orBlank<string>(), reason: orBlank<string>() },
    save: (values, { send }) =>
      send(serviceRequestEndpoints.correctCost, { ...values, id: request.id }).then(() => finish('Cost corrected')),
  });
  return (
    <FormScreen title="Correct cost" form={form}>
      <Section icon="cash" {...headingOf(request)}>
        <MoneyField {...form.field('costMinor', 'Cost')} />
        <TextField {...form.field('reason', 'Reason')} />
        <FileField {...form.field('invoicePath', 'New invoice (optional)')} />
      </Section>
    </FormScreen>
  );
}
