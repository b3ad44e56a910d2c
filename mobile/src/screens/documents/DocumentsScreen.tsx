import { overviewEndpoint } from '@corporate-car/domain/standings';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Pending, PendingPart } from '../../components/States';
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
      {overview.failure && !overview.data && (
        <Banner
          tone="green"
          icon="wallet"
          title="Open the Glovebox"
          text="It works without a signal."
          onPress={() => go('Glovebox')}
        />
      )}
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
      <OwnerGroup {...owner} standing={overview.data?.items[0]}>
        <PendingPart reading={overview} name="The check for missing documents" />
      </OwnerGroup>
    </Screen>
  );
}
