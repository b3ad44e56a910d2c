import { randomUUID } from 'node:crypto';
import * as field from '@corporate-car/domain/fields';
import { unique } from '@corporate-car/domain/lists';
import { MAX_DRIVERS_PER_VEHICLE, plateAsTyped, vehicleInput } from '@corporate-car/domain/vehicles';
import { kilometres } from '@corporate-car/domain/words';
import * as z from 'zod';
import { readWholeNumber } from '../../csv/numbers';
import { invalid, validated } from '../../errors';
import { everyVehicle } from '../../repositories/vehicles';
import { inviteNewcomers } from '../members/invites';
import { addVehicles } from '../vehicles';
import type { Importer } from './importer';
import { driversAmong, Plates } from './lookups';

const rowSchema = vehicleInput.extend({ driverEmails: z.array(field.email).max(MAX_DRIVERS_PER_VEHICLE) });

const emailsIn = (cell: string | null): string[] => cell?.split(/[\s,;|]+/).filter(Boolean) ?? [];

export const vehicleImporter: Importer<'vehicles', z.output<typeof rowSchema>> = {
  kind: 'vehicles',
  dateColumns: [],
  amountColumns: [],
  prepare: async (context, column) => {
    const plates = new Plates<{ plate: string; line?: number }>(
      (await everyVehicle(context)).filter((vehicle) => !vehicle.archived),
    );
    const drivers = await driversAmong(context, 'driverEmails', column('driverEmails').flatMap(emailsIn));
    return {
      read: ({ line, text }) => {
        const vehicle = validated(rowSchema, {
          plate: plateAsTyped(text('plate') ?? ''),
          make: text('make'),
          model: text('model'),
          year: readWholeNumber(text('year') ?? ''),
          vin: text('vin'),
          odometerKm: readWholeNumber(text('odometerKm') ?? ''),
          driverEmails: emailsIn(text('driverEmails')),
        });
        const twin = plates.find(vehicle.plate);
        if (twin)
          throw invalid({
            plate: `${vehicle.plate} is a duplicate: ${twin.plate} is already on ${twin.line ? `line ${twin.line}` : 'file'}.`,
          });
        vehicle.driverEmails.forEach(drivers.find);
        plates.add({ plate: vehicle.plate, line });
        return vehicle;
      },
      describe: (vehicle) =>
        [
          vehicle.plate,
          `${vehicle.make} ${vehicle.model}`,
          vehicle.year,
          kilometres(vehicle.odometerKm),
          ...vehicle.driverEmails,
        ].join(' · '),
      save: async (vehicles) => {
        const newcomers = unique(vehicles.flatMap((vehicle) => vehicle.driverEmails)).filter(
          (email) => !drivers.find(email),
        );
        const invites = await inviteNewcomers(context, newcomers, 'driver');
        const invited = new Map(invites.map((invite) => [invite.email, invite]));
        const idOf = (email: string): string | [] => (invited.get(email) ?? drivers.find(email))?.userId ?? [];
        await addVehicles(
          context,
          vehicles.map(({ driverEmails, ...vehicle }) => ({
            ...vehicle,
            id: randomUUID(),
            driverIds: driverEmails.flatMap(idOf),
          })),
        );
        return invites.map(({ email, inviteCode, inviteUrl }) => ({ email, inviteCode, inviteUrl }));
      },
    };
  },
};
