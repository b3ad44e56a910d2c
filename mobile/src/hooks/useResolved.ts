import { useEffect, useEffectEvent, useState } from 'react';

/** What `load` gives for `key`: undefined while it works, and null if it fails. */
export function useResolved<T>(key: unknown, load: () => Promise<T | undefined>): T | null | undefined {
  const [outcome, setOutcome] = useState<{ key: unknown; value: T | null }>();
  const start = useEffectEvent(load);
  useEffect(() => {
    let wanted = true;
    void start()
      .catch(() => null)
      .then((value = null) => wanted && setOutcome({ key, value }));
    return () => void (wanted = false);
  }, [key]);
  return outcome && outcome.key === key ? outcome.value : undefined;
}
