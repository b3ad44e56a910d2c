import { randomUUID } from 'node:crypto';
import * as field from '@corporate-car/domain/fields';
import {
  MAX_DRIVERS_PER_VEHICLE,
  plateAsTyped,
  plateWithoutSpaces,
  vehicleInput,
} from '@corporate-car/domain/vehicles';
import { kilometres } from '@corporate-car/domain/words';
import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { readWholeNumber } from '../../csv/numbers';
import { requireValid, validated } from '../../errors';
import { inviteNewcomers } from '../members/invites';
import { identitiesAmong } from '../vehicleIdentities';
import { addVehicles } from '../vehicles';
import { driversAmong } from './lookups';
import type { Importer } from './parts';

const rowSchema = vehicleInput.extend({ driverEmails: z.array(field.email).max(MAX_DRIVERS_PER_VEHICLE) });

const emailsIn = (cell: string | null): string[] => cell?.split(/[\s,;|]+/).filter(Boolean) ?? [];

export const vehicleImporter: Importer<'vehicles', z.output<typeof rowSchema>> = {
  kind: 'vehicles',
  dateColumns: [],
  amountColumns: [],
  prepare: async (context, column, claims) => {
    const identities = await identitiesAmong(context, column('plate'), column('vin'));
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
        const [plateKey, vinKey] = [plateWithoutSpaces(vehicle.plate), vehicle.vin && `VIN ${vehicle.vin}`];
        const [twin, bearer] = [claims.get(plateKey), vinKey && claims.get(vinKey)];
        if (twin) identities.add({ plate: '', vin: null, ...twin });
        if (bearer) identities.add({ plate: '', vin: vehicle.vin ?? null, ...bearer });
        requireValid(identities.clashOf(vehicle));
        vehicle.driverEmails.forEach(drivers.find);
        const claim = { line, plate: vehicle.plate };
        claims.set(plateKey, claim);
        if (vinKey) claims.set(vinKey, claim);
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
        const newcomers = uniq(vehicles.flatMap((vehicle) => vehicle.driverEmails)).filter(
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
