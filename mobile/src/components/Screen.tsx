import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Reading } from '../api/reading';
import { useKeyboardStart } from '../hooks/useKeyboardStart';
import { GUTTER, useTheme, useWide, WIDTH } from '../theme';
import { Alerts } from './Alerts';
import { IconButton, SmallButton, type Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Pending } from './States';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FrameProps {
  title: string;
  /** In the bar: as icons on a phone, and with their labels on a wide window. */
  actions?: (Required<Action> | false | undefined)[];
  /** The floating button on a phone, and the bar's last action on a wide window. */
  add?: Action | false;
  /** Home draws a hero in the bar's place. */
  bare?: boolean;
}

function BarAction({ label, icon, onPress }: Required<Action>): ReactNode {
  const theme = useTheme();
  return useWide() ? (
    <SmallButton label={label} icon={icon} onPress={onPress} />
  ) : (
    <IconButton label={label} icon={icon} color={theme.onBar} onPress={onPress} />
  );
}

/** Tabs have the tab bar under them, and nothing to go back to. */
const useIsTab = (): boolean => useNavigation().getState()?.type === 'tab';

/** The bar, the alerts that every screen shows, and room for the keyboard. */
export function Frame({ title, actions = [], add, bare, children }: FrameProps & { children: ReactNode }): ReactNode {
  const [theme, wide, insets, navigation, isTab] = [
    useTheme(),
    useWide(),
    useSafeAreaInsets(),
    useNavigation(),
    useIsTab(),
  ];
  const focused = useIsFocused();
  const bar = useKeyboardStart(focused);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const inBar = [...actions, wide && add && { ...add, icon: 'add' as const }];
  const sides = { paddingLeft: wide ? 0 : insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1, backgroundColor: theme.page }}>
      <View
        ref={bar}
        style={[sides, { paddingTop: insets.top, backgroundColor: bare ? theme.gradients.hero[0] : theme.bar }]}
      >
        {!bare && (
          <Row
            gap={wide ? 8 : 0}
            style={{ minHeight: wide ? 64 : 56, paddingLeft: isTab ? GUTTER : 4, paddingRight: wide ? GUTTER : 4 }}
          >
            {!isTab && (
              <IconButton label="Back" icon="arrow-back" color={theme.onBar} onPress={navigation.goBack} repeatable />
            )}
            <Text type="heading" role="heading" color={theme.onBar} numberOfLines={2} style={{ flex: 1 }}>
              {title}
            </Text>
            {inBar.map((action) => action && <BarAction key={action.label} {...action} />)}
          </Row>
        )}
      </View>
      {focused && <Alerts />}
      <View style={[sides, { flex: 1, marginBottom: isTab && !wide ? 0 : insets.bottom }]}>
        {children}
        {add && !wide && (
          <Touchable
            aria-label={add.label}
            onPress={add.onPress}
            style={[styles.add, { backgroundColor: theme.brand, boxShadow: theme.buttonShadow }]}
          >
            <Icon name="add" size={30} color={theme.onBrand} />
          </Touchable>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export const pageStyle = (width: keyof typeof WIDTH): ViewStyle => ({
  width: '100%',
  maxWidth: WIDTH[width],
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
});

/** Keeps the last row clear of the floating button. */
export const FOOT = 90;

export function usePullToRefresh(
  reload: Reading<unknown>['reload'] | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh(): Promise<void> {
    setRefreshing(true);
    await reload?.();
    setRefreshing(false);
  }
  return reload && <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

interface ScreenProps extends FrameProps {
  width?: keyof typeof WIDTH;
  reload?: Reading<unknown>['reload'];
  hero?: ReactNode;
  /** Stays in place under what scrolls. */
  foot?: ReactNode;
}

export function Screen({
  width = 'form',
  reload,
  hero,
  foot,
  children,
  ...frame
}: ScreenProps & { children: ReactNode }): ReactNode {
  return (
    <Frame {...frame} bare={Boolean(hero)}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={usePullToRefresh(reload)}>
        {hero}
        <View style={[pageStyle(width), { gap: 12, paddingTop: GUTTER, paddingBottom: frame.add ? FOOT : 24 }]}>
          {children}
        </View>
      </ScrollView>
      {foot}
    </Frame>
  );
}

/** What a screen shows until its record is there. */
export const PendingScreen = ({ title, reading }: { title: string; reading: Reading<unknown> }): ReactNode => (
  <Screen title={title}>
    <Pending reading={reading} />
  </Screen>
);

const styles = StyleSheet.create({
  add: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 58,
    height: 58,
    borderRadius: 29,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
