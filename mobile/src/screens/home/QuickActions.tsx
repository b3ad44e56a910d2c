import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { pageStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { go } from '../../navigation/go';
import { GUTTER, RADIUS, useTextScale, useTheme, useWide, type Tone } from '../../theme';

const ACTIONS: (Required<Action> & { tone: Tone })[] = [
  { label: 'Glovebox', icon: 'wallet', tone: 'green', onPress: () => go('Glovebox') },
  { label: 'Request service', icon: 'construct', tone: 'brand', onPress: () => go('NewRequest') },
  { label: 'Report accident', icon: 'warning', tone: 'bad', onPress: () => go('Report', { kind: 'accident' }) },
];

/** Stays at the foot of Home, in reach of a thumb. */
export function QuickActions(): ReactNode {
  const theme = useTheme();
  const [large, wide] = [useTextScale() > 1.4, useWide()];
  return (
    <View style={{ backgroundColor: theme.card, borderTopWidth: 1, borderColor: theme.line }}>
      <Column
        gap={large ? 4 : 8}
        style={[
          pageStyle('page'),
          { flexDirection: large ? 'column' : 'row', paddingVertical: 8, paddingHorizontal: wide ? GUTTER : 8 },
        ]}
      >
        {ACTIONS.map(({ label, icon, tone, onPress }) => (
          <Touchable
            key={label}
            onPress={onPress}
            style={[
              styles.action,
              !large && { flex: 1 },
              (large || wide) && styles.inline,
              { backgroundColor: theme.tones[tone].wash },
            ]}
          >
            <Icon name={icon} size={22} color={theme.tones[tone].ink} />
            <Text type={wide ? 'strong' : 'tag'} tone={tone} center>
              {label}
            </Text>
          </Touchable>
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 8, borderRadius: RADIUS.control },
  inline: { flexDirection: 'row', gap: 8 },
});
