import type { LongWork } from '@corporate-car/domain/events';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useProgress } from '../api/progress';
import { Bar } from './Bar';
import { Hint } from './Text';

/** Mount it while the write is under way. Work that ends in one step shows nothing. */
export function WorkProgress({ name, doing }: { name: LongWork; doing: string }): ReactNode {
  const progress = useProgress(name);
  const [shown, setShown] = useState(false);
  if (progress && progress.done < progress.total && !shown) setShown(true);
  if (!progress || !shown) return null;
  return (
    <View style={{ gap: 8 }}>
      <Bar share={progress.done / progress.total} label={doing} />
      <Hint>{`${doing}: ${progress.done.toLocaleString()} of ${progress.total.toLocaleString()}`}</Hint>
    </View>
  );
}
