import { expect, test } from 'vitest';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

test('requests that state one figure leave no reading behind when they are deleted at once', async () => {
  const { d1, car, request } = await newFleet(server);
  for (let round = 0; round < 10; round += 1) {
    const made = [];
    for (let count = 0; count < 4; count += 1) made.push(await request({ odometerKm: 45_100 }));
    await Promise.all(made.map(({ path }) => d1.delete(path)));
    expect((await d1.get(`/vehicles/${car.id}`)).odometerKm).toBe(45_000);
  }
});
