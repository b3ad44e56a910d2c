import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { Pending } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useHome } from '../../hooks/useHome';
import { TicketsScreen } from '../support/TicketsScreen';
import { DocumentBanner } from './DocumentBanner';
import { DriverHome } from './DriverHome';
import { Hero } from './Hero';
import { ManagerHome } from './ManagerHome';
import { ModuleTiles } from './ModuleTiles';
import { QuickActions } from './QuickActions';

function FleetHome(): ReactNode {
  const [home, { manager }] = [useHome(), useAccount()];
  const Body = manager ? ManagerHome : DriverHome;
  return (
    <Screen
      title="Home"
      width="page"
      hero={<Hero />}
      reload={home.reload}
      foot={(home.data ? home.data.vehicles.length > 0 : !manager) && <QuickActions />}
    >
      {home.data ? (
        <>
          <DocumentBanner counts={home.data.documents.counts} />
          <Body home={home.data} />
        </>
      ) : (
        <Pending reading={home} />
      )}
      <ModuleTiles />
    </Screen>
  );
}

export const HomeScreen = (): ReactNode => (useAccount().user.role === 'support' ? <TicketsScreen /> : <FleetHome />);
