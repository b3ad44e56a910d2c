import { fineAllows, fineEndpoints, fineOn, type FineAction } from '@corporate-car/domain/fines';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Button, SmallButton } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { editAction } from '../../components/form/AddOrEdit';
import { Row } from '../../components/Layout';
import { Attachment } from '../../components/media/Attachments';
import { RemoveButton } from '../../components/RemoveButton';
import { PendingScreen, Screen } from '../../components/Screen';
import { Timeline } from '../../components/Timeline';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useSeen } from '../../hooks/useSeen';
import { go, useParams } from '../../navigation/go';
import type { ParamsOf } from '../../navigation/routes';
import { FineCard } from './FineCard';
import { PaymentPage } from './PaymentPage';
import { describeStep } from './steps';

export function FineScreen(): ReactNode {
  const [{ id }] = useParams('Fine');
  const account = useAccount();
  const { manager, today } = account;
  const reading = useRead(fineEndpoints.get, { id });
  useSeen(`/fines/${id}`);
  const fine = reading.data && fineOn(reading.data, today);
  if (!fine) return <PendingScreen title="Fine" reading={reading} />;

  const may = (action: FineAction): boolean => fineAllows(fine.status, action);
  const step = (to: ParamsOf<'FineStep'>['step']) => (): void => go('FineStep', { id, step: to });
  return (
    <Screen
      title="Fine"
      reload={reading.reload}
      actions={[manager && may('edit') && editAction(() => go('FineForm', { id }))]}
    >
      <FineCard fine={fine}>
        <Facts facts={{ Reference: fine.externalRef }} />
        {fine.receiptPath && <Attachment file={fine.receiptPath} label="Receipt" large />}
      </FineCard>
      {fine.paymentUrl && !fine.paidOn && <PaymentPage url={fine.paymentUrl} />}
      {manager && may('confirm') ? (
        <Button
          label="Confirm payment"
          onPress={async () =>
            showDone('Payment confirmed', await write(fineEndpoints.confirm, { id, version: fine.version }))
          }
        />
      ) : (
        may(manager ? 'payAsManager' : 'payAsDriver') && (
          <Button label="Mark paid" icon="checkmark-circle-outline" onPress={step('mark-paid')} />
        )
      )}
      <Row wrap>
        {manager && may('edit') && !fine.driverId && (
          <SmallButton label="Assign a driver" onPress={() => go('FineForm', { id })} />
        )}
        {may('dispute') && <SmallButton label="Dispute" onPress={step('dispute')} />}
        {may(manager ? 'correctAsManager' : 'correctAsDriver') && (
          <SmallButton label="Correct payment" onPress={step('correct-payment')} />
        )}
        {manager && may('reopen') && <SmallButton label="Set back to unpaid" onPress={step('reopen')} />}
        {manager && may('remove') && (
          <RemoveButton
            label="Delete fine"
            warning="It goes for good, for the driver too."
            remove={() => write(fineEndpoints.remove, { id })}
          />
        )}
      </Row>
      <Timeline entries={fine.timeline} describe={(entry) => describeStep(entry, account)} />
    </Screen>
  );
}
