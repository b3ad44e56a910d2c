import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '../theme';
import { isSecondClick } from './doubleClick';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** Takes each click of a quick series, as an arrow that pages does. To any other control a double click is one. */
  repeatable?: boolean;
}

export function Touchable({ role = 'button', onPress, style, repeatable, ...rest }: Props): ReactNode {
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
      onPress={(event) => (!isSecondClick(event) || repeatable) && onPress()}
      style={({ pressed }) => [{ minHeight: TOUCH, opacity: rest.disabled ? 0.5 : pressed ? 0.8 : 1 }, style]}
    />
  );
}
