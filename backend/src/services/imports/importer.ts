import { IMPORT_COLUMNS, type ImportInput, type ImportKind, type ImportResult } from '@corporate-car/domain/imports';
import { retry } from 'es-toolkit';
import { inChild } from '../../child/run';
import type { Context } from '../../context';
import { unpackRows } from '../../csv/packedRows';
import { ownerOf, type Sheet } from '../../csv/sheet';
import { unreadable, type Row } from '../../csv/table';
import { requireRoom } from '../../disk/space';
import { codeOf } from '../../errors';
import { takeTurn } from '../../repositories/companies';
import { pacedSteps, reportProgress, step } from '../shared/steps';
import { analyzeGrownTables } from '../vacuum';
import { importRows, Tally, type Importer, type Job, type Part } from './parts';
import { inTurn } from './queue';
import { Journal } from './repeats';
import { rowReaders } from './rows';

/** A row with its indexes and all that follows from it, generously. */
const DISK_BYTES_PER_ROW = 3000;
/** Rejected rows are quick, so the pace alone would give the first good ones after them too long a step. */
const MOST_ROWS_A_STEP = 400;
const MOST_ROWS_TO_FINISH_AN_OWNER = 100;

/** Somebody saved or deleted a record while a step was reading. Taken again, the step rejects that row by its line. */
const isClash = (error: unknown): boolean => ['duplicate', 'stale'].includes(codeOf(error));

/** The next rows, and the rest of the last one's owner: nobody should see half of a car's history. */
function nextRows<Item>({ rows }: Sheet, { tally, columns, importer }: Job<Item>, size: number): Row[] {
  const next = [...unpackRows(rows, tally.done, tally.done + size + MOST_ROWS_TO_FINISH_AN_OWNER)];
  const owners = next.slice(size - 1).map((row) => ownerOf(row, columns, importer));
  const change = owners.findIndex((owner) => !owner || owner !== owners[0]);
  return change < 0 ? next : next.slice(0, size + Math.max(change - 1, 0));
}

async function runImport<Item>(
  outer: Context,
  input: ImportInput,
  importer: Importer<ImportKind, Item, string>,
): Promise<ImportResult> {
  const { kind, prepare, ...layout } = importer;
  const { dryRun } = input;
  const columns = IMPORT_COLUMNS[kind];
  const sheet = await inChild('readSheet', { ...layout, input, columns, currency: outer.company });
  const { headers, missingColumns } = sheet;
  const total = sheet.rows.starts.length;
  if (missingColumns.length > 0 && !dryRun)
    throw unreadable(
      `The file has no column for ${missingColumns.join(', ')}. Name its columns as the template does, or map them in the preview.`,
    );

  const tally = new Tally();
  const job = { importer, columns, readerFor: rowReaders(outer, sheet, columns), dryRun, tally };
  const journal = outer.attempt && !dryRun ? new Journal(outer.attempt, input.file) : undefined;

  async function takeStep(context: Context, size: number): Promise<Part> {
    if (dryRun) return importRows(context, job, nextRows(sheet, job, size));
    await takeTurn(context, 'import');
    // A repeat may be running beside its first attempt.
    const taken = await journal?.recall(context, tally.done);
    if (taken) return taken;
    await requireRoom(context, (total - tally.done) * DISK_BYTES_PER_ROW);
    const part = await importRows(context, job, nextRows(sheet, job, size));
    await journal?.keep(context, tally.done, part);
    return part;
  }

  // What was done before a cut is recalled first, since those quick steps would mislead the pace.
  while (journal && tally.done < total) {
    const taken = await step(outer, (context) => journal.recall(context, tally.done));
    if (!taken) break;
    tally.add(taken);
  }
  const paced = pacedSteps(outer, { most: MOST_ROWS_A_STEP });
  while (tally.done < total) {
    tally.add(await retry(() => paced(takeStep), { retries: 3, shouldRetry: isClash }));
    reportProgress(outer, 'import', tally.done, total);
  }
  if (!dryRun) await analyzeGrownTables(outer);
  return { ...tally.report(), headers, missingColumns };
}

export const importWith =
  <Kind extends ImportKind, Item>(importer: Importer<Kind, Item>) =>
  (context: Context, input: ImportInput): Promise<ImportResult> =>
    inTurn(input.file, () => runImport(context, input, importer as Importer<ImportKind, Item, string>));
