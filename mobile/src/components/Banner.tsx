import type { ReactNode } from 'react';
import { RADIUS, useTheme, type Tone } from '../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  title: string;
  text?: string | null;
  icon?: IconName;
  onPress?: () => unknown;
  onDismiss?: () => unknown;
  children?: ReactNode;
}

export function Banner({ tone, title, text, icon = 'notifications', onPress, onDismiss, children }: Props): ReactNode {
  const { ink, wash } = useTheme().tones[tone];
  const words = (
    <Row gap={10} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Icon name={icon} size={24} color={ink} />
      <Column gap={2} grow>
        <Text type="name" color={ink}>
          {title}
        </Text>
        <Hint>{text}</Hint>
      </Column>
      {onPress && !onDismiss && <Icon name="chevron-forward" size={18} color={ink} />}
    </Row>
  );
  return (
    <Column
      role="alert"
      gap={10}
      style={{ padding: 12, borderRadius: RADIUS.control, borderWidth: 2, borderColor: ink, backgroundColor: wash }}
    >
      <Row>
        {onPress ? (
          <Touchable onPress={onPress} style={{ flex: 1 }}>
            {words}
          </Touchable>
        ) : (
          words
        )}
        {onDismiss && <IconButton label="Dismiss" icon="close" color={ink} onPress={onDismiss} />}
      </Row>
      {children}
    </Column>
  );
}
