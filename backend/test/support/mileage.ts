import { newFleet } from './fleet';

/** A fleet whose car shows this figure, with the calls that tests of the odometer make most. */
export async function newFleetAt(server, odometerKm) {
  const fleet = await newFleet(server, {}, { odometerKm });
  const vehicle = `/vehicles/${fleet.car.id}`;
  return {
    ...fleet,
    vehicle,
    log: (km, takenAt?) => fleet.d1.post(`${vehicle}/odometer-readings`, { km, takenAt }),
    decide: ({ id }, how) => fleet.manager.post(`/odometer-readings/${id}/${how}`),
    odometer: async () => (await fleet.manager.get(vehicle)).odometerKm,
    readings: async () =>
      (await fleet.manager.list(`${vehicle}/odometer-readings`)).map(({ km, status }) => `${km} ${status}`).reverse(),
  };
}
