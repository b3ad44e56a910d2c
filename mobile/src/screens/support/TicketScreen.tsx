import { supportTicketEndpoints } from '@corporate-car/domain/supportTickets';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { SmallButton } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { orBlank, useForm } from '../../components/form/useForm';
import { RecordCard } from '../../components/RecordCard';
import { PendingScreen } from '../../components/Screen';
import { StatusTag } from '../../components/Tag';
import { showDone } from '../../components/Toasts';
import { typedSince } from '../../components/typedSince';
import { useAccount } from '../../hooks/useAccount';
import { useKept } from '../../hooks/useKept';
import { useSeen } from '../../hooks/useSeen';
import { useParams } from '../../navigation/go';
import { Bubble } from '../chat/Bubble';

export function TicketScreen(): ReactNode {
  const [{ id }] = useParams('Ticket');
  const { user, when } = useAccount();
  const reading = useRead(supportTicketEndpoints.get, { id });
  useSeen(`/support-tickets/${id}`);
  const form = useForm({
    defaults: { text: orBlank<string>() },
    save: async ({ text }, { send }) =>
      clear('Reply added', text, await send(supportTicketEndpoints.reply, { id, text })),
    amend: async ({ text }, { send }) =>
      clear('Reply corrected', text, await send(supportTicketEndpoints.correct, { id, text })),
  });
  function clear(message: string, sent: string | null, answer: unknown): void {
    showDone(message, answer);
    form.set({ text: typedSince(sent ?? '', form.latest().text ?? '') || null });
  }
  const ticket = useKept(reading.data, id);
  if (!ticket) return <PendingScreen title="Ticket" reading={reading} />;
  return (
    <FormScreen
      title="Ticket"
      form={form}
      action="Send reply"
      after={
        ticket.status !== 'closed' && (
          <SmallButton
            label="Close ticket"
            onPress={async () => showDone('Ticket closed', await write(supportTicketEndpoints.close, { id }))}
          />
        )
      }
    >
      <RecordCard
        icon="help-buoy"
        gradient="sky"
        title={ticket.subject}
        tag={<StatusTag status={ticket.status} />}
        lines={[['person-outline', ticket.userName]]}
      />
      {ticket.messages.map(({ by, byName, text, at, corrections }, index) => (
        <Bubble
          key={index}
          own={by === user.id}
          text={text}
          caption={`${byName} · ${when(at)}${corrections > 0 ? ' · corrected' : ''}`}
        />
      ))}
      <TextField {...form.field('text', 'Reply')} kind="long" />
    </FormScreen>
  );
}
