import { expect, test } from 'vitest';
import { addDays } from '../src/dates';
import { comingMoments } from '../src/reminders';

const paper = (id, expiresOn, remindedStages = []) => ({
  id,
  expiresOn,
  remindedStages,
  type: 'insurance',
  title: null,
  ownerName: 'AB 123 C',
});
const visit = { id: 'v', number: 1, plate: 'AB 123 C', workshop: null, slotAt: '2027-06-03T07:00:00.000Z' };
const moments = (given) =>
  comingMoments({
    documents: [],
    visits: [],
    prefs: {},
    now: new Date('2027-06-01T08:00Z'),
    timeZone: 'Europe/Berlin',
    ...given,
  });

test('a phone schedules the stages still to come, at 08:00 company time in summer and in winter', () => {
  const documents = [paper('a', '2027-06-20', [30]), paper('b', '2027-11-05')];
  expect(moments({ documents }).map(({ at }) => at.slice(5, 16))).toEqual([
    '06-13T06:00',
    '06-20T06:00',
    '10-06T06:00',
    '10-29T06:00',
    '11-05T07:00',
  ]);
});

test('documents that fall due together make one moment, and only the soonest 60 are kept', () => {
  const documents = Array.from({ length: 200 }, (_, index) => paper(`d${index}`, addDays('2027-08-01', index >> 1)));
  const scheduled = moments({ documents, visits: [visit] });
  expect(scheduled).toHaveLength(60);
  expect(scheduled.slice(0, 2)).toMatchObject([
    { refPath: '/service-requests/v' },
    { refPath: '/documents', keys: { length: 2 } },
  ]);
});

test('a category that is switched off schedules nothing', () => {
  const both = { documents: [paper('a', '2027-12-01')], visits: [visit] };
  expect([
    moments({ ...both, prefs: { document: false } }).length,
    moments({ ...both, prefs: { maintenance: false } }).length,
  ]).toEqual([1, 3]);
});
