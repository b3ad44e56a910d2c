import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ role = 'button', onPress, style, ...rest }: Props): ReactNode {
  // In a browser, Space presses only buttons by itself.
  const keys = role !== 'button' && {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keys}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [{ minHeight: TOUCH, opacity: rest.disabled ? 0.5 : pressed ? 0.8 : 1 }, style]}
    />
  );
}
