import { csvHeader, csvRows, type Cell } from '@corporate-car/domain/csv';
import type { PageQuery } from '@corporate-car/domain/endpoint';
import type { ExpenseFilter } from '@corporate-car/domain/expenses';
import { importHeaders } from '@corporate-car/domain/imports';
import { plainAmount } from '@corporate-car/domain/money';
import type { Context } from '../context';
import { everyPage, type JsonPage } from '../db/pages';
import { pageOfDocumentsToExport } from '../repositories/documents';
import { pageOfExpenses } from '../repositories/expenses';
import { pageOfVehiclesToExport } from '../repositories/vehicles';
import { inLane } from './shared/steps';

const pagesInLane = <T>(context: Context, read: (page: PageQuery) => Promise<JsonPage<T>>): AsyncGenerator<T[]> =>
  everyPage((page) => inLane(context, () => read(page)));

async function* writeCsv<T>(
  headers: string[],
  pages: AsyncIterable<T[]>,
  cellsOf: (item: T) => Cell[],
): AsyncGenerator<string> {
  let lead = csvHeader(headers);
  for await (const items of pages) {
    yield lead + csvRows(items.map(cellsOf));
    lead = '';
  }
}

export function exportVehicles(context: Context): AsyncGenerator<string> {
  return writeCsv(
    importHeaders('vehicles'),
    pagesInLane(context, (page) => pageOfVehiclesToExport(context, page)),
    ({ plate, make, model, year, vin, odometerKm, emails }) => [
      plate,
      make,
      model,
      year,
      vin,
      odometerKm,
      emails.join(' '),
    ],
  );
}

export function exportDocuments(context: Context): AsyncGenerator<string> {
  return writeCsv(
    [...importHeaders('documents'), 'status'],
    pagesInLane(context, (page) => pageOfDocumentsToExport(context, page)),
    (document) => {
      const { ownerType, ownerName, email, type, title, number, issuedOn, validFrom, expiresOn, status } = document;
      return [
        ownerType === 'vehicle' ? ownerName : '',
        email,
        type,
        title,
        number,
        issuedOn,
        validFrom,
        expiresOn,
        status,
      ];
    },
  );
}

export function exportExpenses(context: Context, filter: ExpenseFilter): AsyncGenerator<string> {
  const { currency, minorDigits } = context.company;
  return writeCsv(
    ['date', 'plate', 'category', 'amount', 'currency', 'note'],
    pagesInLane(context, (page) => pageOfExpenses(context, { ...filter, ...page })),
    ({ date, plate, category, amountMinor, note }) => [
      date,
      plate,
      category,
      plainAmount(amountMinor, minorDigits),
      currency,
      note,
    ],
  );
}
