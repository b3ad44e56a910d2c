import type { LongWork, Progress } from '@corporate-car/domain/events';
import { useEffect, useState } from 'react';

const listeners = new Set<(progress: Progress) => void>();

export const announceProgress = (progress: Progress): void => listeners.forEach((listener) => listener(progress));

/** The server's latest word on this member's long work since the component was mounted. */
export function useProgress(name: LongWork): Progress | undefined {
  const [progress, setProgress] = useState<Progress>();
  useEffect(() => {
    const listener = (latest: Progress): void => void (latest.name === name && setProgress(latest));
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [name]);
  return progress;
}
