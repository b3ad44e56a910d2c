import type { ReactElement, ReactNode } from 'react';
import { DeniedScreen } from '../components/DeniedScreen';
import { useAccount } from '../hooks/useAccount';
import { mayOpen, type RouteName } from './routes';

interface Props {
  route: { name: string; params?: object };
  children: ReactNode;
}

function Guard({ route, children }: Props): ReactNode {
  return mayOpen(useAccount().user.role, route.name as RouteName, route.params) ? children : <DeniedScreen />;
}

/** Any address can be typed or followed, so each screen is checked against the roles of its route. */
export const guarded = ({ route, children }: Props): ReactElement => <Guard route={route}>{children}</Guard>;
