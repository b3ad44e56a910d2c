import { randomUUID } from 'node:crypto';
import { dayIn, formatDay } from '@corporate-car/domain/dates';
import { fineInput } from '@corporate-car/domain/fines';
import { moneyFormatter } from '@corporate-car/domain/money';
import { invalid, validated } from '../../errors';
import { knownReferences } from '../../repositories/fines';
import { addFines, draftFine, type NewFine } from '../fines/fines';
import { driversAmong, platesAmong } from './lookups';
import type { Importer } from './parts';

export const fineImporter: Importer<'fines', NewFine> = {
  kind: 'fines',
  dateColumns: ['issuedAt', 'dueDate', 'discountUntil'],
  amountColumns: ['amount', 'discountedAmount'],
  prepare: async (context, column, claims) => {
    const plates = await platesAmong(context, column('plate'), 'even archived');
    const drivers = await driversAmong(context, 'driverEmail', column('driverEmail'));
    const filed = new Set((await knownReferences(context, column('externalRef'))).map((each) => each.toLowerCase()));
    const money = moneyFormatter(context.company);
    return {
      read: (row) => {
        const vehicle = plates.require(row.text('plate'));
        const email = row.text('driverEmail');
        const driverId = email && drivers.require(email).userId;
        const input = validated(fineInput, {
          vehicleId: vehicle.id,
          driverId,
          externalRef: row.text('externalRef'),
          violation: row.text('violation'),
          location: row.text('location'),
          issuedAt: row.instant('issuedAt'),
          amountMinor: row.amount('amount'),
          dueDate: row.day('dueDate'),
          discountedMinor: row.amount('discountedAmount'),
          discountUntil: row.day('discountUntil'),
          paymentUrl: row.text('paymentUrl'),
        });
        const fine = draftFine(context, randomUUID(), vehicle.plate, input);
        const reference = fine.externalRef.toLowerCase();
        const twin = claims.get(reference);
        if (twin || filed.has(reference))
          throw invalid({
            externalRef: `${fine.externalRef} is a duplicate of ${twin ? `line ${twin.line}` : 'a fine on file'}.`,
          });
        claims.set(reference, { line: row.line });
        return fine;
      },
      describe: (fine) =>
        [
          fine.externalRef,
          fine.plate,
          fine.violation,
          money(fine.amountMinor),
          `issued ${formatDay(dayIn(fine.issuedAt, context.company.timeZone))}`,
          `due ${formatDay(fine.dueDate)}`,
        ].join(' · '),
      save: (fines) => addFines(context, fines),
    };
  },
};
