import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import ICAL from 'ical.js';

// A line may have 75 bytes, and the library does not count the space that starts a folded one.
ICAL.foldLength = 74;

interface CalendarEvent {
  uid: string;
  sequence: number;
  when: { day: string } | { start: Date; end: Date };
  summary: string;
  location?: string;
  url: string;
  /** In milliseconds before the start. */
  alarms: number[];
}

/** jCal, as in RFC 7265. */
type Property = [name: string, parameters: object, type: string, value: string | number];
type Component = [name: string, properties: Property[], components: Component[]];

/** The library escapes only one kind of line break. */
const text = (name: string, value: string): Property => [name, {}, 'text', value.replace(/\r\n?/g, '\n')];
const instant = (name: string, at: Date): Property => [name, {}, 'date-time', `${at.toISOString().slice(0, 19)}Z`];

const alarm = (summary: string, msBefore: number): Component => [
  'valarm',
  [
    text('action', 'DISPLAY'),
    ['trigger', {}, 'duration', ICAL.Duration.fromSeconds(-msBefore / 1000).toString()],
    text('description', summary),
  ],
  [],
];

function event(now: Date, { uid, sequence, when, summary, location, url, alarms }: CalendarEvent): Component {
  const times: Property[] =
    'day' in when ? [['dtstart', {}, 'date', when.day]] : [instant('dtstart', when.start), instant('dtend', when.end)];
  return [
    'vevent',
    [
      text('uid', uid),
      ['sequence', {}, 'integer', sequence],
      instant('dtstamp', now),
      ...times,
      text('summary', summary),
      ...(location ? [text('location', location)] : []),
      ['url', {}, 'uri', url],
    ],
    alarms.map((msBefore) => alarm(summary, msBefore)),
  ];
}

/** The name and the interval come twice: as RFC 7986 has them, and as older calendars read them. */
const HEADER: Property[] = [
  text('version', '2.0'),
  text('prodid', '-//Corporate Car//Feed//EN'),
  ['name', {}, 'unknown', 'Corporate Car'],
  ['x-wr-calname', {}, 'unknown', 'Corporate Car'],
  ['refresh-interval', {}, 'duration', 'PT1H'],
  ['x-published-ttl', {}, 'unknown', 'PT1H'],
];

const EVENTS_IN_A_TURN = 100;

/** A fleet's calendar takes long to write, so other requests get their turns in between. */
export async function iCalendar(now: Date, events: CalendarEvent[]): Promise<string> {
  let written = '';
  for (const some of chunk(events, EVENTS_IN_A_TURN)) {
    written += some.map((each) => ICAL.stringify(event(now, each))).join('');
    await nextTurn();
  }
  return ICAL.stringify(['vcalendar', HEADER, []]).replace('END:VCALENDAR', (end) => written + end);
}
