import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from '../theme';

/** `share` runs from 0 to 1. */
export function Bar({ share, label, tone = 'brand' }: { share: number; label: string; tone?: Tone }): ReactNode {
  const theme = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      role="meter"
      aria-label={label}
      aria-valuenow={percent}
      style={{ height: 8, borderRadius: 4, backgroundColor: theme.line }}
    >
      <View
        style={{
          width: `${percent}%`,
          minWidth: 8,
          height: 8,
          borderRadius: 4,
          backgroundColor: theme.tones[tone].ink,
        }}
      />
    </View>
  );
}
