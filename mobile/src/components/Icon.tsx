import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Gradient, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color ?? theme.muted} />
    </View>
  );
}

interface SquareProps {
  name: IconName;
  size?: number;
  /** A tint. Without one, the square has a gradient. */
  tone?: Tone;
  gradient?: Gradient;
}

export function IconSquare({ name, size = 40, tone, gradient = 'blue' }: SquareProps): ReactNode {
  const theme = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const icon = <Icon name={name} size={Math.round(size / 2)} color={tone ? theme.tones[tone].ink : theme.white} />;
  if (tone) return <View style={[shape, { backgroundColor: theme.tones[tone].wash }]}>{icon}</View>;
  return (
    <LinearGradient colors={theme.gradients[gradient]} start={[0, 0]} end={[1, 1]} style={shape}>
      {icon}
    </LinearGradient>
  );
}
