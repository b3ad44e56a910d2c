import * as Location from 'expo-location';

const LONGEST_WAIT_MS = 5000;

export interface Position {
  lat: number;
  lng: number;
}

export const describePosition = ({ lat, lng }: Position): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Null when location is denied, switched off, or slow. */
export async function currentPosition(): Promise<Position | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => setTimeout(resolve, LONGEST_WAIT_MS, null)),
    ]);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    return null;
  }
}
