import { wallTime } from '@corporate-car/domain/dates';
import { serviceRequestEndpoints as api } from '@corporate-car/domain/serviceRequests';
import { useState, type ReactNode } from 'react';
import { Section } from '../../../components/Card';
import { WallTimeField } from '../../../components/form/DateFields';
import { finish, FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useForm } from '../../../components/form/useForm';
import { useAccount } from '../../../hooks/useAccount';
import { headingOf } from '../words';
import type { StepProps } from './RequestStepScreen';

export function ProgressForm({ request }: StepProps): ReactNode {
  const { timeZone } = useAccount().company;
  const { id, status, expectedReadyAt, note } = request;
  const [starting] = useState(status !== 'in_progress');
  // Once somebody else has started the work, what is typed here is news of it.
  const step = status === 'in_progress' ? api.reportProgress : api.start;
  const saved = starting ? 'Work started' : 'Progress saved';
  const form = useForm({
    record: request,
    defaults: {
      expectedReadyAt: expectedReadyAt && wallTime(expectedReadyAt, timeZone),
      note: status === 'in_progress' ? note : null,
    },
    save: async (_values, { send, changes }) => finish(saved, await send(step, { ...changes, id })),
    amend: async (_values, { send, changes }) => finish(saved, await send(api.reportProgress, { ...changes, id })),
  });
  const title = starting ? 'Start work' : 'Update progress';
  return (
    <FormScreen title={title} form={form} action={title}>
      <Section icon="construct" {...headingOf(request)}>
        <WallTimeField
          {...form.field('expectedReadyAt', 'Expected ready (optional)')}
          hint="The car holds its place at the workshop until then."
        />
        <TextField {...form.field('note', 'Note (optional)')} kind="long" hint="Such as “Waiting for parts”." />
      </Section>
    </FormScreen>
  );
}
