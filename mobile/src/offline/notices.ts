import { groupBy } from '@corporate-car/domain/lists';
import {
  notificationEndpoints,
  shouldAnnounce,
  type Notification,
  type NotifPrefs,
} from '@corporate-car/domain/notifications';
import type { ReminderMoment } from '@corporate-car/domain/reminders';
import { call } from '../api/http';
import { clearDeviceNotifications, scheduleOnDevice } from '../services/deviceNotifications';
import { readValue, removeValuesUnder, writeValue } from '../storage/values';

const PREFIX = 'notices:';
const SEEN = `${PREFIX}seen`;
const SCHEDULED = `${PREFIX}scheduled`;

export type Push = Pick<Notification, 'title' | 'body' | 'refPath' | 'urgent'>;
type Scheduled = Pick<ReminderMoment, 'at' | 'keys'>;

/** Kept in memory too, so that a hidden tab does not use up the banner of the one in front. */
let seenHere: string[] | undefined;

async function shownByDevice(): Promise<Scheduled[]> {
  return ((await readValue<Scheduled[]>(SCHEDULED)) ?? []).filter(({ at }) => Date.parse(at) <= Date.now()).slice(-60);
}

let lastChange: Promise<unknown> = Promise.resolve();

/** The phone's reminders change one set at a time, so that a sign-out also clears a set that was still being made. */
const inTurn = <T>(change: () => Promise<T>): Promise<T> => (lastChange = lastChange.then(change, change));

/** Replaces what the phone will show by itself, and remembers it so that the server's notice is not shown as well. */
export const scheduleReminders = (moments: ReminderMoment[]): Promise<void> =>
  inTurn(async () => {
    const shown = await shownByDevice();
    const coming = moments.filter(({ at }) => Date.parse(at) > Date.now());
    const scheduled = (await scheduleOnDevice(coming)) ? coming.map(({ at, keys }) => ({ at, keys })) : [];
    await writeValue(SCHEDULED, [...shown, ...scheduled]);
  });

/** The notices that have come since the last look and deserve a banner. A group makes one. */
export async function takeNewNotices(prefs: NotifPrefs): Promise<Push[]> {
  const { items } = await call(notificationEndpoints.list, { limit: 30 });
  const seen = seenHere ?? (await readValue<string[]>(SEEN));
  seenHere = items.map(({ id }) => id);
  await writeValue(SEEN, seenHere);
  if (!seen) return [];

  const shown = new Set((await shownByDevice()).flatMap(({ keys }) => keys));
  const oldestSeen = items.map(({ id }) => seen.includes(id)).lastIndexOf(true);
  const fresh = items
    .slice(0, oldestSeen < 0 ? undefined : oldestSeen)
    .filter(
      (notice) =>
        !seen.includes(notice.id) && !notice.read && !shown.has(notice.key ?? '') && shouldAnnounce(notice, prefs),
    );
  // Oldest first and accidents last, since a phone puts the last that it was given on top.
  fresh.reverse().sort((a, b) => Number(a.urgent) - Number(b.urgent));
  return [...groupBy(fresh, (notice) => notice.groupKey ?? notice.id).values()].map(([first, second]) =>
    second
      ? { title: groupTitle(first), body: `${first.title}, and more.`, refPath: '/notifications', urgent: false }
      : first,
  );
}

export const groupTitle = ({ category }: Notification): string =>
  category === 'document' ? 'Documents need renewing' : 'Maintenance is due';

export async function forgetNotices(): Promise<void> {
  seenHere = undefined;
  await inTurn(() => Promise.all([removeValuesUnder(PREFIX), clearDeviceNotifications()]));
}
