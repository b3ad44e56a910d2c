import { overviewEndpoint } from '@corporate-car/domain/standings';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Screen } from '../../components/Screen';
import { Pending } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { FleetOverview } from './FleetOverview';
import { OwnerGroup } from './OwnerGroup';

function OwnDocuments(): ReactNode {
  const overview = useRead(overviewEndpoint, {});
  return (
    <Screen
      title="Documents"
      width="page"
      reload={overview.reload}
      actions={[{ label: 'Glovebox', icon: 'wallet-outline', onPress: () => go('Glovebox') }]}
      add={{ label: 'Add my licence', onPress: () => go('NewDocument') }}
    >
      {overview.data?.items.map((standing) => (
        <OwnerGroup key={standing.ownerId} {...standing} standing={standing} />
      )) ?? <Pending reading={overview} />}
    </Screen>
  );
}

export const DocumentsScreen = (): ReactNode => (useAccount().manager ? <FleetOverview /> : <OwnDocuments />);

export function OwnerDocumentsScreen(): ReactNode {
  const [owner] = useParams('OwnerDocuments');
  const overview = useRead(overviewEndpoint, { ownerId: owner.ownerId });
  return (
    <Screen
      title="Documents"
      width="page"
      reload={overview.reload}
      add={useAccount().manager && { label: 'Add document', onPress: () => go('NewDocument', owner) }}
    >
      <OwnerGroup {...owner} standing={overview.data?.items[0]} />
    </Screen>
  );
}
