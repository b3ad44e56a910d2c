import { fineEndpoints, payableOn, type Fine } from '@corporate-car/domain/fines';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Section } from '../../components/Card';
import { FileField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { orBlank, useForm, valuesOf, type Fields } from '../../components/form/useForm';
import { PendingScreen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useKept } from '../../hooks/useKept';
import { useParams } from '../../navigation/go';

function PaymentFields({
  fine,
  paidOn,
  field,
}: Fields<'paidOn' | 'receiptPath'> & Pick<Fine, 'paidOn'> & { fine: Fine }): ReactNode {
  const { today, manager, money } = useAccount();
  return (
    <>
      <DateField
        {...field('paidOn', 'Paid on')}
        hint={fine.discountUntil ? `On this day it cost ${money(payableOn({ ...fine, paidOn }, today))}.` : undefined}
      />
      <FileField {...field('receiptPath', manager ? 'Receipt (optional)' : 'Receipt')} />
    </>
  );
}

function MarkPaid({ fine }: { fine: Fine }): ReactNode {
  const { today, manager } = useAccount();
  const done = manager ? 'Paid, and added to History' : 'Marked as paid, for a manager to confirm';
  const form = useForm({
    record: fine,
    file: 'receiptPath',
    defaults: { paidOn: orBlank(today), receiptPath: orBlank<string>() },
    save: async (values, { send }) => finish(done, await send(fineEndpoints.markPaid, { ...values, id: fine.id })),
    amend: async (_values, { send, changes, id }) =>
      finish(done, await send(fineEndpoints.correctPayment, { ...changes, id, reason: 'Corrected while saving' })),
  });
  return (
    <FormScreen title="Mark paid" form={form} action="Mark paid">
      <Section icon="receipt" title="Payment" subtitle={fine.violation}>
        <PaymentFields fine={fine} paidOn={form.values.paidOn} field={form.field} />
      </Section>
    </FormScreen>
  );
}

function CorrectPayment({ fine }: { fine: Fine }): ReactNode {
  const form = useForm({
    record: fine,
    file: 'receiptPath',
    defaults: { ...valuesOf(fine, 'paidOn', 'receiptPath'), reason: orBlank<string>() },
    save: async ({ reason }, { send, changes }) =>
      finish('Payment saved', await send(fineEndpoints.correctPayment, { ...changes, reason, id: fine.id })),
    amend: async ({ reason }, { send, changes, id }) =>
      finish('Payment saved', await send(fineEndpoints.correctPayment, { ...changes, reason, id })),
    fixed: ['reason'],
  });
  return (
    <FormScreen title="Correct payment" form={form}>
      <Section icon="receipt" title="Payment" subtitle={fine.violation}>
        <PaymentFields fine={fine} paidOn={form.values.paidOn} field={form.field} />
        <TextField {...form.field('reason', 'Reason')} kind="long" />
      </Section>
    </FormScreen>
  );
}

function whatReopeningDoes({ status, receiptPath }: Fine): string | undefined {
  if (status === 'paid') return `Its expense leaves History${receiptPath ? ', and its receipt stays' : ''}.`;
  return receiptPath ? 'Its receipt stays until another replaces it.' : undefined;
}

function GiveReason({ fine, disputing }: { fine: Fine; disputing: boolean }): ReactNode {
  const form = useForm({
    record: fine,
    defaults: { reason: orBlank<string>() },
    save: async (values, { send }) =>
      finish(
        disputing ? 'Fine disputed' : 'Fine is unpaid again',
        await send(disputing ? fineEndpoints.dispute : fineEndpoints.reopen, { ...values, id: fine.id }),
      ),
  });
  const title = disputing ? 'Dispute' : 'Set back to unpaid';
  return (
    <FormScreen title={title} form={form} action={title}>
      <Section icon="receipt" title={fine.plate} subtitle={fine.violation}>
        <TextField
          {...form.field('reason', disputing || fine.status === 'paid' ? 'Reason' : 'Reason (optional)')}
          kind="long"
          hint={disputing ? undefined : whatReopeningDoes(fine)}
        />
      </Section>
    </FormScreen>
  );
}

export function FineStepScreen(): ReactNode {
  const [{ id, step }] = useParams('FineStep');
  const reading = useRead(fineEndpoints.get, { id });
  const fine = useKept(reading.data, id);
  if (!fine) return <PendingScreen title="Fine" reading={reading} />;
  if (step === 'mark-paid') return <MarkPaid fine={fine} />;
  if (step === 'correct-payment') return <CorrectPayment fine={fine} />;
  return <GiveReason fine={fine} disputing={step === 'dispute'} />;
}
