import type { Home } from '@corporate-car/domain/home';
import { ADMINS, EVERYONE, FLEET, MANAGERS, type Role } from '@corporate-car/domain/members';
import type { IconName } from '../components/Icon';
import { useAccount } from '../hooks/useAccount';
import { useHome } from '../hooks/useHome';
import { TAB_ROUTES, type ParamsOf, type RouteName } from './routes';

type Landing = { [Name in RouteName]: object extends ParamsOf<Name> ? Name : never }[RouteName];
type Row = [
  name: Landing,
  label: string,
  icon: IconName,
  roles: Role[],
  count?: (home: Home, manager: boolean) => number,
];

const MODULES: Row[] = [
  ['Home', 'Home', 'home', FLEET],
  ['Home', 'Tickets', 'help-buoy', ['support']],
  [
    'Requests',
    'Service',
    'construct',
    FLEET,
    (home, manager) => (manager ? home.counters.newRequests : home.serviceRequests.counts.unconfirmed),
  ],
  ['Documents', 'Documents', 'document-text', FLEET, ({ documents: { counts } }) => counts.expired + counts.missing],
  ['Chat', 'Chat', 'chatbubbles', FLEET, ({ threads }, manager) => (manager ? threads.unanswered : threads.unread)],
  ['Notifications', 'Alerts', 'notifications', EVERYONE, (home) => home.unreadRows],
  ['Agenda', 'Agenda', 'calendar', MANAGERS],
  ['Vehicles', 'Vehicles', 'car', MANAGERS],
  ['Plans', 'Maintenance', 'speedometer', FLEET],
  ['Workshops', 'Workshops', 'storefront', MANAGERS],
  ['Fines', 'Fines', 'receipt', FLEET],
  ['Incidents', 'Incidents', 'warning', FLEET],
  ['History', 'History', 'bar-chart', FLEET],
  ['Policies', 'Policies', 'book', FLEET],
  ['Members', 'Members', 'people', MANAGERS],
  ['Tickets', 'Support', 'help-buoy', FLEET],
  ['Company', 'Company', 'business', ADMINS],
  ['Profile', 'Profile', 'person', EVERYONE],
];

export interface Module {
  name: Landing;
  label: string;
  icon: IconName;
  isTab: boolean;
  count?: number;
}

/** What this member's tabs, side menu and Home tiles lead to. */
export function useModules(): Module[] {
  const { user, manager } = useAccount();
  const home = useHome().data;
  return MODULES.filter((row) => row[3].includes(user.role)).map(([name, label, icon, , count]) => ({
    name,
    label,
    icon,
    isTab: name in TAB_ROUTES,
    count: home && count?.(home, manager),
  }));
}

export const outlined = (icon: IconName): IconName => `${icon}-outline` as IconName;
