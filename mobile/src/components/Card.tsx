import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, useTextScale, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => unknown;
  stripe?: Tone;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, stripe, style, testID }: CardProps): ReactNode {
  const theme = useTheme();
  const look = [
    {
      gap: 10,
      padding: 14,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: theme.line,
      backgroundColor: theme.card,
      boxShadow: theme.cardShadow,
    },
    stripe && { borderLeftWidth: 5, borderLeftColor: theme.tones[stripe].ink },
    style,
  ];
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <Column testID={testID} style={look}>
      {children}
    </Column>
  );
}

interface HeadingProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  action?: Action | false;
  tag?: ReactNode;
}

export function Heading({ icon, title, subtitle, action, tag }: HeadingProps): ReactNode {
  const leastWidth = 170 * useTextScale();
  return (
    <Row wrap spread>
      <Row gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: tag ? 'auto' : leastWidth }}>
        <IconSquare name={icon} tone="brand" />
        <Column gap={0} grow>
          <Text type="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Hint>{subtitle}</Hint>
        </Column>
      </Row>
      {tag}
      {action && <Button {...action} look="plain" small />}
    </Row>
  );
}

export function Section({ children, ...heading }: HeadingProps & { children?: ReactNode }): ReactNode {
  return (
    <Card style={{ padding: 18, gap: 14 }}>
      <Heading {...heading} />
      {children}
    </Card>
  );
}
