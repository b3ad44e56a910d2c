import { omit, pick } from 'es-toolkit';
import { day, kill, launch, newFleet, noSignal, SERVER_URL } from './support/phone';

const FORMER_COUNTERS = ['newRequests', 'openIncidents', 'unpaidFines', 'expiringDocuments', 'unansweredChats'];
const ADDED_SINCE = [
  ...['unreadRows', 'late', 'misfit', 'maxKmPerDay', 'lastDoneKmGiven'],
  ...['renews', 'occurredAt', 'loggedById'],
];

/** Starts without a signal, on the Home and Glovebox that release 1.0.0 would have saved for this member. */
async function launchUpgraded(member) {
  const [home, glovebox] = [await member.api('/home'), await member.api('/glovebox')];
  const former = {
    ...home,
    counters: pick(home.counters, FORMER_COUNTERS),
    serviceRequests: omit(home.serviceRequests, ['upcoming']),
  };
  const answers = Object.entries({ '/home': former, '/glovebox': glovebox }).map(([url, data]) => [
    url,
    { data, size: 1 },
  ]);
  await require('../src/store/account').startSession(SERVER_URL, member.session).then(kill);
  device.values.set(
    `cache:${SERVER_URL}:${member.id}`,
    JSON.stringify(answers, (key, value) => (ADDED_SINCE.includes(key) ? undefined : value)),
  );
  noSignal();
  return launch();
}

async function troubledFleet() {
  const fleet = await newFleet();
  const { d1, vehicleId } = fleet;
  await fleet.document({ expiresOn: day(-2) });
  await fleet.request();
  await d1.api('/incidents', { vehicleId, kind: 'accident', description: 'Hit a post' });
  return fleet;
}

test('a driver’s Home and Glovebox saved by release 1.0.0 open without a signal', async () => {
  const app = await launchUpgraded((await troubledFleet()).d1);
  await app.sees('Brakes squeal');
  await app.sees('No manager has acknowledged your accident yet');
  await app.tap('Glovebox');
  await app.sees('P1');
});

test('a manager’s Home saved by release 1.0.0 still shows what needs attention', async () => {
  const app = await launchUpgraded((await troubledFleet()).manager);
  for (const row of ['Requests that need a slot', 'Accidents to acknowledge', 'Expired documents']) await app.sees(row);
});
