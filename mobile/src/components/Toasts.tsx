import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { asFailure } from '../api/failure';
import { describeTold, toldIn } from '../api/told';
import { reportError } from '../services/crashReports';
import { RADIUS, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Message {
  /** A message replaces only one of its own kind, so news hides neither an answer to the user nor an accident. */
  kind: 'answer' | 'news' | 'alarm';
  tone: Tone;
  icon: IconName;
  seconds: number;
  title: string;
  body?: string;
  onPress?: () => void;
}

// The library shows one toast at a time, so that toast holds all the messages.
const shown = new Map<Message['kind'], Message>();

const redraw = (): void => (shown.size > 0 ? Toast.show({ props: [...shown.values()] }) : Toast.hide());

function show(message: Message): void {
  shown.set(message.kind, message);
  redraw();
}

function dismiss(message: Message): void {
  if (shown.get(message.kind) === message) shown.delete(message.kind);
  redraw();
}

/** Given the server's answer, it adds whom that says were told. */
export function showDone(title: string, answer?: unknown): void {
  const body = describeTold(answer);
  const tone = toldIn(answer)?.unreached.length ? 'caution' : 'good';
  const seconds = tone === 'caution' ? 8 : title.length > 40 ? 6 : body ? 4 : 2.5;
  show({ kind: 'answer', tone, icon: 'checkmark-circle', seconds, title, body });
}

export function showFailure(error: unknown): void {
  reportError(error);
  show({ kind: 'answer', tone: 'bad', icon: 'alert-circle', seconds: 8, title: asFailure(error).message });
}

export const showNews = (title: string, body: string, onPress: () => void): void =>
  show({ kind: 'news', tone: 'sky', icon: 'notifications', seconds: 5, title, body, onPress });

export const showAlarm = (title: string, body: string, onPress: () => void): void =>
  show({ kind: 'alarm', tone: 'bad', icon: 'warning', seconds: 8, title, body, onPress });

function MessageBox({ message }: { message: Message }): ReactNode {
  const theme = useTheme();
  const { ink, wash } = theme.tones[message.tone];
  useEffect(() => {
    const timer = setTimeout(() => dismiss(message), message.seconds * 1000);
    return () => clearTimeout(timer);
  }, [message]);
  const press = (): void => {
    dismiss(message);
    message.onPress?.();
  };
  // Narrow enough to leave the bar's Back button in reach.
  return (
    <Touchable onPress={press} style={{ width: '72%', maxWidth: 440, marginBottom: 6 }}>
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
        <Icon name={message.icon} color={ink} />
        <Column gap={0} grow>
          <Text type="label">{message.title}</Text>
          {!!message.body && (
            <Text type="small" muted numberOfLines={message.kind === 'answer' ? undefined : 1}>
              {message.body}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const config: ToastConfig = {
  messages: ({ isVisible, props }: ToastConfigParams<Message[]>) =>
    isVisible && props.map((message) => <MessageBox key={message.kind} message={message} />),
};

export const ToastHost = (): ReactNode => (
  <Toast
    config={config}
    type="messages"
    autoHide={false}
    onHide={() => shown.clear()}
    topOffset={useSafeAreaInsets().top + 6}
  />
);
