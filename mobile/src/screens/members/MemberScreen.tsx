import { FLEET, mayAdminister, memberEndpoints } from '@corporate-car/domain/members';
import { vehicleEndpoints } from '@corporate-car/domain/vehicles';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { SmallButton } from '../../components/Button';
import { Call } from '../../components/Calls';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { PendingScreen, Screen } from '../../components/Screen';
import { PendingPart } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { VehicleCard } from '../vehicles/VehicleCard';
import { AccessSection } from './AccessSection';
import { MemberTag } from './MemberTag';

export function MemberScreen(): ReactNode {
  const [{ id: userId }] = useParams('Member');
  const { user } = useAccount();
  const reading = useRead(memberEndpoints.get, { userId });
  const vehicles = useRead(vehicleEndpoints.list, { driverId: userId });
  const member = reading.data;
  if (!member) return <PendingScreen title="Member" reading={reading} />;
  const { displayName, email, role, status } = member;

  return (
    <Screen title="Member" reload={reading.reload}>
      <RecordCard
        icon="person"
        title={displayName}
        tag={<MemberTag member={member} />}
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
      {email && mayAdminister(user.role, role) && <AccessSection member={member} email={email} cars={vehicles.data} />}
    </Screen>
  );
}
