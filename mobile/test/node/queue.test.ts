import { httpCall } from '@corporate-car/domain/endpoint';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { addCar, newFleet } from '../../../backend/test/support/fleet';
import { useServer } from '../../../backend/test/support/server';
import { OFFLINE } from '../../src/api/failure';
import { SendQueue } from '../../src/offline/queue';

const server = useServer();

/** The app's queue, on a link to the real server where `nextFault` decides what becomes of each call. */
function phoneOf(driver, nextFault, retryDelay = 0) {
  const phone = {
    disk: new Map(),
    queue: undefined,
    items: () => [...phone.disk.values()].map((text) => JSON.parse(text)),
  };
  onTestFinished(() => phone.queue.stop());

  function launch() {
    let dead = false;
    const forever = new Promise(() => {});
    const alive = (work) => async (given) => (dead ? forever : work(given));
    async function overLink(what, send) {
      const fault = dead ? 'stalls' : nextFault(what);
      if (fault === 'stalls') return forever;
      if (fault === 'request lost') throw OFFLINE;
      if (fault === '503') throw { status: 503 };
      if (fault === '507') throw { status: 507, message: 'The server is full.' };
      const answer = await send();
      if (dead) return forever;
      if (fault === 'reply lost') throw OFFLINE;
      if (fault !== 'killed') return answer;
      dead = true;
      launch();
      return forever;
    }
    phone.queue = new SendQueue({
      load: alive(() => phone.items().reverse()),
      save: alive((item) => void phone.disk.set(item.clientId, JSON.stringify(item))),
      remove: alive((item) => void phone.disk.delete(item.clientId)),
      exclusively: (_track, work) => work(),
      send(endpoint, args) {
        const { method, url, body } = httpCall(endpoint, args);
        return overLink(url, () => driver.ok(method, url, body && JSON.parse(body)));
      },
      upload: () => overLink('/media', () => driver.upload()),
      onChange() {},
      onAttempt() {},
      retryDelay: () => retryDelay,
    });
    void phone.queue.flush();
  }

  launch();
  return phone;
}

const message = (driver, text) => ({
  clientId: text || 'blank',
  kind: 'message',
  args: { id: driver.id, text },
  photos: [],
});
const arrived = async (driver) => (await driver.list(`/threads/${driver.id}/messages`)).reverse();

test('A, B and C arrive in that order when A meets one 503', async () => {
  const { d1 } = await newFleet(server);
  const faults = ['503'];
  const phone = phoneOf(d1, () => faults.pop());
  await Promise.all(['A', 'B', 'C'].map((text) => phone.queue.add(message(d1, text))));
  await expect.poll(() => arrived(d1)).toMatchObject([{ text: 'A' }, { text: 'B' }, { text: 'C' }]);
});

test('a refused item stays with its reason, and blocks nothing', async () => {
  const { d1 } = await newFleet(server);
  const phone = phoneOf(d1, () => null);
  for (const text of ['', 'After']) await phone.queue.add(message(d1, text));
  await phone.queue.flush();
  expect(await arrived(d1)).toMatchObject([{ text: 'After' }]);
  expect(phone.items()).toMatchObject([{ failure: { status: 400, fields: { text: expect.any(String) } } }]);
});

const photos = [{ file: 'photo' }];
const report = (clientId, car, more = {}) => ({
  clientId,
  kind: 'incident',
  args: { vehicleId: car.id, kind: 'accident', description: `Report ${clientId}`, ...more },
  photos: [],
});
const request = (clientId, car, more = {}) => ({
  clientId,
  kind: 'request',
  args: {
    vehicleId: car.id,
    type: 'repair',
    description: 'Brakes',
    odometerKm: 45_000,
    preferredDate: '2027-06-03',
    ...more,
  },
  photos: [],
});

test('an accident and its photo overtake a stalled upload, a stalled report and a stalled accident', async () => {
  const { d1, car } = await newFleet(server);
  let stalled = 0;
  const phone = phoneOf(d1, () => stalled < 3 && ++stalled && 'stalls');
  await phone.queue.add({ ...message(d1, 'Look'), photos });
  await phone.queue.add(report('a', car, { kind: 'technical' }));
  await phone.queue.add(report('b', car));
  await expect.poll(() => stalled).toBe(3);
  await phone.queue.add({ ...report('c', car), photos });
  await expect
    .poll(() => d1.list('/incidents'))
    .toMatchObject([{ description: 'Report c', photoPaths: [expect.any(String)] }]);
});

test('a photo that the server has no room for says so, and discarding it lets later messages go', async () => {
  const { d1 } = await newFleet(server);
  const phone = phoneOf(d1, (url) => url === '/media' && '507', 60_000);
  await phone.queue.add({ ...message(d1, 'Look'), photos });
  await phone.queue.add(message(d1, 'Later'));
  await phone.queue.flush();
  expect([phone.items()[0].setback, await arrived(d1)]).toMatchObject([{ message: 'The server is full.' }, []]);
  await phone.queue.discard(phone.items()[0]);
  await expect.poll(() => arrived(d1)).toMatchObject([{ text: 'Later' }]);
});

test('discarding a photo whose upload has stalled frees the way for the next', async () => {
  const { d1 } = await newFleet(server);
  const faults = ['stalls'];
  const phone = phoneOf(d1, () => faults.pop());
  for (const text of ['First', 'Second']) await phone.queue.add({ ...message(d1, text), photos });
  await expect.poll(() => faults).toEqual([]);
  await phone.queue.discard(phone.items()[0]);
  await expect.poll(() => arrived(d1)).toMatchObject([{ text: 'Second', photoPath: expect.any(String) }]);
});

test('the waiting photos of a deleted request go with it, though they cannot be uploaded', async () => {
  const { d1, car } = await newFleet(server);
  const phone = phoneOf(d1, (url) => url === '/media' && '507', 60_000);
  await phone.queue.add({ ...request('a', car), photos });
  await phone.queue.flush();
  await d1.delete(`/service-requests/${phone.items()[0].recordId}`);
  await phone.queue.flush();
  expect(phone.items()).toEqual([]);
});

describe.each(['request lost', 'reply lost', 'sent meanwhile'])('an edit after "%s"', (fault) => {
  /** Sends the first wording into the fault, and then the second in its place. */
  async function edit(driver, first, second, meanwhile?) {
    let faulty = true;
    const phone = phoneOf(driver, (url) => faulty && url !== '/media' && fault, 60_000);
    await phone.queue.add(first);
    const [opened] = phone.items();
    await phone.queue.flush();
    faulty = false;
    meanwhile?.();
    await phone.queue.add(second, opened);
    await phone.queue.flush();
    expect(phone.items()).toEqual([]);
  }

  test('stores one report, as it was last written', async () => {
    const { d1, manager, car } = await newFleet(server);
    const edited = { ...report('b', car, { injuries: true }), photos };
    await edit(d1, { ...report('a', car, { kind: 'technical' }), photos }, edited);
    expect(await d1.list('/incidents')).toMatchObject([{ ...edited.args, photoPaths: [expect.any(String)] }]);
    expect(await manager.titles()).toEqual(['Accident with injuries: AB 123 C']);
  });

  test('stores one request, as it was last written', async () => {
    const { d1, car } = await newFleet(server);
    const edited = { ...request('b', car, { description: 'Wipers', type: 'maintenance' }), photos };
    await edit(d1, { ...request('a', car), photos }, edited);
    expect(await d1.list('/service-requests')).toMatchObject([{ ...edited.args, photoPaths: [expect.any(String)] }]);
  });

  test('stores one request, for the car that was chosen last', async () => {
    const { d1, manager, car } = await newFleet(server);
    const van = await addCar(manager, 'VAN 1', { driverIds: [d1.id] });
    await edit(d1, request('a', car), request('b', van));
    expect(await d1.list('/service-requests')).toMatchObject([{ vehicleId: van.id }]);
  });

  test('stores one message, as it was last written', async () => {
    const { d1, manager } = await newFleet(server);
    await edit(d1, { ...message(d1, 'Tpyo'), photos }, { ...message(d1, 'Typo'), photos });
    expect(await arrived(d1)).toMatchObject([{ text: 'Typo', photoPath: expect.any(String) }]);
    expect(await manager.notices()).toMatchObject([{ body: 'Typo' }]);
  });

  test('lets a message follow a first wording that it is too late to delete', async () => {
    const { d1 } = await newFleet(server);
    await edit(d1, message(d1, 'Tpyo'), message(d1, 'Typo'), () => server.setTime('2027-06-01T08:06:00Z'));
    expect((await arrived(d1)).map(({ text }) => text)).toEqual(fault === 'request lost' ? ['Typo'] : ['Tpyo', 'Typo']);
  });
});

test('1,000 items arrive once each and in order, through lost requests, lost replies, 503s and restarts', async () => {
  const { d1, manager, car } = await newFleet(server);
  const faults = fc.sample(
    fc.noBias(fc.constantFrom('request lost', 'reply lost', '503', 'killed', ...Array(10).fill(null))),
    { seed: 1, numRuns: 5000 },
  );
  const phone = phoneOf(d1, () => faults.pop());
  const items = fc
    .sample(fc.noBias(fc.constantFrom('message', 'message', 'request', 'incident')), { seed: 2, numRuns: 1000 })
    .map((kind, index) => ({ kind, text: `Item ${index}`, photos: index % 10 === 0 ? [{ file: 'photo' }] : [] }));
  const fields = {
    vehicleId: car.id,
    kind: 'technical',
    type: 'repair',
    odometerKm: 45_000,
    preferredDate: '2027-06-03',
  };

  for (const [index, { kind, text, photos }] of items.entries()) {
    await phone.queue.add({
      ...message(d1, text),
      kind,
      photos,
      ...(kind !== 'message' && { args: { ...fields, description: text } }),
    });
    if (index % 100 === 99) await expect.poll(() => phone.disk.size, { timeout: 60_000 }).toBeLessThan(20);
  }
  await expect.poll(() => phone.disk.size).toBe(0);

  const lists = {
    message: await arrived(d1),
    request: (await d1.list('/service-requests')).reverse(),
    incident: (await d1.list('/incidents')).reverse(),
  };
  for (const [kind, records] of Object.entries(lists)) {
    expect(
      records.map(({ text, description, photoPath, photoPaths }) => [
        text ?? description,
        photoPaths?.length ?? Number(photoPath !== null),
      ]),
    ).toEqual(items.filter((item) => item.kind === kind).map(({ text, photos }) => [text, photos.length]));
  }
  expect(await manager.notices()).toHaveLength(1000);
});
