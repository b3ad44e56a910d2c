import { fineAllows, fineEndpoints, type FineAction } from '@corporate-car/domain/fines';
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
import { useAccount } from '../../hooks/useAccount';
import { useSeen } from '../../hooks/useSeen';
import { go, useParams } from '../../navigation/go';
import type { ParamsOf } from '../../navigation/routes';
import { FineCard } from './FineCard';
import { PaymentPage } from './PaymentPage';

export function FineScreen(): ReactNode {
  const [{ id }] = useParams('Fine');
  const { manager } = useAccount();
  const reading = useRead(fineEndpoints.get, { id });
  useSeen(`/fines/${id}`);
  const fine = reading.data;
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
        <Button label="Confirm payment" onPress={() => write(fineEndpoints.confirm, { id, version: fine.version })} />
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
        {manager && may('reopen') && <SmallButton label="Set back to unpaid" onPress={step('reopen')} />}
        {manager && may('remove') && (
          <RemoveButton
            label="Delete fine"
            warning="It goes for good, for the driver too."
            remove={() => write(fineEndpoints.remove, { id })}
          />
        )}
      </Row>
      <Timeline entries={fine.timeline} />
    </Screen>
  );
}
