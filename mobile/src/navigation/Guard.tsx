import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/States';
import { useAccount } from '../hooks/useAccount';
import { go } from './go';
import { mayOpen, type RouteName } from './routes';

interface Props {
  route: { name: string; params?: object };
  children: ReactNode;
}

function Guard({ route, children }: Props): ReactNode {
  if (mayOpen(useAccount().user.role, route.name as RouteName, route.params)) return children;
  return (
    <Screen title="Not for your role">
      <EmptyState
        icon="lock-closed-outline"
        tone="violet"
        title="Access denied"
        hint="Your role does not include this. An admin can tell you who looks after it."
        action={{ label: 'Go to Home', onPress: () => go('Home') }}
      />
    </Screen>
  );
}

/** Any address can be typed or followed, so each screen is checked against the roles of its route. */
export const guarded = ({ route, children }: Props): ReactElement => <Guard route={route}>{children}</Guard>;
