import sql, { raw, type Sql } from 'sql-template-tag';
import { clockOf, steadyTime, type ClockState } from '../clock';
import type { Work } from '../context';

const msOf = (column: string): Sql => raw(`round(extract(epoch FROM ${column}) * 1000)::float8`);

export async function findClockState({ db }: Work): Promise<ClockState | undefined> {
  const [state] = await db.column<ClockState>(sql`
    SELECT json_build_object('seenAt', ${msOf('seen_at')}, 'jumpedBy', jumped_by_ms, 'doubtedSince', ${msOf('doubted_since')})
    FROM clock WHERE only_row`);
  return state;
}

export function saveClockState({ db }: Work, { seenAt, jumpedBy, doubtedSince }: ClockState): Promise<void> {
  return db.run(sql`
    INSERT INTO clock (seen_at, jumped_by_ms, doubted_since)
    VALUES (${new Date(seenAt)}, ${jumpedBy}, ${doubtedSince === null ? null : new Date(doubtedSince)})
    ON CONFLICT (only_row) DO UPDATE SET
      seen_at = excluded.seen_at, jumped_by_ms = excluded.jumped_by_ms, doubted_since = excluded.doubted_since`);
}

/** For a token or code. A doubted jump neither ends one nor revives one, and one issued since it runs out as usual. */
export function unexpired(work: Work, column: string): Sql {
  const clock = clockOf(work);
  const [expiry, steady] = [raw(column), new Date(steadyTime(clock))];
  if (clock.doubtedSince === null || clock.jumpedBy < 0) return sql`${expiry} > ${steady}`;
  return sql`(${expiry} > ${work.now} OR (${expiry} > ${steady} AND ${expiry} <= ${new Date(clock.doubtedSince)}))`;
}
