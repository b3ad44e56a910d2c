import type { ColumnName, ImportColumn, ImportKind, ImportResult } from '@corporate-car/domain/imports';
import type { Context } from '../../context';
import type { Layout } from '../../csv/sheet';
import { cellOf, type Row } from '../../csv/table';
import { Refusal } from '../../errors';
import type { RowReader } from './rows';

const PREVIEW_ROWS = 10;

/** A good row's hold on what no later row may have, such as a reference or a VIN. */
export interface Claim {
  line: number;
  plate?: string;
  /** Of something that several rows may have: how many have it so far. */
  count?: number;
}
export type Claims = Pick<Map<string, Claim>, 'get'> & { set: (key: string, claim: Claim) => void };

export interface Importer<Kind extends ImportKind, Item, Name extends string = ColumnName<Kind>> extends Layout<Name> {
  kind: Kind;
  /** Looks up what one step's rows refer to. `claims` spans the whole file. */
  prepare: (
    context: Context,
    column: (name: Name) => string[],
    claims: Claims,
  ) => Promise<{
    read: (row: RowReader<Name>) => Item;
    describe: (item: Item) => string;
    save: (items: Item[]) => Promise<ImportResult['invites'] | void>;
  }>;
}

/** What one step did. */
export interface Part extends Pick<ImportResult, 'imported' | 'rejected' | 'preview' | 'invites'> {
  claims: [string, Claim][];
}

const byLine = (a: { line: number }, b: { line: number }): number => a.line - b.line;

/** What the steps so far have done. A part is added only after its commit. */
export class Tally {
  readonly claims = new Map<string, Claim>();
  private readonly parts: Omit<Part, 'claims'>[] = [];
  /** How many rows have been dealt with. */
  done = 0;

  add({ claims, ...part }: Part): void {
    for (const [key, claim] of claims) this.claims.set(key, claim);
    this.parts.push(part);
    this.done += part.imported + part.rejected.length;
  }

  report(): Omit<Part, 'claims'> {
    const rejected = this.parts.flatMap((part) => part.rejected).sort(byLine);
    const previews = this.parts.flatMap((part) => part.preview).sort(byLine);
    const invites = this.parts.flatMap((part) => part.invites);
    return { imported: this.done - rejected.length, rejected, preview: previews.slice(0, PREVIEW_ROWS), invites };
  }
}

export interface Job<Item> {
  importer: Importer<ImportKind, Item, string>;
  columns: readonly ImportColumn[];
  readerFor: (row: Row) => RowReader<string>;
  dryRun: boolean;
  tally: Tally;
}

/** Keeps the good rows, and lists the bad ones by line with their cause. */
export async function importRows<Item>(context: Context, job: Job<Item>, rows: Row[]): Promise<Part> {
  const claimed = new Map<string, Claim>();
  const { read, describe, save } = await job.importer.prepare(
    context,
    (name) => rows.map((row) => cellOf(row, job.columns, name)),
    { get: (key) => claimed.get(key) ?? job.tally.claims.get(key), set: (key, claim) => claimed.set(key, claim) },
  );
  const good: { line: number; item: Item }[] = [];
  const rejected: Part['rejected'] = [];
  for (const row of rows) {
    try {
      good.push({ line: row.line, item: read(job.readerFor(row)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({
        line: row.line,
        message: error.message.replace('amountMinor:', 'amount:').replace('discountedMinor:', 'discountedAmount:'),
      });
    }
  }
  const invites = job.dryRun || good.length === 0 ? [] : ((await save(good.map(({ item }) => item))) ?? []);
  const preview = good
    .sort(byLine)
    .slice(0, PREVIEW_ROWS)
    .map(({ line, item }) => ({ line, text: describe(item) }));
  return { imported: good.length, rejected, preview, invites, claims: [...claimed] };
}
