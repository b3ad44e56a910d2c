import { MINUTE_MS } from '@corporate-car/domain/dates';
import * as Location from 'expo-location';

const RECENT_MS = 2 * MINUTE_MS;
const RETRY_MS = 3000;
/** `maximumAge` is for browsers, which would otherwise answer with a fix of any age. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: RECENT_MS };

export interface Position {
  lat: number;
  lng: number;
}

export const describePosition = ({ lat, lng }: Position): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/**
 * Gives a recent position at once if the device has one, and a fresh one however long that takes. Null means that there
 * is none so far: location is denied, or a try has failed. Returns a function that stops it.
 */
export function findPosition(onPosition: (position: Position | null) => void): () => void {
  let wanted = true;
  let known: Position | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function report(fix: Location.LocationObject | null): void {
    if (fix) known = { lat: fix.coords.latitude, lng: fix.coords.longitude };
    if (wanted) onPosition(known);
  }

  async function tryForFix(options: Location.LocationOptions): Promise<void> {
    const fix = await Location.getCurrentPositionAsync(options).catch(() => null);
    report(fix);
    // Android offers to switch location on, which is worth asking only once.
    if (!fix && wanted)
      timer = setTimeout(() => void tryForFix({ ...FRESH, mayShowUserSettingsDialog: false }), RETRY_MS);
  }

  async function start(): Promise<void> {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return report(null);
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }).catch(() => null);
    if (recent) report(recent);
    await tryForFix(FRESH);
  }

  start().catch(() => report(null));
  return () => {
    wanted = false;
    clearTimeout(timer);
  };
}
