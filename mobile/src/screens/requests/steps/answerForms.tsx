import { addDays } from '@corporate-car/domain/dates';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { Section } from '../../../components/Card';
import { DateField } from '../../../components/form/DateFields';
import { finish, FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { orBlank, useForm, valuesOf } from '../../../components/form/useForm';
import { useAccount } from '../../../hooks/useAccount';
import { RequestFields } from '../NewRequestScreen';
import { headingOf } from '../words';
import type { StepProps } from './RequestStepScreen';

export function EditRequestForm({ request }: StepProps): ReactNode {
  const form = useForm({
    record: request,
    defaults: valuesOf(request, 'type', 'description', 'preferredDate'),
    save: (_values, { send, changes }) =>
      send(serviceRequestEndpoints.update, { ...changes, id: request.id }).then(() => finish('Request saved')),
  });
  return (
    <FormScreen title="Edit request" form={form}>
      <Section icon="construct" {...headingOf(request)}>
        <RequestFields field={form.field} />
      </Section>
    </FormScreen>
  );
}

export function AskToMoveForm({ request }: StepProps): ReactNode {
  const { today, dayOf } = useAccount();
  const booked = request.slotAt ? dayOf(request.slotAt) : today;
  const form = useForm({
    record: request,
    defaults: { date: request.askedDate ?? addDays(booked < today ? today : booked, 1), note: orBlank<string>() },
    save: (values, { send }) =>
      send(serviceRequestEndpoints.askToMove, { ...values, id: request.id }).then(() =>
        finish('Your manager has been asked'),
      ),
  });
  return (
    <FormScreen title="Ask for another time" form={form} action="Ask">
      <Section icon="swap-horizontal" {...headingOf(request)}>
        <DateField
          {...form.field('date', 'A day that suits you')}
          hint="The booked slot stands until a manager moves it."
        />
        <TextField {...form.field('note', 'Note (optional)')} kind="long" />
      </Section>
    </FormScreen>
  );
}

export function CancelForm({ request }: StepProps): ReactNode {
  const { manager } = useAccount();
  const form = useForm({
    record: request,
    defaults: { reason: orBlank<string>() },
    save: (values, { send }) =>
      send(serviceRequestEndpoints.cancel, { ...values, id: request.id }).then(() => finish('Request cancelled')),
  });
  return (
    <FormScreen title="Cancel request" form={form} action="Cancel request" danger>
      <Section icon="close-circle" {...headingOf(request)}>
        <TextField
          {...form.field('reason', manager ? 'Reason' : 'Reason (optional)')}
          kind="long"
          hint="A cancelled request cannot be opened again."
        />
      </Section>
    </FormScreen>
  );
}
