import type { ReactNode } from 'react';
import { go } from '../navigation/go';
import { Screen } from './Screen';
import { EmptyState } from './States';

/** In the place of a screen whose save or read the server would refuse. */
export const DeniedScreen = (): ReactNode => (
  <Screen title="Not for your role">
    <EmptyState
      icon="lock-closed-outline"
      tone="violet"
      title="Access denied"
      hint="Someone with another role looks after this. An admin can tell you who."
      action={{ label: 'Go to Home', onPress: () => go('Home') }}
    />
  </Screen>
);
