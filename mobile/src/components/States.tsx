import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Reading } from '../api/reading';
import { useTheme } from '../theme';
import { SmallButton, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: Action | false;
}

export const NO_MATCHES: EmptyProps = {
  icon: 'search-outline',
  title: 'No matches',
  hint: 'Try another search or filter.',
};

export function EmptyState({ icon, title, hint, action }: EmptyProps): ReactNode {
  const theme = useTheme();
  return (
    <Column gap={10} style={{ alignItems: 'center', paddingVertical: 32, paddingHorizontal: 16 }}>
      <View style={{ padding: 24, borderRadius: 44, backgroundColor: theme.tones.sky.wash }}>
        <Icon name={icon} size={40} color={theme.brand} />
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

const FAILURES: Record<number, [IconName, string]> = {
  0: ['cloud-offline-outline', 'Not saved on this device'],
  403: ['lock-closed-outline', 'Access denied'],
  404: ['help-circle-outline', 'Not found'],
};

/** Stands in for data that is not there: still loading, or failed. */
export function Pending({ reading: { failure, reload } }: { reading: Reading<unknown> }): ReactNode {
  const theme = useTheme();
  if (!failure)
    return <ActivityIndicator aria-label="Loading" size="large" color={theme.brand} style={{ padding: 40 }} />;
  const [icon, title] = FAILURES[failure.status] ?? ['warning-outline', 'This could not be loaded'];
  const worthRetrying = failure.status !== 403 && failure.status !== 404;
  return (
    <EmptyState
      icon={icon}
      title={title}
      hint={failure.message}
      action={worthRetrying && { label: 'Try again', icon: 'refresh-outline', onPress: async () => reload() }}
    />
  );
}
