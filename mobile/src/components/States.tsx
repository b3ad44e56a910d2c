import { TOPICS } from '@corporate-car/domain/events';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { refetch } from '../api/calls';
import type { Reading } from '../api/reading';
import { RADIUS, useTextScale, useTheme, type Tone } from '../theme';
import { Button, SmallButton, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: Action | false;
  tone?: Tone;
}

export const NO_MATCHES: EmptyProps = {
  icon: 'search-outline',
  title: 'No matches',
  hint: 'Try another search or filter.',
};

export const noVehicles = (manager: boolean): EmptyProps => ({
  icon: 'car-outline',
  title: manager ? 'No vehicles yet' : 'No vehicle assigned',
  hint: manager ? 'Add the company’s first car, and come back here.' : 'Your manager can give you one.',
});

export function EmptyState({ icon, title, hint, action, tone = 'brand' }: EmptyProps): ReactNode {
  const { ink, wash } = useTheme().tones[tone];
  return (
    <Column gap={10} style={{ alignItems: 'center', paddingVertical: 32, paddingHorizontal: 16 }}>
      <View style={{ padding: 24, borderRadius: 44, backgroundColor: wash }}>
        <Icon name={icon} size={40} color={ink} />
      </View>
      <Text type="heading" center>
        {title}
      </Text>
      <Text muted center style={{ maxWidth: 420 }}>
        {hint}
      </Text>
      {action && <SmallButton {...action} look="filled" />}
    </Column>
  );
}

/** Reads fail together, so one tap fetches everything again. */
export const tryAgain = (reload?: Reading<unknown>['reload']): Action => ({
  label: 'Try again',
  icon: 'refresh-outline',
  onPress: async () => {
    refetch([...TOPICS]);
    await reload?.();
  },
});

const FAILURES: Record<number, Omit<EmptyProps, 'hint'>> = {
  0: { icon: 'cloud-offline-outline', tone: 'amber', title: 'Not saved on this device' },
  403: { icon: 'lock-closed-outline', tone: 'violet', title: 'Access denied', action: false },
  404: { icon: 'help-circle-outline', tone: 'violet', title: 'Not found', action: false },
};

function Spinner({ small }: { small?: boolean }): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size={small ? 'small' : 'large'}
      color={useTheme().brand}
      style={{ padding: small ? 12 : 40 }}
    />
  );
}

/** Stands in for a screen's main data while that is not there: still loading, or failed. */
export function Pending({ reading: { failure, reload } }: { reading: Reading<unknown> }): ReactNode {
  if (!failure) return <Spinner />;
  return (
    <EmptyState
      icon="warning-outline"
      tone="bad"
      title="This could not be loaded"
      hint={failure.message}
      action={tryAgain(reload)}
      {...FAILURES[failure.status]}
    />
  );
}

interface PartProps {
  reading: Reading<unknown>;
  /** Starts the sentence "… could not be loaded". */
  name: string;
  /** No spinner, for where one would move the fields under a finger. */
  quiet?: boolean;
}

/** The same for one part of a screen, whose absence would otherwise read as "none". With data, it shows nothing. */
export function PendingPart({ reading: { data, failure, reload }, name, quiet }: PartProps): ReactNode {
  const { ink, wash } = useTheme().tones.amber;
  const leastWidth = 140 * useTextScale();
  if (data) return null;
  if (!failure) return !quiet && <Spinner small />;
  return (
    <Row
      role="alert"
      wrap
      style={{ rowGap: 0, paddingHorizontal: 12, borderRadius: RADIUS.row, backgroundColor: wash }}
    >
      <Text type="small" color={ink} style={{ flexGrow: 1, flexBasis: leastWidth, paddingVertical: 8 }}>
        {`${name} could not be loaded.`}
      </Text>
      <Button {...tryAgain(reload)} look="plain" small />
    </Row>
  );
}
