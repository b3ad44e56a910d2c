import { addDays } from '@corporate-car/domain/dates';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { Section } from '../../../components/Card';
import { DateField } from '../../../components/form/DateFields';
import { finish, FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { orBlank, useForm } from '../../../components/form/useForm';
import { useAccount } from '../../../hooks/useAccount';
import { headingOf } from '../words';
import type { StepProps } from './RequestStepScreen';

export function AskToMoveForm({ request }: StepProps): ReactNode {
  const { today, dayOf } = useAccount();
  const booked = request.slotAt ? dayOf(request.slotAt) : today;
  const form = useForm({
    record: request,
    defaults: { date: request.askedDate ?? addDays(booked < today ? today : booked, 1), note: orBlank<string>() },
    amend: 'again',
    save: async (values, { send }) =>
      finish('Another time asked for', await send(serviceRequestEndpoints.askToMove, { ...values, id: request.id })),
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
    save: async (values, { send }) =>
      finish('Request cancelled', await send(serviceRequestEndpoints.cancel, { ...values, id: request.id })),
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
