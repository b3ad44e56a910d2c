import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { asFailure } from '../api/failure';
import { reportError } from '../services/crashReports';
import { RADIUS, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const showDone = (text1: string): void => Toast.show({ type: 'success', text1, visibilityTime: 2500 });

export function showFailure(error: unknown): void {
  reportError(error);
  Toast.show({ type: 'error', text1: asFailure(error).message, visibilityTime: 8000 });
}

export const showNews = (text1: string, text2: string, onPress: () => void): void =>
  Toast.show({ type: 'info', text1, text2, onPress, visibilityTime: 5000 });

function Message({
  text1,
  text2,
  isVisible,
  onPress,
  hide,
  tone,
  icon,
}: ToastConfigParams<unknown> & { tone: Tone; icon: IconName }): ReactNode {
  const theme = useTheme();
  const { ink, wash } = theme.tones[tone];
  if (!isVisible) return null;
  const press = (): void => {
    hide();
    onPress();
  };
  // Narrow enough to leave the bar's Back button in reach.
  return (
    <Touchable onPress={press} style={{ width: '72%', maxWidth: 440 }}>
      <Row
        role="status"
        style={{
          padding: 10,
          borderRadius: RADIUS.control,
          borderWidth: 2,
          borderColor: ink,
          backgroundColor: wash,
          boxShadow: theme.buttonShadow,
        }}
      >
        <Icon name={icon} color={ink} />
        <Column gap={0} grow>
          <Text type="label">{text1}</Text>
          {text2 && (
            <Text type="small" muted numberOfLines={1}>
              {text2}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const config: ToastConfig = {
  success: (toast) => <Message {...toast} tone="good" icon="checkmark-circle" />,
  error: (toast) => <Message {...toast} tone="bad" icon="alert-circle" />,
  info: (toast) => <Message {...toast} tone="sky" icon="notifications" />,
};

export const ToastHost = (): ReactNode => <Toast config={config} topOffset={useSafeAreaInsets().top + 6} />;
