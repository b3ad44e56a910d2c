import type { DeviceNotice } from './deviceNotifications';

let onTap: ((refPath: string) => void) | undefined;

export const mayNotify = async (): Promise<boolean> => window.Notification?.permission === 'granted';

/** Browsers want the question to follow a click. */
export async function askToNotify(when: 'at start' | 'on request'): Promise<boolean> {
  if (when === 'on request') await window.Notification?.requestPermission();
  return mayNotify();
}

/** A closed tab cannot show anything. */
export const CAN_SCHEDULE = false;
export const scheduleOnDevice = async (): Promise<boolean> => false;
export const clearDeviceNotifications = async (): Promise<void> => {};

export async function showOnDevice({ title, body, refPath }: DeviceNotice): Promise<void> {
  if (!(await mayNotify())) return;
  new Notification(title, { body, tag: refPath }).onclick = () => {
    window.focus();
    onTap?.(refPath);
  };
}

export function onNotificationTap(open: (refPath: string) => void): () => void {
  onTap = open;
  return () => (onTap = undefined);
}
