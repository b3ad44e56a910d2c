import type { ResultOf } from '@corporate-car/domain/endpoint';
import { FLEET, mayAdminister, memberEndpoints, ROLES, type Invite, type Role } from '@corporate-car/domain/members';
import { vehicleEndpoints } from '@corporate-car/domain/vehicles';
import { sentenceCase } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { SmallButton } from '../../components/Button';
import { Call } from '../../components/Calls';
import { Section } from '../../components/Card';
import { choicesOf, Filters } from '../../components/Chips';
import { confirmed } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { RemoveButton } from '../../components/RemoveButton';
import { PendingScreen, Screen } from '../../components/Screen';
import { ShareLink } from '../../components/ShareLink';
import { PendingPart } from '../../components/States';
import { StatusTag } from '../../components/Tag';
import { showFailure } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { VehicleCard } from '../vehicles/VehicleCard';
import { InviteCard } from './InviteScreen';

export function MemberScreen(): ReactNode {
  const [{ id: userId }] = useParams('Member');
  const { user } = useAccount();
  const reading = useRead(memberEndpoints.get, { userId });
  const vehicles = useRead(vehicleEndpoints.list, { driverId: userId });
  const [invite, setInvite] = useState<Invite>();
  const [reset, setReset] = useState<ResultOf<typeof memberEndpoints.issueResetCode>>();
  const member = reading.data;
  if (!member) return <PendingScreen title="Member" reading={reading} />;
  const { displayName, email, role, status } = member;

  async function changeRole(next: Role): Promise<void> {
    const sure =
      next !== role &&
      (await confirmed({
        title: `Change the role to ${next}?`,
        text: `What ${displayName} can see and do changes at once.`,
        yes: 'Change role',
      }));
    if (sure) await write(memberEndpoints.changeRole, { userId, role: next }).catch(showFailure);
  }

  return (
    <Screen title="Member" reload={reading.reload}>
      <RecordCard
        icon="person"
        title={displayName}
        tag={<StatusTag status={status} />}
        lines={[
          ['ribbon-outline', sentenceCase(role)],
          ['mail-outline', email],
        ]}
      />
      <Row wrap>
        {role === 'driver' && status !== 'removed' && (
          <SmallButton
            label="Message"
            icon="chatbubble-outline"
            look="filled"
            onPress={() => go('Thread', { id: userId })}
          />
        )}
        {FLEET.includes(role) && email && (
          <SmallButton
            label="Documents"
            icon="document-text-outline"
            onPress={() => go('OwnerDocuments', { ownerType: 'driver', ownerId: userId })}
          />
        )}
        <Call who={role} phone={member.phone} />
      </Row>
      <PendingPart reading={vehicles} name="Their vehicles" />
      {vehicles.data?.items.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} onPress={() => go('Vehicle', { id: vehicle.id })} />
      ))}
      {email && mayAdminister(user.role, role) && (
        <Section icon="key" title="Access">
          {user.role === 'admin' && status === 'active' && (
            <Filters wrap label="Role" choices={choicesOf(ROLES)} value={role} onChange={changeRole} />
          )}
          <Row wrap>
            {status === 'active' ? (
              <SmallButton
                label="Issue a reset code"
                onPress={async () => setReset(await write(memberEndpoints.issueResetCode, { userId }))}
              />
            ) : (
              <SmallButton
                label="Invite again"
                onPress={async () => setInvite(await write(memberEndpoints.invite, { email, role }))}
              />
            )}
            {status !== 'removed' && (
              <RemoveButton
                label="Remove member"
                warning="Their access ends at once, and their vehicles are unassigned. Their records stay."
                remove={() => write(memberEndpoints.remove, { userId })}
              />
            )}
          </Row>
        </Section>
      )}
      {invite && <InviteCard invite={invite} />}
      {reset && (
        <Section icon="key" title="Reset code" subtitle="It works once, for 24 hours.">
          <ShareLink url={reset.resetUrl} code={reset.resetCode} />
        </Section>
      )}
    </Screen>
  );
}
