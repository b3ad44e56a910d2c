import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabActions } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Count } from '../components/Tag';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TOUCH, useTextScale, useTheme } from '../theme';
import { outlined, useModules } from './modules';

const LETTER_WIDTH = 8;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  const tabs = useModules().filter((module) => module.isTab);
  const [{ width }, scale] = [useWindowDimensions(), useTextScale()];
  // A long name takes room from the short ones. Where they do not all fit, the icons grow in their place.
  const roomFor = (label: string): number => Math.max(TOUCH, label.length * LETTER_WIDTH * scale + 4);
  const labelled = sumBy(tabs, ({ label }) => roomFor(label)) <= width;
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
            style={[styles.tab, labelled && { minWidth: roomFor(label) }]}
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
