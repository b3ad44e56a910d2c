import { addDays, startOfDay } from '@corporate-car/domain/dates';
import { SLOT_PASSES_AFTER_MS } from '@corporate-car/domain/serviceRequests';
import sql, { type Sql } from 'sql-template-tag';
import type { Scope } from '../context';

// When a car is at its workshop, as conditions on a service request `r`. Lists, booking and the agenda all ask here.

export const isBooked = sql`r.status IN ('scheduled', 'in_progress')`;

export const boundsOf = ({ company }: Scope, day: string): { starts: Date; ends: Date } => ({
  starts: startOfDay(day, company.timeZone),
  ends: startOfDay(addDays(day, 1), company.timeZone),
});

export const slotPassed = ({ now }: Scope): Sql =>
  sql`r.status = 'scheduled' AND r.slot_at <= ${new Date(now.getTime() - SLOT_PASSES_AFTER_MS)}`;
export const isLate = ({ now }: Scope): Sql => sql`r.status = 'in_progress' AND r.expected_ready_at <= ${now}`;

export const arrives = sql`least(r.slot_at, r.started_at)`;
export const plannedEnd = sql`coalesce(r.expected_ready_at, r.slot_at + r.duration_min * INTERVAL '1 minute')`;

/** Nobody knows when a car that has outstayed its plan will leave, so it keeps its place from day to day. */
export const leaves = (scope: Scope): Sql => sql`
  CASE WHEN r.status = 'in_progress' AND ${plannedEnd} <= ${scope.now} THEN ${boundsOf(scope, scope.today).ends}
    ELSE ${plannedEnd} END`;

/** A finished visit ends on the day that it was done, even if its slot was later. */
export const isThereOn = (scope: Scope, day: Sql, starts: Sql, ends: Sql): Sql => sql`
  r.around_stay && tstzrange(${starts}, ${ends}) AND
  CASE WHEN r.status = 'done' THEN r.completed_on = ${day} OR (r.completed_on > ${day} AND ${arrives} < ${ends})
    ELSE ${arrives} < ${ends} AND ${leaves(scope)} > ${starts} END`;
