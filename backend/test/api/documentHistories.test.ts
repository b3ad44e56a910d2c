import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCar, join, newCompany } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const PLATES = ['H 1', 'H 2'];
const KINDS = [
  { type: 'insurance', title: null },
  { type: 'insurance', title: 'Breakdown' },
  { type: 'other', title: 'Permit' },
];
const day = (offset) => new Date(Date.UTC(2027, 5, 1 + offset)).toISOString().slice(0, 10);

function dice(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 3000 });
  const between = (least, most) => least + (numbers.pop() % (most - least + 1));
  return { between, oneIn: (odds) => between(1, odds) === 1, pick: (items) => items[between(0, items.length - 1)] };
}

/** Up to three terms of some kinds for each car, which meet, overlap a little or leave a gap, around today. */
function finalFacts({ between, oneIn }) {
  const series = PLATES.flatMap((plate) => KINDS.map((kind) => ({ plate, ...kind }))).filter(() => !oneIn(4));
  return series.flatMap((kind, index) => {
    let end = between(-220, -70);
    return Array.from({ length: between(1, 3) }, (_, place) => {
      const start = end + 1 + (oneIn(2) ? 0 : between(-5, 8));
      end = start + 100;
      const dates = { issuedOn: day(start), expiresOn: day(end) };
      return { ...kind, ...dates, number: `N${index}-${place}`, series: index, retired: oneIn(6) };
    });
  });
}

async function newOffice() {
  const admin = await newCompany(server);
  const driver = await join(admin, 'driver');
  await admin.patch('/company', { requiredVehicleDocuments: ['insurance'] });
  const cars = {};
  for (const plate of PLATES) cars[plate] = (await addCar(admin, plate, { driverIds: [driver.id] })).id;
  const row = (term) => [term.plate, term.type, term.title, term.number, term.issuedOn, term.expiresOn].join();
  return {
    admin,
    driver,
    add: (term) => admin.post('/documents', { ...term, ownerType: 'vehicle', ownerId: cars[term.plate] }),
    import: (terms) =>
      admin.post('/documents/import', ['plate,type,title,number,issuedOn,expiresOn', ...terms.map(row)].join('\n')),
    find: async ({ number }) => (await admin.list('/documents')).find((each) => each.number === number),
    remind: () => admin.post('/jobs/reminders'),
  };
}

async function enterDirectly(office, facts) {
  for (const { retired, ...term } of facts) {
    const { id } = await office.add(term);
    if (retired) await office.admin.patch(`/documents/${id}`, { retired });
  }
}

/** Reaches the same facts in any order and by any route, with mistakes that stand for a while and are reminded of. */
async function enterClumsily(office, facts, { between, oneIn, pick }) {
  const { admin } = office;
  const patch = async (term, changes) => admin.patch(`/documents/${(await office.find(term)).id}`, changes);
  const remove = async (term) => admin.delete(`/documents/${(await office.find(term)).id}`);
  const typo = () => {
    const end = between(-40, 140);
    return pick([pick(KINDS), { issuedOn: day(end - between(1, 300)), expiresOn: day(end) }]);
  };
  const truthOf = ({ type, title, issuedOn, expiresOn, retired }) => ({ type, title, issuedOn, expiresOn, retired });

  async function enter(term, typed) {
    const earlier = pick(facts.filter((other) => other.series === term.series && other.expiresOn < term.expiresOn));
    const old = earlier && (await office.find(earlier));
    const renewable = old && !old.successorId && !old.retired && old.expiresOn <= typed.expiresOn;
    if (renewable && !oneIn(4)) return admin.post(`/documents/${old.id}/renew`, typed);
    if (oneIn(3)) await office.import([{ ...typed, expiresOn: '2027-13-01' }]);
    return oneIn(2) ? office.import([typed]) : office.add({ ...typed, renews: pick([true, null]) });
  }

  const scripts = facts.map((term) => [
    () => enter(term, { ...term, ...(oneIn(3) && typo()) }),
    ...(oneIn(5) ? [() => remove(term), () => enter(term, term)] : []),
    ...(oneIn(3) ? [() => patch(term, pick([typo(), { retired: true }, { renews: false }]))] : []),
    () => patch(term, { ...truthOf(term), renews: null }),
  ]);
  for (const number of ['STRAY-1', 'STRAY-2']) {
    const like = pick(facts);
    const stray = { ...like, ...typo(), number };
    scripts.push([() => enter(like, stray), () => remove(stray)]);
  }
  for (let left = scripts; left.length > 0; left = scripts.filter((steps) => steps.length > 0)) {
    await pick(left).shift()();
    if (oneIn(4)) await office.remind();
  }
}

/** All that is worked out, with documents named by their numbers. */
async function outcome({ admin, driver, remind }) {
  await remind();
  const documents = await admin.list('/documents');
  const { items, counts, expiriesByMonth } = await admin.get('/documents/overview');
  const words = ({ title, body, refPath }) => `${title} ${body} ${refPath}`;
  const parts = {
    counts: [counts, expiriesByMonth],
    cover: items.map(({ ownerName, state, cells }) => ({ ownerName, state, cells })),
    terms: documents.map(({ id, predecessorId, successorFrom, watched, nextReminderOn }) =>
      [id, predecessorId, successorFrom, watched, nextReminderOn].join(),
    ),
    notices: (await driver.notices('document')).map(words),
    glovebox: (await driver.get('/glovebox')).items.map(({ id }) => id),
    coming: (await driver.get('/reminders')).items.flatMap(({ at, keys }) => keys.map((key) => `${at} ${key}`)),
  };
  const numberOf = (id) => documents.find((document) => document.id === id)?.number ?? 'a deleted document';
  const named = JSON.parse(JSON.stringify(parts).replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, numberOf));
  for (const list of ['terms', 'notices', 'glovebox', 'coming']) named[list].sort();
  return named;
}

const RUNS = Number(process.env.HISTORIES ?? 6);

test.each(Array.from({ length: RUNS }, (_, index) => index + 1))(
  'a history of mistakes ends as its final facts do, today and later (seed %i)',
  async (seed) => {
    const random = dice(seed);
    const facts = finalFacts(random);
    const [direct, clumsy] = [await newOffice(), await newOffice()];
    await enterDirectly(direct, facts);
    await enterClumsily(clumsy, facts, random);
    for (const later of [0, 25, 90]) {
      server.setTime(`${day(later)}T08:00Z`);
      const expected = await outcome(direct);
      expect(expected.terms).toHaveLength(facts.length);
      expect(await outcome(clumsy)).toEqual(expected);
    }
  },
);
