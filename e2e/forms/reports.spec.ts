import { isApi } from '../support/network';
import { expect, formCase, test, unique } from './harness';
import { byItself, loseAnswer, visit } from './trials';

async function newReport(world, more = {}) {
  const { id: vehicleId } = await world.car();
  const report = { vehicleId, kind: 'technical', description: 'Engine light', ...more };
  const path = `/incidents/${(await world.d1.api('/incidents', report)).id}`;
  return { path, stored: () => world.admin.api(path) };
}

const steps = (...kinds) => kinds.map((kind) => ({ kind }));

const QUEUED_FORMS = {
  report: { path: '/incidents/new', list: () => '/incidents', label: 'Description', action: 'Send report' },
  request: {
    path: '/service-requests/new',
    list: () => '/service-requests',
    label: 'Description',
    action: 'Send request',
  },
  message: {
    path: '/threads',
    list: ({ d2 }) => `/threads/${d2.id}/messages`,
    label: 'Write a message',
    action: 'Send',
  },
};

for (const [name, { path, list, label, action }] of Object.entries(QUEUED_FORMS)) {
  test(`A ${name} that is edited after a lost answer is stored once, as it was typed last`, async ({ world }) => {
    const [app, word] = [await world.windowOf('d2'), unique()];
    const stored = async () =>
      (await world.d2.api(list(world))).items
        .map(({ text, description }) => text ?? description)
        .filter((text) => text.startsWith(word));
    await visit(app, path);
    await app.field(label).fill(`${word} tpyo`);
    await app.page.route(isApi, (route) => route.abort());
    const line = await loseAnswer(app);
    await app.tap(action);
    await line.lost;
    if (name === 'request') await app.toast('Saved').then(() => app.menu('Service'));
    await app.tap('Edit');
    await expect(app.field(label)).toHaveValue(`${word} tpyo`);
    await app.save({ [label]: `${word} typo` }, action);
    await app.sees(new RegExp(`Waiting.*${word} typo`));
    expect(await stored()).toEqual([`${word} tpyo`]);
    await app.page.unrouteAll();
    await expect.poll(stored).toEqual([`${word} typo`]);
    await byItself(app);
  });
}

formCase('A report', 'Report', async (world) => {
  const { id, plate } = await world.car();
  return {
    who: 'd1',
    path: '/incidents/new',
    fill: (app) => app.pick('Vehicle', plate).then(() => app.fill({ Description: 'Engine light' })),
    action: 'Send report',
    says: /Timeline/,
    stored: async () => (await world.admin.api(`/incidents?vehicleId=${id}`)).items,
    saved: [{ description: 'Engine light' }],
    afterLoss: byItself,
  };
});

formCase('A message', null, async (world) => {
  const word = unique();
  const all = async () => (await world.admin.api(`/threads/${world.d1.id}/messages`)).items;
  return {
    who: 'd1',
    path: '/threads',
    fill: { 'Write a message': `${word} tpyo` },
    action: 'Send',
    says: word,
    stored: async () => (await all()).filter(({ text }) => text.startsWith(word)),
    saved: [{ text: `${word} tpyo` }],
    afterLoss: byItself,
  };
});

formCase('Correct report', 'CorrectReport', async (world) => {
  const { path, stored } = await newReport(world);
  return {
    path: `${path}/correct`,
    fill: { Description: 'Oil light' },
    says: 'Report saved',
    stored,
    saved: { description: 'Oil light', timeline: steps('reported', 'corrected') },
    edit: { fill: { Description: 'Brake light' }, stored: { description: 'Brake light' } },
    meanwhile: {
      change: () => world.d1.api(`${path}/correct`, { locationText: 'Ring road' }),
      stored: { description: 'Oil light', locationText: 'Ring road' },
    },
  };
});

formCase('Resolve', 'StatusForm', async (world) => {
  const { path, stored } = await newReport(world);
  await world.admin.api(path, { status: 'in_progress' }, 'PATCH');
  return {
    path,
    fill: { Resolution: 'Sensor replaced' },
    action: /Set status|Replace resolution/,
    says: 'Report resolved',
    stored,
    saved: { resolution: 'Sensor replaced', timeline: steps('reported', 'in_progress', 'resolved') },
    edit: { fill: { Resolution: 'Cable replaced' }, stored: { resolution: 'Cable replaced' } },
    meanwhile: {
      change: () => world.admin.api(path, { status: 'resolved', resolution: 'Nothing found' }, 'PATCH'),
      shows: /Nothing found.*Already resolved/,
      stored: { resolution: 'Sensor replaced', timeline: steps('reported', 'in_progress', 'resolved', 'edited') },
    },
  };
});

formCase('Set status', null, async (world) => {
  const { path, stored } = await newReport(world);
  return {
    path,
    action: 'Set status',
    says: 'Report acknowledged',
    stored,
    saved: { timeline: steps('reported', 'acknowledged') },
  };
});

formCase('Acknowledge', null, async (world) => {
  const { path, stored } = await newReport(world, { kind: 'accident' });
  const saved = { timeline: steps('reported', 'acknowledged') };
  return {
    path,
    action: 'Acknowledge',
    says: 'Acknowledged: ',
    stored,
    saved,
    meanwhile: { change: () => world.admin.api(path, { status: 'acknowledged' }, 'PATCH'), stored: saved },
  };
});
