import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { addCar, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

async function remindersAt(instant, who) {
  server.setTime(instant);
  await server.runJob();
  return (await who.notices('maintenance')).map((notice) => notice.body).reverse();
}

test('a slot must be a future time', async () => {
  await refused((await newFleet(server)).visit('2027-05-31T09:00'), 400, 'slotAt', /future time/);
});

test.each([false, true])(
  'a move is announced once, clears the confirmation and re-arms the reminder (cancelled: %s)',
  async (cancelled) => {
    const { manager, d1, d2, visit } = await newFleet(server);
    const { path } = await visit('2027-06-03T09:00');
    expect((await d2.post(`${path}/confirm`)).confirmedAt).not.toBeNull();
    expect(await remindersAt('2027-06-02T06:59Z', d1)).toEqual([]);
    expect(await remindersAt('2027-06-02T07:00Z', d1)).toEqual(['#1 is booked for Thu 3 Jun 2027, 09:00.']);

    await manager.post(`${path}/schedule`, { slotAt: '2027-06-10T09:00' });
    const moved = await manager.post(`${path}/schedule`, { slotAt: '2027-06-10T09:00' });
    expect(moved).toMatchObject({ status: 'scheduled', confirmedAt: null });
    expect(moved.timeline.at(-1).details).toMatchObject({
      oldSlotAt: '2027-06-03T07:00:00.000Z',
      slotAt: '2027-06-10T07:00:00.000Z',
    });
    expect(await d1.titles('request')).toEqual(['Visit moved: AB 123 C']);

    expect(await remindersAt('2027-06-08T12:00Z', d2)).toEqual([]);
    if (cancelled) await d1.post(`${path}/cancel`);
    await remindersAt('2027-06-09T07:00Z', d2);
    expect(await remindersAt('2027-06-09T20:00Z', d2)).toEqual(
      cancelled ? [] : ['#1 is booked for Thu 10 Jun 2027, 09:00.'],
    );
    expect(await manager.notices('maintenance')).toEqual([]);
  },
);

test('slots and reminders hold across changes of the clocks', async () => {
  server.setTime('2027-03-01T09:00Z');
  const { d1, visit } = await newFleet(server);
  expect((await visit('2027-03-28T09:00')).slotAt).toBe('2027-03-28T07:00:00.000Z');
  await refused(visit('2027-03-28T02:30'), 400, 'slotAt', /does not exist/);
  expect((await visit('2027-10-31T02:30')).slotAt).toBe('2027-10-31T00:30:00.000Z');
  expect(await remindersAt('2027-03-27T07:59+01:00', d1)).toHaveLength(0);
  expect(await remindersAt('2027-03-27T08:00+01:00', d1)).toHaveLength(1);
});

test('a car with no driver has its managers reminded', async () => {
  const { manager, visit } = await newFleet(server);
  await visit('2027-06-02T09:00', {}, { vehicleId: (await addCar(manager, 'POOL 1')).id });
  expect(await remindersAt('2027-06-01T08:01Z', manager)).toHaveLength(1);
});

test('after downtime there is no late reminder, the slot shows as passed, and its workshop can still be fixed', async () => {
  const { manager, d1, visit } = await newFleet(server);
  const { path, slotAt } = await visit('2027-06-03T09:00', { workshop: 'Garge' });
  expect(await remindersAt('2027-06-03T09:00Z', d1)).toEqual([]);
  expect(await manager.patch(path, { workshop: 'Garage' })).toMatchObject({
    workshop: 'Garage',
    slotPassed: true,
    status: 'scheduled',
  });
  expect((await manager.post(`${path}/schedule`, { slotAt, workshop: 'The Garage' })).workshop).toBe('The Garage');
});

test('a car cannot be in two places, and a full workshop takes another only when overbooked', async () => {
  const { manager, visit } = await newFleet(server);
  const w1 = { workshopId: (await manager.post('/workshops', { name: 'W1', capacity: 1 })).id };
  const w2 = { workshopId: (await manager.post('/workshops', { name: 'W2' })).id };
  const [v2, v3] = [{ vehicleId: (await addCar(manager, 'V 2')).id }, { vehicleId: (await addCar(manager, 'V 3')).id }];
  await visit('2027-06-03T09:00', w1);

  await expect(visit('2027-06-03T09:30', { ...w2, overbook: true })).rejects.toThrow(
    /409 AB 123 C is already booked at W1 then \(#1,/,
  );
  await expect(visit('2027-06-03T09:30', w1, v2)).rejects.toThrow(/409 W1 is full then: AB 123 C is there \(#1,/);
  await refused(visit('2027-06-03T09:30', { workshop: 'w1' }, v2), 409);
  await refused(visit('2027-06-03T09:30', w1), 409);
  expect((await visit('2027-06-03T10:00', w1, v2)).status).toBe('scheduled');
  expect((await visit('2027-06-03T09:30', { ...w1, overbook: true }, v3)).timeline.at(-1).details.overbooked).toBe(
    true,
  );
  await refused(manager.delete(`/workshops/${w1.workshopId}`), 409);
});

test('free slots start at the day asked for, and respect opening hours and capacity', async () => {
  const { manager, request, visit } = await newFleet(server);
  const { id: workshopId } = await manager.post('/workshops', {
    name: 'W1',
    capacity: 1,
    openingHours: [{ weekday: 5, opens: '08:00', closes: '11:00' }],
  });
  await visit('2027-06-04T09:00', { workshopId }, { vehicleId: (await addCar(manager, 'V 2')).id });
  const { path } = await request();
  const { days } = await manager.get(`${path}/free-slots?workshopId=${workshopId}`);
  expect(days.map(({ day }) => day)).toEqual(['2027-06-04', '2027-06-11', '2027-06-18']);
  expect(days[0].slots).toEqual(['2027-06-04T06:00:00.000Z', '2027-06-04T08:00:00.000Z']);
  expect(
    (await manager.get(`${path}/slot-check?workshopId=${workshopId}&slotAt=2027-06-04T08:30`)).clashes,
  ).toMatchObject([{ kind: 'workshop_full', canOverbook: true }]);
});

test('booking warns of insurance that runs out first, until it is renewed', async () => {
  const { manager, document, visit } = await newFleet(server);
  const insurance = await document();
  expect((await visit('2027-06-30T09:00')).warnings).toEqual([]);
  const { path, warnings } = await visit('2027-07-01T09:00');
  expect(warnings).toEqual(['Insurance runs out on 30 Jun 2027, before this visit.']);
  await manager.post(`${insurance.path}/renew`, {
    number: 'P2',
    issuedOn: '2027-06-01',
    validFrom: '2027-07-01',
    expiresOn: '2028-06-30',
  });
  expect((await manager.get(path)).warnings).toEqual([]);
});

test('asking for another time keeps the slot until a manager answers', async () => {
  const { manager, d2, visit } = await newFleet(server);
  const { path, slotAt } = await visit();
  await refused(manager.post(`${path}/confirm`), 403);
  expect(await d2.post(`${path}/ask-to-move`, { date: '2027-06-08', note: 'On a trip' })).toMatchObject({
    slotAt,
    askedDate: '2027-06-08',
  });
  expect((await manager.get(`${path}/free-slots`)).days[0].day).toBe('2027-06-08');
  expect(await manager.post(`${path}/schedule`, { slotAt })).toMatchObject({ slotAt, askedDate: null });
  expect((await d2.titles()).at(-1)).toBe('Visit stays as booked: AB 123 C');
});
