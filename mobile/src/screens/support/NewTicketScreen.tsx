import { supportTicketEndpoints, type SupportTicket } from '@corporate-car/domain/supportTickets';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { orBlank, useForm } from '../../components/form/useForm';
import { showDone } from '../../components/Toasts';
import { goOnTo } from '../../navigation/go';

function show(ticket: SupportTicket): void {
  showDone('Ticket opened', ticket);
  goOnTo('Ticket', { id: ticket.id });
}

export function NewTicketScreen(): ReactNode {
  const form = useForm({
    defaults: { subject: orBlank<string>(), text: orBlank<string>() },
    save: async (values, { send }) => show(await send(supportTicketEndpoints.create, values)),
    amend: async (_values, { send, changes, id }) =>
      show(await send(supportTicketEndpoints.correct, { ...changes, id })),
  });
  return (
    <FormScreen title="Ask support" form={form} action="Send">
      <Section icon="help-buoy" title="Your question">
        <TextField {...form.field('subject', 'Subject')} />
        <TextField {...form.field('text', 'Text')} kind="long" />
      </Section>
    </FormScreen>
  );
}
