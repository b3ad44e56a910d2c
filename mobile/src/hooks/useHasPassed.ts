import { useEffect, useState } from 'react';

/** A longer timer fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Whether the device's clock has reached this time, in milliseconds. The component draws again when it does. */
export function useHasPassed(time: number): boolean {
  const [now, setNow] = useState(Date.now);
  const passed = now >= time;
  useEffect(() => {
    if (passed) return;
    const timer = setTimeout(() => setNow(time), Math.min(time - Date.now(), LONGEST_TIMER_MS));
    return () => clearTimeout(timer);
  }, [time, passed]);
  return passed;
}
