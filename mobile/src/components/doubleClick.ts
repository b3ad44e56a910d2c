import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 400, points: 24 };

interface Press {
  pageX?: number;
  pageY?: number;
  /** In a browser, the count of clicks in a row, by the system's own measure. */
  detail?: number;
  pointerType?: string;
  type?: string;
}

let last = { at: 0, x: 0, y: 0 };

/**
 * Whether a press is the second half of a double click or tap. That half is meant for what the first one hit, which
 * has done its job, and which may have made way for another control.
 */
export function isSecondClick(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y, detail = 0, pointerType, type }: Press = event?.nativeEvent ?? {};
  if (detail > 1) return true;
  if (x === undefined || y === undefined || pointerType === 'mouse' || pointerType === '' || type === 'mouseup')
    return false;
  const at = Date.now();
  if (Math.abs(at - last.at) < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points) return true;
  last = { at, x, y };
  return false;
}
