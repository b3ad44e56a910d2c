import { addDays } from '@corporate-car/domain/dates';
import { expect, test } from 'vitest';
import { seeded } from '../support/random';
import { addCar, join, newCompany } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const DAYS = 200;
const dayAt = (offset) => addDays('2026-11-01', offset);
const SEEDS = Array.from({ length: Number(process.env.HISTORIES ?? 8) }, (_, index) => index + 1);

/** What is true of two cars in the end. Some figures are wrong and stay so, so that there is something to hold. */
function finalFacts(random) {
  const days = random.shuffled(Array.from({ length: 12 }, (_, index) => 8 + index * 15));
  return [0, 1].map((car) => {
    const [first, perDay] = [10_000 + car * 6000, random.between(40, 160)];
    const kmOn = (day, hour = 12) => first + Math.round(perDay * (day + hour / 24));
    const figure = (day, hour) => (random.chance(0.15) ? random.pick([10, 0.8, 1.1]) : 1) * kmOn(day, hour);
    const timed = (kind) => (day, index) => {
      const hour = kind === 'request' ? 18 : 6 + index;
      return { kind, km: Math.round(figure(day, hour)), takenAt: `${dayAt(day)}T${String(hour).padStart(2, '0')}:00` };
    };
    const plans = [
      { name: 'Oil', everyKm: Math.round(perDay * random.between(60, 210)) },
      { name: 'Brakes', everyKm: 20_000, everyMonths: random.between(4, 8), lastDoneOn: dayAt(days[1]) },
    ];
    const services = [days[0], days[5]].map((day) => ({
      kind: 'service',
      date: dayAt(day),
      km: random.chance(0.8) ? Math.round(figure(day, 12)) : null,
      plans: plans.filter(() => random.chance(0.4)).map(({ name }) => name),
    }));
    const readings = [...days.slice(0, 4), DAYS - 2].map(timed('reading'));
    const request = { ...timed('request')(days[6]), plans: random.chance(0.3) ? ['Oil'] : [] };
    return { plate: `CAR ${car}`, first, plans, entries: [...services, ...readings, request] };
  });
}

/** A company, and the calls that enter, change and take back each kind of fact. */
async function newOffice() {
  server.setTime(`${dayAt(0)}T08:00Z`);
  const manager = await newCompany(server);
  const driver = await join(manager, 'driver');
  const planIds = (car, names) => names.map((name) => car.planIds[name]).filter(Boolean);
  const kinds = {
    reading: {
      path: '/odometer-readings',
      add: (car, { km, takenAt }) => driver.post(`/vehicles/${car.id}/odometer-readings`, { km, takenAt }),
      edit: (path, _, { km }) => manager.patch(path, { km }),
      remove: (path) => manager.post(`${path}/void`),
    },
    service: {
      path: '/expenses',
      add: (car, entry) => manager.post('/expenses', { ...serviceOf(car, entry), amountMinor: 100 }),
      edit: (path, car, entry) => manager.patch(path, serviceOf(car, entry)),
      remove: (path) => manager.delete(path),
    },
    request: {
      path: '/service-requests',
      add: (car, { km, takenAt, plans }) =>
        driver.post('/service-requests', {
          vehicleId: car.id,
          type: 'maintenance',
          description: 'As planned',
          odometerKm: km,
          takenAt,
          preferredDate: dayAt(DAYS),
          planIds: planIds(car, plans),
        }),
      edit: (path, _, { km }) => driver.patch(path, { odometerKm: km }),
      remove: (path) => driver.delete(path),
    },
  };
  const serviceOf = (car, { date, km, plans }) => ({
    vehicleId: car.id,
    category: 'service',
    date,
    odometerKm: km,
    planIds: planIds(car, plans),
  });
  const addPlan = async (car, plan) =>
    (car.planIds[plan.name] = (await manager.post('/maintenance-plans', { ...plan, vehicleId: car.id })).id);
  return { manager, driver, kinds, addPlan };
}

async function outcome({ manager, driver }) {
  await server.runJob();
  const pick = (rows, ...names) => rows.map((row) => names.map((name) => row[name]).join(' ')).sort();
  const { maintenance, counters } = await manager.get('/home');
  return {
    vehicles: pick(await manager.list('/vehicles'), 'plate', 'odometerKm', 'odometerAt', 'maxKmPerDay'),
    held: pick(await manager.list('/odometer-readings/held'), 'plate', 'km'),
    plans: pick(await manager.list('/maintenance-plans'), 'plate', 'name', 'state', 'dueKm', 'dueOn', 'forecastOn'),
    counters: [maintenance.duePlans, maintenance.heldReadings, counters],
    alerts: [
      pick(await manager.notices('maintenance'), 'title', 'body'),
      pick(await driver.notices('maintenance'), 'title', 'body'),
    ],
  };
}

async function enterDirectly(facts) {
  const office = await newOffice();
  const cars = [];
  for (const { plate, first, plans } of facts) {
    const car = {
      ...(await addCar(office.manager, plate, { odometerKm: first, driverIds: [office.driver.id] })),
      planIds: {},
    };
    await office.addPlan(car, plans[0]);
    cars.push(car);
  }
  server.setTime(`${dayAt(DAYS)}T09:00Z`);
  for (const [index, { plans, entries }] of facts.entries()) {
    await office.addPlan(cars[index], plans[1]);
    for (const entry of entries) await office.kinds[entry.kind].add(cars[index], entry);
  }
  return outcome(office);
}

/** The steps by which one fact gets on file, by way of a mistake or not. */
function detour(random, { manager, kinds }, cars, car, entry) {
  const { path, add, edit, remove } = kinds[entry.kind];
  const other = cars.find((each) => each !== car);
  const typo = { ...entry, km: Math.round((entry.km ?? 9000) * random.pick([10, 0.1, 1.2, 0.95])) + 1 };
  const moved = entry.kind === 'service' ? { ...entry, date: dayAt(random.between(1, DAYS)) } : typo;
  let record;
  const enter = (on, values) => async () => (record = `${path}/${(await add(on, values)).id}`);
  const mend = () => edit(record, car, entry);
  const undo = () => remove(record);
  const accept = async () => {
    const held = await manager.list('/odometer-readings/held');
    const own = held.find(({ km, vehicleId }) => km === typo.km && vehicleId === car.id);
    if (own) await manager.post(`/odometer-readings/${own.id}/accept`);
  };
  return random.pick([
    [enter(car, entry)],
    [enter(car, typo), mend],
    [enter(car, typo), accept, mend],
    [enter(car, typo), accept, undo, enter(car, entry)],
    [enter(car, moved), mend],
    [enter(other, entry), ...(entry.kind === 'service' ? [mend] : [undo, enter(car, entry)])],
  ]);
}

/** Mistakes about the car itself and its plans, each put right again. */
function secondThoughts(random, { manager, addPlan }, car, [oil]) {
  const plan = (name) => `/maintenance-plans/${car.planIds[name]}`;
  const vehicle = `/vehicles/${car.id}`;
  const voidCorrection = async () => {
    const { id } = (await manager.list(`${vehicle}/odometer-readings`)).find(({ km }) => km === 7);
    await manager.post(`/odometer-readings/${id}/void`);
  };
  return [
    [() => manager.patch(plan('Oil'), { everyKm: 500 }), () => manager.patch(plan('Oil'), { everyKm: oil.everyKm })],
    [() => addPlan(car, { name: 'Spare', everyKm: 1, lastDoneKm: 0 }), () => manager.delete(plan('Spare'))],
    [async () => (await manager.patch(vehicle, { odometerKm: 7 }), voidCorrection())],
  ].filter(() => random.chance(0.6));
}

async function enterWithMistakes(random, facts) {
  const office = await newOffice();
  const { manager, driver } = office;
  const entered = facts.map(({ first }) => first * random.pick([1, 10, 0.1]));
  const rows = facts.map(({ plate }, index) => `${plate},VW,Golf,2020,${entered[index]},${driver.email}`);
  const csv = (lines) => ['plate,make,model,year,km,e-mail', ...lines].join('\n');
  await manager.post('/vehicles/import', csv([random.pick(rows)]));
  await manager.post('/vehicles/import', csv(random.shuffled(rows)));
  const cars = (await manager.list('/vehicles')).map((car) => ({ ...car, planIds: {} }));
  for (const [index, car] of cars.entries()) {
    await office.addPlan(car, facts[index].plans[0]);
    await manager.patch(`/vehicles/${car.id}`, { odometerKm: facts[index].first, mistakenKm: entered[index] });
  }

  server.setTime(`${dayAt(DAYS)}T09:00Z`);
  for (const [index, car] of cars.entries()) await office.addPlan(car, facts[index].plans[1]);
  const threads = facts.flatMap(({ entries, plans }, index) => [
    ...entries.map((entry) => detour(random, office, cars, cars[index], entry)),
    ...secondThoughts(random, office, cars[index], plans),
  ]);
  for (const thread of random.shuffled(threads.flatMap((steps) => steps.map(() => steps)))) await thread.shift()();
  return outcome(office);
}

test.each(SEEDS)('history %i of typos, edits, deletions and voids ends as its final facts do', async (seed) => {
  const random = seeded(seed);
  const facts = finalFacts(random);
  expect(await enterWithMistakes(random, facts)).toEqual(await enterDirectly(facts));
});
