import { MINUTE_MS } from '@corporate-car/domain/dates';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The device's time, which moves on at each full minute and when the app comes back to the front. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function waitForNextMinute(): void {
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function tick(): void {
      clearTimeout(timer);
      setNow(Date.now());
      waitForNextMinute();
    }
    waitForNextMinute();
    const app = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      app.remove();
    };
  }, []);
  return now;
}
