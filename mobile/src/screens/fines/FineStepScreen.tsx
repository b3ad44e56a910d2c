import { fineEndpoints, type Fine } from '@corporate-car/domain/fines';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Section } from '../../components/Card';
import { FileField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { orBlank, useForm } from '../../components/form/useForm';
import { PendingScreen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useParams } from '../../navigation/go';

function MarkPaid({ fine }: { fine: Fine }): ReactNode {
  const { today, manager } = useAccount();
  const form = useForm({
    record: fine,
    file: 'receiptPath',
    defaults: { paidOn: today, receiptPath: orBlank<string>() },
    save: (values, { send }) =>
      send(fineEndpoints.markPaid, { ...values, id: fine.id }).then(() =>
        finish(manager ? 'Paid, and added to History' : 'Sent to your manager to confirm'),
      ),
  });
  return (
    <FormScreen title="Mark paid" form={form} action="Mark paid">
      <Section icon="receipt" title="Payment" subtitle={fine.violation}>
        <DateField
          {...form.field('paidOn', 'Paid on')}
          hint={fine.discountUntil ? 'This day decides whether the discount applies.' : undefined}
        />
        <FileField {...form.field('receiptPath', manager ? 'Receipt (optional)' : 'Receipt')} />
      </Section>
    </FormScreen>
  );
}

function GiveReason({ fine, disputing }: { fine: Fine; disputing: boolean }): ReactNode {
  const form = useForm({
    record: fine,
    defaults: { reason: orBlank<string>() },
    save: (values, { send }) =>
      send(disputing ? fineEndpoints.dispute : fineEndpoints.reopen, { ...values, id: fine.id }).then(() =>
        finish('Saved'),
      ),
  });
  const title = disputing ? 'Dispute' : 'Set back to unpaid';
  return (
    <FormScreen title={title} form={form} action={title}>
      <Section icon="receipt" title={fine.plate} subtitle={fine.violation}>
        <TextField {...form.field('reason', disputing ? 'Reason' : 'Reason (optional)')} kind="long" />
      </Section>
    </FormScreen>
  );
}

export function FineStepScreen(): ReactNode {
  const [{ id, step }] = useParams('FineStep');
  const reading = useRead(fineEndpoints.get, { id });
  if (!reading.data) return <PendingScreen title="Fine" reading={reading} />;
  return step === 'mark-paid' ? (
    <MarkPaid fine={reading.data} />
  ) : (
    <GiveReason fine={reading.data} disputing={step === 'dispute'} />
  );
}
