import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 400, points: 24 };

interface Press {
  pageX?: number;
  pageY?: number;
  /** For a browser's click, its place in a series, by the system's own measure. Taps go by time and place. */
  detail?: number;
  pointerType?: string;
}

let last = { at: 0, x: 0, y: 0 };

/**
 * Whether a press is the second half of a double click or tap. That half is meant for what the first one hit, which
 * has done its job, and which may have made way for another control.
 */
export function isSecondClick(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y, detail, pointerType }: Press = event?.nativeEvent ?? {};
  if (x === undefined || y === undefined) return false;
  const at = Date.now();
  const follows = Math.abs(at - last.at) < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points;
  const second = detail === undefined || pointerType === 'touch' ? follows : detail > 1;
  if (!second) last = { at, x, y };
  return second;
}
