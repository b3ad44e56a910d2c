import { expect, onTestFinished, test, vi } from 'vitest';
import * as space from '../../src/disk/space';
import { Client, PASSWORD } from '../support/client';
import { addCar, newEmail, newFleet } from '../support/fleet';
import { useServer } from '../support/server';
import { carSheet, keyed, linesOf } from '../support/sheets';

const server = useServer();
const causes = ({ rejected }) => rejected.map(({ line, message }) => `${line} ${message}`);
const countCars = async (who) => (await who.list('/vehicles')).length;

/** Runs `act` after the next import's first step, and before its second. */
function betweenSteps(act) {
  const { bus, lane } = server.work.runtime;
  const [publish, takeTurn] = [bus.publish.bind(bus), lane.runExclusive.bind(lane)];
  const publishing = vi.spyOn(bus, 'publish').mockImplementation((channels, event) => {
    publish(channels, event);
    if (event.type !== 'progress') return;
    publishing.mockRestore();
    vi.spyOn(lane, 'runExclusive').mockImplementationOnce(async (run) => (await act(), takeTurn(run)));
  });
  onTestFinished(() => void vi.restoreAllMocks());
}

test.each(['', '?dryRun=true'])('an accident is reported while /vehicles/import%s is under way', async (query) => {
  const { manager, d1, car } = await newFleet(server);
  const stream = await manager.listen();
  const ended = [];
  const importing = manager.post(`/vehicles/import${query}`, carSheet(query ? 20_000 : 1500));
  void importing.then(() => ended.push('import'));
  await expect.poll(() => stream.of('progress').length, { interval: 5 }).toBeGreaterThan(0);
  await d1.post('/incidents', { kind: 'accident', vehicleId: car.id, description: 'Hit a post' });
  ended.push('accident');
  const { imported } = await importing;
  expect(ended).toEqual(['accident', 'import']);
  await expect.poll(() => stream.of('progress').at(-1)).toMatchObject({ done: imported, total: imported });
});

test('ten large imports take turns, an eleventh is refused at once, and a small one does not wait', async () => {
  const { manager } = await newFleet(server);
  const large = (n) => manager.send('POST', '/vehicles/import', carSheet(60, `L${n}`) + '\n'.repeat(60_000));
  let imports;
  const arrived = new Promise((resolve) =>
    betweenSteps(async () => {
      imports = linesOf(10, (n) => large(n + 10));
      const refusal = await Promise.race(imports);
      resolve([refusal, await manager.post('/vehicles/import', carSheet(1))]);
    }),
  );
  const first = large(99);
  expect(await arrived).toMatchObject([{ status: 429, body: { code: 'too_many_imports' } }, { imported: 1 }]);
  const answers = await Promise.all([first, ...imports]);
  expect(answers.filter(({ body }) => body.imported === 60)).toHaveLength(10);
});

test('what another manager adds between two steps is rejected by its line', async () => {
  const { admin, manager } = await newFleet(server);
  betweenSteps(() => addCar(admin, 'C110'));
  const result = await manager.post('/vehicles/import', `${carSheet(120)}\nC3,VW,Up,2020,1,`);
  expect([result.imported, causes(result)]).toEqual([
    119,
    [
      '112 plate: C 110 is a duplicate: C110 is already on file.',
      '122 plate: C3 is a duplicate: C 3 is already on line 5.',
    ],
  ]);
});

test('an import that a full disk cuts goes on under its key, and gives the whole outcome', async () => {
  const { manager } = await newFleet(server);
  const emails = { 1: newEmail(), 100: newEmail() };
  const csv = `${carSheet(120, 'C', (n) => emails[n] ?? (n === 2 ? 'nonsense' : ''))}\nC3,VW,Up,2020,1,`;
  const { invites: _none, ...preview } = await manager.post('/vehicles/import?dryRun=true', csv);
  const headers = keyed();
  betweenSteps(() => vi.spyOn(space, 'requireRoom').mockRejectedValueOnce(space.diskFull()));
  expect((await manager.send('POST', '/vehicles/import', csv, headers)).status).toBe(507);
  expect(await countCars(manager)).toBe(50);
  expect((await manager.send('POST', '/vehicles/import', `${csv} `, headers)).body.code).toBe('key_reused');

  const { invites, ...report } = (await manager.send('POST', '/vehicles/import', csv, headers)).body;
  expect(report).toEqual(preview);
  expect([report.imported, await countCars(manager)]).toEqual([119, 120]);
  expect(invites.map(({ email }) => email)).toEqual(Object.values(emails));
  for (const { inviteCode: code } of invites)
    await new Client(server).post('/auth/invite', { code, displayName: 'New', password: PASSWORD });
});

test('a repeat that overtakes its first attempt imports each row once, and both give the whole outcome', async () => {
  const { manager } = await newFleet(server);
  const headers = keyed();
  const send = async () => (await manager.send('POST', '/vehicles/import', carSheet(200), headers)).body;
  let repeat;
  betweenSteps(async () => (repeat = await send()));
  const first = await send();
  expect(first).toMatchObject({ imported: 200, rejected: [] });
  expect([repeat, await countCars(manager)]).toEqual([first, 201]);
});

test('an import stops when its sender is removed, and another manager can finish it', async () => {
  const { admin, manager } = await newFleet(server);
  betweenSteps(() => admin.delete(`/members/${manager.id}`));
  expect(await manager.status('POST', '/vehicles/import', carSheet(120))).toBe(401);
  expect(await admin.post('/vehicles/import', carSheet(120))).toMatchObject({ imported: 70, rejected: { length: 50 } });
  expect(await countCars(admin)).toBe(121);
});

test('documents and fines come out as previewed, wherever the steps end', async () => {
  const { manager } = await newFleet(server);
  await manager.post('/vehicles/import', carSheet(70));
  const terms = (from, to) => linesOf(70, (n) => `C${n},insurance,P${n},${from},${to}`);
  const fines = linesOf(70, (n) => `F${n},C${n},Parking,2027-05-01,${n ? '1.250' : '"19,99"'},2027-07-01`);
  const files = {
    documents: [
      'plate,type,number,issued,expires',
      ...terms('2027-01-01', '2027-12-31'),
      ...terms('2026-01-01', '2026-12-31'),
      'C 0,insurance,p0,2027-01-01,2027-12-31',
    ],
    fines: ['ref,plate,violation,issued,amount,due', ...fines, fines[0].toLowerCase()],
  };
  for (const [kind, lines] of Object.entries(files)) {
    const preview = await manager.post(`/${kind}/import?dryRun=true`, lines.join('\n'));
    expect(await manager.post(`/${kind}/import`, lines.join('\n'))).toEqual(preview);
    expect(preview.rejected).toEqual([{ line: lines.length, message: expect.stringMatching(/duplicate of line 2/) }]);
    expect(preview.preview.map(({ line }) => line)).toEqual(linesOf(10, (n) => n + 2));
  }
  expect((await manager.list('/documents?watched=true')).map((each) => each.expiresOn)).toEqual(
    Array(70).fill('2027-12-31'),
  );
});

test('100,000 rows are read, and 100,001 are refused', async () => {
  const { manager } = await newFleet(server);
  const preview = (rows) => manager.send('POST', '/fines/import?dryRun=true', `ref,plate\n${'A,B\n'.repeat(rows)}`);
  expect((await preview(100_000)).status).toBe(200);
  expect(await preview(100_001)).toMatchObject({ status: 413, body: { message: expect.stringMatching(/100,000/) } });
});
