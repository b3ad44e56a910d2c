import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { addCar, newCompany } from '../support/fleet';
import { ownServer } from '../support/server';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const iso = (dayNumber) => new Date(dayNumber * DAY).toISOString().slice(0, 10);

/** What the rules ask for, in whole day numbers, sharing no code with the product. */
function modelRun(papers, today, hour) {
  return papers.flatMap((paper) => {
    const { successor, expires } = paper;
    const silent = paper.retired || (successor && (successor.from <= expires + 1 || successor.from <= today));
    const due = [30, 7, 0].filter((stage) => stage >= expires - today && !paper.sent.includes(`${expires} ${stage}`));
    if (hour < 8 || silent || due.length === 0) return [];
    paper.sent.push(...due.map((stage) => `${expires} ${stage}`));
    return `${paper.id} ${expires - today}`;
  });
}

function daysLeftIn({ body }) {
  const [, days = 0, ago] = /(\d+) days?( ago)?/.exec(body) ?? [];
  return ago ? -days : Number(days);
}

test.each([
  ['Pacific/Auckland', 1],
  ['Asia/Kolkata', 2],
  ['Europe/Berlin', 3],
  ['America/Los_Angeles', 4],
])('two years of edits, renewals and outages in %s miss no reminder and double none', async (timeZone, seed) => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  const between = (least, most) => least + (numbers.pop() % (most - least + 1));
  const server = await ownServer();
  const admin = await newCompany(server, { timeZone });
  const owner = { ownerType: 'vehicle', ownerId: (await addCar(admin, 'SIM 1')).id, type: 'insurance', renews: false };
  const term = ({ from, expires }) => ({
    number: 'P',
    issuedOn: '2020-01-01',
    validFrom: iso(from),
    expiresOn: iso(expires),
  });
  const [papers, expected] = [[], []];

  async function act(today) {
    const current = papers.filter((paper) => !paper.successor && !paper.retired && paper.expires > today - 20);
    const [paper, choice] = [current[between(0, 99) % current.length], between(1, 10)];
    if (!paper || choice <= 4) {
      const added = { from: today - 100, expires: today + between(-3, 90), sent: [] };
      papers.push({ ...added, id: (await admin.post('/documents', { ...owner, ...term(added) })).id });
    } else if (choice <= 6) {
      const expires = Math.max(paper.from, paper.old?.expires ?? 0, paper.expires + between(-1, 1) * between(1, 25));
      await admin.patch(`/documents/${paper.id}`, { expiresOn: iso(expires) });
      paper.expires = expires;
    } else if (choice <= 9) {
      const next = { from: paper.expires + between(-2, 4), expires: paper.expires + between(20, 120), sent: [] };
      papers.push(
        (paper.successor = {
          ...next,
          old: paper,
          id: (await admin.post(`/documents/${paper.id}/renew`, term(next))).id,
        }),
      );
    } else {
      paper.retired = (await admin.patch(`/documents/${paper.id}`, { retired: true })).retired;
      if (paper.old && (today < paper.from || today <= paper.old.expires)) paper.old.successor = undefined;
    }
  }

  const start = server.now.getTime();
  for (
    let now = start;
    now < start + 730 * DAY;
    now += between(1, 30) === 1 ? between(3, 25) * DAY : between(1, 40) * HOUR
  ) {
    server.setTime(now);
    const [day, time] = new Date(now).toLocaleString('sv', { timeZone }).split(' ');
    const today = Date.parse(day) / DAY;
    if (between(1, 4) === 1) await act(today);
    await Promise.all(Array.from({ length: between(1, 2) }, () => server.runJob()));
    expected.push(...modelRun(papers, today, parseInt(time)).map((notice) => `${server.now.toISOString()} ${notice}`));
  }

  // Withdrawn ones too, which no list shows.
  const notices = await server.work.db.rows(sql`SELECT iso(created_at) AS at, ref_path, body FROM notifications`);
  const sent = notices.map((notice) => `${notice.at} ${notice.ref_path.slice(-36)} ${daysLeftIn(notice)}`);
  expect(expected.length).toBeGreaterThan(100);
  expect(sent.sort()).toEqual(expected.sort());
});
