import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Count } from '../components/Tag';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTextScale, useTheme } from '../theme';
import { outlined, useModules } from './modules';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  const labelled = useTextScale() < 1.25;
  const tabs = useModules().filter((module) => module.isTab);
  return (
    <Row
      role="navigation"
      gap={0}
      style={{ paddingBottom: insets.bottom, backgroundColor: theme.card, boxShadow: theme.barShadow }}
    >
      {tabs.map(({ name, label, icon, count }) => {
        const active = state.routes[state.index]?.name === name;
        const ink = active ? theme.brand : theme.muted;
        return (
          <Touchable
            key={name}
            aria-label={count ? `${label}, ${count}` : label}
            aria-current={active}
            accessibilityState={{ selected: active }}
            onPress={() => navigation.dispatch(TabActions.jumpTo(name))}
            style={styles.tab}
          >
            <Icon name={active ? icon : outlined(icon)} size={labelled ? 24 : 30} color={ink} />
            {labelled && (
              <Text type="tag" color={ink} numberOfLines={1}>
                {label}
              </Text>
            )}
            <View style={styles.count}>
              <Count count={count} />
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: 64, gap: 2, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: 4, left: '56%' },
});
