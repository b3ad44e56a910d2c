import { httpCall } from '@corporate-car/domain/endpoint';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newFleet } from '../../../backend/test/support/fleet';
import { useServer } from '../../../backend/test/support/server';
import { OFFLINE } from '../../src/api/failure';
import { SendQueue } from '../../src/offline/queue';

const server = useServer();

/** The app's queue, on a link to the real server where `nextFault` decides what becomes of each call. */
function phoneOf(driver, nextFault) {
  const phone = { disk: new Map(), queue: undefined };

  function launch() {
    let dead = false;
    const forever = new Promise(() => {});
    async function overLink(send) {
      const fault = nextFault();
      if (fault === 'request lost') throw OFFLINE;
      if (fault === '503') throw { status: 503 };
      const answer = await send();
      if (fault === 'reply lost') throw OFFLINE;
      if (fault !== 'killed') return answer;
      dead = true;
      launch();
      return forever;
    }
    phone.queue = new SendQueue({
      load: async () => [...phone.disk.values()].reverse().map((text) => JSON.parse(text)),
      save: async (item) => (dead ? forever : void phone.disk.set(item.clientId, JSON.stringify(item))),
      remove: async (item) => void phone.disk.delete(item.clientId),
      exclusively: (_track, work) => work(),
      send: (endpoint, args) => overLink(() => driver.post(httpCall(endpoint, args).url, args)),
      upload: () => overLink(() => driver.upload()),
      onChange() {},
      onAttempt() {},
      retryDelay: () => 0,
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
  expect([...phone.disk.values()].map((text) => JSON.parse(text))).toMatchObject([
    { failure: { status: 400, fields: { text: expect.any(String) } } },
  ]);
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
