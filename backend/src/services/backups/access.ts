import type { Role } from '@corporate-car/domain/members';
import { differenceBy, groupBy, keyBy } from 'es-toolkit';
import type { Scope } from '../../context';
import {
  accessOfEveryone,
  carryOverMembers,
  dropAssignments,
  dropRequestsOpenedByAdmin,
  vehiclesInUse,
  voidPassword,
  type Access,
  type Assignment,
} from '../../repositories/restoredAccess';
import { revokeSessions } from '../../repositories/sessions';
import { insertAssignments } from '../../repositories/vehicles';
import { documentsChanged } from '../documents/standings';
import { mileageChanged } from '../maintenance/mileage';
import { endAccess, memberChanged, setRole } from '../members/members';
import { readerChanged } from '../members/readers';
import { visitsChanged } from '../serviceRequests/consequences';

const ours = ({ company }: Scope, members: Access[]): Access[] =>
  members.filter(({ companyId }) => companyId === company.id);
const restoredMembers = async (scope: Scope): Promise<Access[]> => ours(scope, await accessOfEveryone(scope));
const byId = (members: Access[]): Partial<Record<string, Access>> => keyBy(members, ({ userId }) => userId);

export const assignmentsOf = (members: Access[]): Assignment[] =>
  members.flatMap(({ userId, vehicleIds }) => vehicleIds.map((vehicleId) => ({ vehicleId, userId })));
const without = (pairs: Assignment[], others: Assignment[]): Assignment[] =>
  differenceBy(pairs, others, ({ vehicleId, userId }) => vehicleId + userId);

async function reassign(scope: Scope, leaving: Assignment[], joining: Assignment[]): Promise<void> {
  await dropAssignments(scope, leaving);
  await insertAssignments(scope, joining);
  const pairs = [...leaving, ...joining];
  const vehicleIds = pairs.map(({ vehicleId }) => vehicleId);
  documentsChanged(scope, [...vehicleIds, ...pairs.map(({ userId }) => userId)]);
  mileageChanged(scope, vehicleIds);
  visitsChanged(scope, vehicleIds);
}

/** Gives those who are still active the cars that an earlier restore took away. */
export function withCarsSetAside(members: Access[], setAside: Assignment[]): Access[] {
  const byDriver = groupBy(setAside, ({ userId }) => userId);
  return members.map((member) => {
    const cars = member.status === 'active' ? (byDriver[member.userId] ?? []) : [];
    return { ...member, vehicleIds: [...member.vehicleIds, ...cars.map(({ vehicleId }) => vehicleId)] };
  });
}

/** For a company that the replaced data has too. `present` are the members of that data. */
export async function keepPresentAccess(scope: Scope, present: Access[]): Promise<void> {
  const restored = await restoredMembers(scope);
  const [before, now] = [byId(restored), byId(present)];
  await carryOverMembers(scope);

  const inUse = new Set(await vehiclesInUse(scope));
  const wanted = assignmentsOf(ours(scope, present)).filter(({ vehicleId }) => inUse.has(vehicleId));
  await reassign(scope, without(assignmentsOf(restored), wanted), without(wanted, assignmentsOf(restored)));

  for (const { userId } of restored) if (!now[userId]) await endAccess(scope, userId, 'removed');
  for (const { userId, role, status } of ours(scope, present)) {
    const earlier = before[userId];
    if (earlier && earlier.role !== role) await readerChanged(scope, userId);
    if (earlier?.role !== role || earlier.status !== status) await memberChanged(scope, userId);
  }
}

const isRaise = (from: Role, to: Role): boolean => to === 'admin' || (from === 'driver' && to === 'manager');

/**
 * For a company that only the ledger remembers. It takes access away and never gives any. A ledger that is older than
 * the backup is not `current`: passwords and cars that it does not know may simply be newer.
 */
export async function repeatLosses(scope: Scope, ledger: Access[], current: boolean): Promise<void> {
  const known = byId(ledger);
  const restored = await restoredMembers(scope);
  if (current) {
    const remembered = restored.filter(({ userId }) => known[userId]);
    await reassign(scope, without(assignmentsOf(remembered), assignmentsOf(ledger)), []);
    const invitedAgain = remembered.filter(({ userId }) => known[userId]?.status !== 'removed');
    await dropRequestsOpenedByAdmin(
      scope,
      invitedAgain.map(({ userId }) => userId),
    );
  }
  for (const { userId, role, status, passwordMark } of restored) {
    const later = known[userId];
    if (!later || status === 'removed') continue;
    if (later.role !== role && !isRaise(role, later.role)) await setRole(scope, userId, later.role);
    if (later.status === 'removed') await endAccess(scope, userId, 'removed');
    else if (current && later.passwordMark !== passwordMark) {
      await voidPassword(scope, userId);
      await revokeSessions(scope, { userId }, 'new_password');
    }
  }
}
