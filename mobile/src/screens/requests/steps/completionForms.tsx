import { serviceRequestEndpoints as api, type ServiceRequestDetail } from '@corporate-car/domain/serviceRequests';
import { kilometres } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { asFailure } from '../../../api/failure';
import { Section } from '../../../components/Card';
import type { Saving } from '../../../components/form/attempts';
import { FileField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateFields';
import { finish, FormScreen } from '../../../components/form/FormScreen';
import { MoneyField, NumberField, TextField } from '../../../components/form/TextFields';
import { orBlank, useForm, type Fields } from '../../../components/form/useForm';
import { useAccount } from '../../../hooks/useAccount';
import { useVehicle } from '../../../hooks/useVehicle';
import { PlansField } from '../../maintenance/PlansField';
import { askAboutReading, withRemark } from '../../maintenance/unusualReading';
import { headingOf } from '../words';
import type { StepProps } from './RequestStepScreen';

type Outcome = Pick<ServiceRequestDetail, 'costMinor' | 'completedOn' | 'planIds' | 'note' | 'invoicePath'> & {
  odometerKm: number | null;
};

const outcomeOf = (request: ServiceRequestDetail, today: string): Outcome => ({
  costMinor: request.costMinor,
  completedOn: request.completedOn ?? today,
  odometerKm: request.workReading?.km ?? null,
  planIds: request.planIds,
  note: request.status === 'done' ? request.note : null,
  invoicePath: request.invoicePath,
});

interface Correction {
  id: string;
  reason: string | null;
  version?: number;
}

async function correct(saved: string, { send, changes }: Saving<Outcome>, correction: Correction): Promise<void> {
  const answer = await send(api.correctCost, {
    ...changes,
    removeInvoice: changes.invoicePath === null,
    ...correction,
  });
  finish(withRemark(saved, answer.workReading?.status), answer);
}

function OutcomeFields({ field, vehicleId }: Fields<keyof Outcome> & { vehicleId: string }): ReactNode {
  const vehicle = useVehicle(vehicleId).data;
  return (
    <>
      <DateField {...field('completedOn', 'Done on')} />
      <NumberField
        {...field('odometerKm', 'Odometer (km, optional)')}
        hint={vehicle && `Last reading: ${kilometres(vehicle.odometerKm)}`}
      />
      <PlansField {...field('planIds', 'Maintenance that this completes')} vehicleId={vehicleId} />
      <TextField {...field('note', 'Work done (optional)')} kind="long" />
      <FileField {...field('invoicePath', 'Invoice (optional)')} />
    </>
  );
}

const DONE = 'Done, and added to History';

export function CompleteForm({ request }: StepProps): ReactNode {
  const { id, version, vehicleId, status } = request;
  const [{ today }, vehicle] = [useAccount(), useVehicle(vehicleId).data];
  const [refused, setRefused] = useState(false);
  // Another manager was first. Once the server has said so, what is typed here can be added to theirs.
  const overtaken = refused && status === 'done';
  const form = useForm({
    record: request,
    file: 'invoicePath',
    defaults: outcomeOf(request, today),
    ask: ({ completedOn, odometerKm }) => (completedOn === today ? askAboutReading(vehicle, odometerKm) : undefined),
    save: async (values, saving) => {
      if (overtaken) return correct('Correction saved', saving, { id, version, reason: 'Also marked done' });
      const answer = await saving.send(api.complete, { ...values, id }).catch((error: unknown) => {
        setRefused(asFailure(error).code === 'wrong_status');
        throw error;
      });
      finish(withRemark(DONE, answer.workReading?.status), answer);
    },
    amend: (_values, amending) => correct(DONE, amending, { id, reason: 'Corrected while saving' }),
  });
  return (
    <FormScreen title="Mark done" form={form} action={overtaken ? 'Save as a correction' : 'Mark done'}>
      <Section icon="checkmark-circle" {...headingOf(request)}>
        <MoneyField {...form.field('costMinor', 'Cost')} hint="It can be corrected when the invoice comes." />
        <OutcomeFields field={form.field} vehicleId={vehicleId} />
      </Section>
    </FormScreen>
  );
}

export function CorrectForm({ request }: StepProps): ReactNode {
  const form = useForm({
    record: request,
    file: 'invoicePath',
    defaults: { ...outcomeOf(request, useAccount().today), reason: orBlank<string>() },
    amend: 'again',
    save: ({ reason }, saving) => correct('Correction saved', saving, { id: request.id, reason }),
  });
  return (
    <FormScreen title="Correct cost or date" form={form}>
      <Section icon="cash" {...headingOf(request)}>
        <TextField {...form.field('reason', 'Reason')} hint="It goes into the timeline, with the old values." />
        <MoneyField {...form.field('costMinor', 'Cost')} />
        <OutcomeFields field={form.field} vehicleId={request.vehicleId} />
      </Section>
    </FormScreen>
  );
}
