import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useTheme, type Tone } from '../theme';

interface Props extends TextProps {
  type?: keyof typeof TYPE;
  muted?: boolean;
  tone?: Tone;
  color?: string;
  center?: boolean;
}

export function Text({ type = 'body', muted, tone, color, center, style, ...rest }: Props): ReactNode {
  const theme = useTheme();
  const ink = color ?? (tone ? theme.tones[tone].ink : muted ? theme.muted : theme.ink);
  return <NativeText {...rest} style={[styles[type], styles.shrink, { color: ink }, center && styles.center, style]} />;
}

export const Hint = ({ children }: { children: ReactNode }): ReactNode =>
  children ? (
    <Text type="small" muted>
      {children}
    </Text>
  ) : null;

const styles = StyleSheet.create({ ...TYPE, shrink: { flexShrink: 1 }, center: { textAlign: 'center' } });
