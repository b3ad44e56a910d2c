import { MAX_PAGE_SIZE, type Page } from '@corporate-car/domain/endpoint';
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
const POSITION = `${PREFIX}position`;
const SCHEDULED = `${PREFIX}scheduled`;

export type Push = Pick<Notification, 'title' | 'body' | 'refPath' | 'urgent'>;
type Scheduled = Pick<ReminderMoment, 'at' | 'keys'>;

/** The newest notices at the last look, and when the newest was made. Those alone may have been withdrawn since. */
interface LastLook {
  seen: string[];
  position?: string;
}

/** Kept in memory too, so that a hidden tab does not use up the banner of the one in front. */
let lastLookHere: LastLook | undefined;

async function lastLook(): Promise<LastLook | undefined> {
  const [seen, position] = await Promise.all([readValue<string[]>(SEEN), readValue<string>(POSITION)]);
  return lastLookHere ?? (seen && { seen, position });
}

async function rememberLook(newest: Notification[], before: LastLook | undefined): Promise<void> {
  const position = [newest[0]?.createdAt ?? '', before?.position ?? ''].sort().at(-1);
  lastLookHere = { seen: newest.map(({ id }) => id), position };
  await Promise.all([writeValue(SEEN, lastLookHere.seen), writeValue(POSITION, position)]);
}

/** Follows the list down to the last look, however far that is. Past its first page, a group comes as one row. */
async function noticesSince({ seen, position = '' }: LastLook, first: Page<Notification>): Promise<Notification[]> {
  const isSeen = ({ id }: Notification): boolean => seen.includes(id);
  const isOlder = ({ createdAt }: Notification): boolean => createdAt < position;
  const items = [...first.items];
  for (let cursor = first.nextCursor; cursor && !items.some(isSeen) && !items.some(isOlder);) {
    const page = await call(notificationEndpoints.list, { limit: MAX_PAGE_SIZE, folded: true, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  // A notice that was slow to commit turns up between those already seen.
  const oldestSeen = items.map(isSeen).lastIndexOf(true);
  return items.filter((notice, index) => !isSeen(notice) && (oldestSeen < 0 ? !isOlder(notice) : index < oldestSeen));
}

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
  const [before, page] = [await lastLook(), await call(notificationEndpoints.list, { limit: 30 })];
  const since = before ? await noticesSince(before, page) : [];
  await rememberLook(page.items, before);

  const shown = new Set((await shownByDevice()).flatMap(({ keys }) => keys));
  const fresh = since.filter((notice) => !notice.read && !shown.has(notice.key ?? '') && shouldAnnounce(notice, prefs));
  // Oldest first and accidents last, since a phone puts the last that it was given on top.
  fresh.reverse().sort((a, b) => Number(a.urgent) - Number(b.urgent));
  return [...groupBy(fresh, (notice) => notice.groupKey ?? notice.id).values()].map(([first, second]) =>
    second || first.groupSize > 1
      ? { title: groupTitle(first), body: `${first.title}, and more.`, refPath: '/notifications', urgent: false }
      : first,
  );
}

export const groupTitle = ({ category }: Notification): string =>
  category === 'document' ? 'Documents need renewing' : 'Maintenance is due';

export async function forgetNotices(): Promise<void> {
  lastLookHere = undefined;
  await inTurn(() => Promise.all([removeValuesUnder(PREFIX), clearDeviceNotifications()]));
}
