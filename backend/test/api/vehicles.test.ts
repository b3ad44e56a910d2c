import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar, join, newCompany, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const plates = async (who, query = '') => (await who.list(`/vehicles?${query}`)).map((vehicle) => vehicle.plate);

test('a plate is tidied, unique among active vehicles, and has no hyphen', async () => {
  const admin = await newCompany(server);
  expect((await addCar(admin, '  tü  x 42 ')).plate).toBe('TÜ X 42');
  await refused(addCar(admin, 'TÜ X 42'), 409, 'plate');
  await refused(addCar(admin, 'AB-123'), 400, 'plate');
  await refused(addCar(admin, 'А 123 ВС', { vin: 'WVWZZZ1JZXW00000O' }), 400, 'vin');
  expect((await addCar(await newCompany(server), 'TÜ X 42')).plate).toBe('TÜ X 42');
});

test('search takes an exact plate first, then any part of a plate, make or name in any case', async () => {
  const admin = await newCompany(server);
  await Promise.all([
    addCar(admin, 'B AB 123'),
    addCar(admin, 'BA B 1234', { make: 'Škoda' }),
    join(admin, 'driver', 'Özlem Test'),
  ]);
  expect(await plates(admin, 'q=b-ab-123')).toEqual(['B AB 123']);
  expect(await plates(admin, 'q=ab12')).toEqual(['B AB 123', 'BA B 1234']);
  expect(await plates(admin, 'q=škod')).toEqual(['BA B 1234']);
  expect(await plates(admin, `q=${encodeURIComponent("%' | \\")}`)).toEqual([]);
  expect(await admin.list('/members?q=öZL')).toMatchObject([{ displayName: 'Özlem Test' }]);
});

test('a search finds the same cars whether few or most of the fleet match', async () => {
  const admin = await newCompany(server);
  const cars = Array.from({ length: 300 }, (_, n) => [`P ${100 + n}`, n % 100 === 0 ? 'Volvo' : 'Skoda']);
  const csv = ['plate,make,model,year,km', ...cars.map((car) => `${car},Estate,2024,1`)].join('\n');
  await admin.fetch('POST', '/vehicles/import', csv, { 'Content-Type': 'text/csv' });
  for (const wanted of ['Volvo', 'Skoda'])
    expect(await plates(admin, `q=${wanted}`)).toEqual(cars.flatMap(([plate, make]) => (make === wanted ? plate : [])));
});

test('paging returns each row once, in order', async () => {
  const admin = await newCompany(server);
  const added = Array.from({ length: 7 }, (_, index) => `CAR ${index}`);
  for (const plate of added.toReversed()) await addCar(admin, plate);
  expect((await admin.list('/vehicles', 2)).map((vehicle) => vehicle.plate)).toEqual(added);
  await refused(admin.get('/vehicles?cursor=nonsense'), 400, 'cursor');
});

test('deleting is blocked by open work, archives a vehicle with history, and removes one without', async () => {
  const { manager, d1, car, request, incident, document, fine } = await newFleet(server);
  const path = `/vehicles/${car.id}`;
  await document();
  const open = await request();
  await refused(manager.delete(path), 409);
  await d1.post(`${open.path}/cancel`);
  const report = await incident();
  await refused(manager.delete(path), 409);
  await manager.patch(report.path, { status: 'resolved', resolution: 'Repaired' });
  await manager.delete(path);

  expect(await manager.get(path)).toMatchObject({ archived: true, driverIds: [] });
  await server.runJob();
  expect(await manager.notices('document')).toEqual([]);
  expect((await fine()).plate).toBe('AB 123 C');
  await refused(request({}, manager), 409);

  const successor = await addCar(manager, 'AB 123 C');
  await refused(manager.patch(path, { archived: false }), 409, 'plate');
  await manager.delete(`/vehicles/${successor.id}`);
  await refused(manager.get(`/vehicles/${successor.id}`), 404);
});

test('a former driver keeps their own fines, incidents and read-only requests, and loses the rest', async () => {
  const { manager, d1, d2, car, request, fine, incident, document, expense } = await newFleet(server);
  const kept = [await request(), await fine(), await incident()];
  const lost = [await request({}, d2), await document(), await expense()];
  const stream = await d1.listen();
  await manager.patch(`/vehicles/${car.id}`, { driverIds: [d2.id] });
  for (const { path, id } of kept) expect((await d1.get(path)).id).toBe(id);
  for (const { path } of lost) await refused(d1.get(path), 403);
  await refused(d1.post(`${kept[0].path}/cancel`), 403);
  await refused(d1.post(`${kept[0].path}/comments`, { text: 'Hello' }), 403);
  await expect.poll(() => stream.of('resync')).toHaveLength(1);
});

test('a stale edit is refused, and a refused edit changes nothing', async () => {
  const { manager, car } = await newFleet(server);
  const path = `/vehicles/${car.id}`;
  await manager.patch(path, { model: 'Superb', version: car.version });
  await refused(manager.patch(path, { model: 'Fabia', version: car.version }), 409);
  await refused(manager.patch(path, { model: 'Fabia', driverIds: [(await newCompany(server)).id] }), 400, 'driverIds');
  expect((await manager.get(path)).model).toBe('Superb');
});

const VIN = 'WVWZZZ1JZXW000001';

test('a plate that differs only in its spaces, or a VIN in use, is refused with the other car’s name', async () => {
  const admin = await newCompany(server);
  const first = await addCar(admin, 'AB 123 C', { vin: VIN });
  const second = `/vehicles/${(await addCar(admin, 'X 2')).id}`;
  await refused(addCar(admin, 'AB123C'), 409, 'plate', /AB 123 C/);
  await refused(addCar(admin, 'X 3', { vin: VIN.toLowerCase() }), 409, 'vin', /AB 123 C/);
  await refused(admin.patch(second, { plate: 'AB12 3C' }), 409, 'plate', /AB 123 C/);
  await refused(admin.patch(second, { vin: VIN }), 409, 'vin', /AB 123 C/);
  expect((await admin.patch(`/vehicles/${first.id}`, { plate: 'AB123 C' })).plate).toBe('AB123 C');

  await admin.patch(`/vehicles/${first.id}`, { archived: true });
  await admin.patch(second, { vin: VIN });
  await refused(admin.patch(`/vehicles/${first.id}`, { archived: false }), 409, 'vin', /X 2/);
});

test('an import refuses the rows whose plate or VIN is on file or on an earlier line', async () => {
  const admin = await newCompany(server);
  await addCar(admin, 'AB 123 C', { vin: VIN });
  const other = VIN.replace(/1$/, '2');
  const rows = [`X 1,${VIN.toLowerCase()}`, `X 2,${other}`, `X 3,${other}`, 'X2,', 'ab-123c,'];
  const csv = ['plate,vin,make,model,year,km', ...rows.map((row) => `${row},VW,Golf,2020,1`)].join('\n');
  const { rejected } = await admin.post('/vehicles/import', csv);
  expect(
    rejected.map(({ line, message }) => [line, /: ([^:]*) is already on (line \d|file)/.exec(message).slice(1)]),
  ).toEqual([
    [2, ['AB 123 C', 'file']],
    [4, ['X 2', 'line 3']],
    [5, ['X 2', 'line 3']],
    [6, ['AB 123 C', 'file']],
  ]);
  expect(await plates(admin)).toEqual(['AB 123 C', 'X 2']);
});

test('of several who claim one plate or VIN at once, one gets it', async () => {
  const admin = await newCompany(server);
  for (const n of [1, 2, 3]) {
    const vin = VIN.replace(/1$/, n);
    await Promise.allSettled([
      addCar(admin, `AB ${n}`),
      addCar(admin, `AB${n}`),
      admin.post('/vehicles/import', `plate,make,model,year,km\nA B${n},VW,Golf,2020,1`),
      addCar(admin, `V ${n}`, { vin }),
      addCar(admin, `W ${n}`, { vin }),
    ]);
    expect(await plates(admin)).toHaveLength(2 * n);
  }
});
