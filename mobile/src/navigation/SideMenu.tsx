import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, IconSquare } from '../components/Icon';
import { Column, Row } from '../components/Layout';
import { Count } from '../components/Tag';
import { Hint, Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useAccount } from '../hooks/useAccount';
import { MENU_WIDTH, RADIUS, useTextScale, useTheme } from '../theme';
import { go, navigator } from './go';
import { outlined, useModules, type Module } from './modules';
import { ROUTES, type RouteName } from './routes';

/** A module starts a fresh trail over the tabs. */
function open({ name, isTab }: Module): void {
  if (isTab) go(name);
  else
    navigator.dispatch(({ routes: [tabs] }) =>
      CommonActions.reset({ index: 1, routes: [{ name: 'Tabs', key: tabs?.key }, { name }] }),
    );
}

/** Screens whose address does not start with that of their module. */
const PART_OF: Partial<Record<RouteName, RouteName>> = { Readings: 'Vehicles' };

const subjectOf = (name: RouteName): string | undefined => ROUTES[PART_OF[name] ?? name].path.split('/')[0];

/** Marks the module that the last screen of the trail belongs to. */
export function SideMenu({ trail }: { trail: RouteName[] }): ReactNode {
  const [theme, modules, { company }] = [useTheme(), useModules(), useAccount()];
  const current = trail
    .flatMap((name) => modules.find((module) => subjectOf(module.name) === subjectOf(name))?.name ?? [])
    .at(-1);
  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'left', 'bottom']}
      style={{
        width: MENU_WIDTH * useTextScale(),
        borderRightWidth: 1,
        borderColor: theme.line,
        backgroundColor: theme.card,
      }}
    >
      <Row gap={10} style={{ minHeight: 64, paddingHorizontal: 16 }}>
        <IconSquare name="car-sport" />
        <Column gap={0} grow>
          <Text type="name">Corporate Car</Text>
          <Hint>{company.name}</Hint>
        </Column>
      </Row>
      <ScrollView contentContainerStyle={{ padding: 8 }}>
        {modules.map((module) => {
          const active = module.name === current;
          const ink = active ? theme.onBrand : theme.ink;
          return (
            <Touchable
              key={module.name}
              aria-current={active}
              onPress={() => open(module)}
              style={[styles.item, active && { backgroundColor: theme.brand }]}
            >
              <Icon name={active ? module.icon : outlined(module.icon)} color={active ? ink : theme.muted} />
              <Text type="label" color={ink} style={{ flex: 1 }}>
                {module.label}
              </Text>
              <Count count={module.count} />
            </Touchable>
          );
        })}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, borderRadius: RADIUS.row },
});
