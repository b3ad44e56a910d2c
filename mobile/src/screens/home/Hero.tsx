import { formatDay } from '@corporate-car/domain/dates';
import { sentenceCase } from '@corporate-car/domain/words';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { pageStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { RADIUS, useTheme } from '../../theme';

export function Hero(): ReactNode {
  const theme = useTheme();
  const { user, company, today } = useAccount();
  const initials = user.displayName
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join('');
  return (
    <LinearGradient colors={theme.gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      <Row wrap spread gap={14} style={pageStyle('page')}>
        <Column gap={2} style={{ flexShrink: 1 }}>
          <Text type="overline" color={theme.onBar}>
            {formatDay(today, 'EEEE d MMMM')}
          </Text>
          <Text type="display" role="heading" color={theme.onBar}>
            {company.name}
          </Text>
        </Column>
        <Touchable
          aria-label={`Profile: ${user.displayName}`}
          onPress={() => go('Profile')}
          style={[styles.pill, { backgroundColor: theme.glass }]}
        >
          <View style={[styles.initials, { backgroundColor: theme.onBar }]}>
            <Text type="label" color={theme.gradients.hero[0]}>
              {initials.toUpperCase()}
            </Text>
          </View>
          <Column gap={0} style={{ flexShrink: 1 }}>
            <Text type="label" color={theme.onBar}>
              {user.displayName}
            </Text>
            <Text type="small" color={theme.onBar}>
              {sentenceCase(user.role)}
            </Text>
          </Column>
        </Touchable>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: 20, borderBottomLeftRadius: RADIUS.hero, borderBottomRightRadius: RADIUS.hero },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    padding: 6,
    paddingRight: 18,
    borderRadius: RADIUS.hero,
  },
  initials: {
    minWidth: 38,
    minHeight: 38,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
