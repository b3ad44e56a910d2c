import type { Topic } from '@corporate-car/domain/events';
import { MANAGERS } from '@corporate-car/domain/members';
import { uniq } from 'es-toolkit';
import type { Actor, Scope, Work } from '../../context';
import type { Signal } from '../../db/bus';
import {
  insertNotifications,
  markWithdrawn,
  type Audience,
  type Notice,
  type RecordState,
} from '../../repositories/notices';

export const userChannel = (userId: string): string => `user:${userId}`;

function channels(companyId: string, { roles = [], vehicleIds = [], userIds = [] }: Audience): string[] {
  return uniq([
    ...roles.map((role) => `${role}:${companyId}`),
    ...vehicleIds.map((id) => `vehicle:${id}`),
    ...userIds.map(userChannel),
  ]);
}

export const channelsOf = ({ id, companyId, role, vehicleIds }: Actor): string[] =>
  channels(companyId, { roles: [role], vehicleIds, userIds: [id] });

function publish({ db, runtime }: Work, to: string[], signal: Signal): void {
  if (to.length > 0) db.afterCommit(() => runtime.bus.publish(to, signal));
}

/** Tells open apps to fetch something again. It reaches the managers unless `roles` says otherwise. */
export function changed(
  scope: Scope,
  topic: Topic,
  { id, roles = MANAGERS, ...others }: Audience & { id?: string } = {},
): void {
  publish(scope, channels(scope.company.id, { roles, ...others }), { type: 'change', topic, id });
}

/** For members whose sign-ins, role or vehicles have changed. */
export function recheckStreams(work: Work, userIds: string[]): void {
  publish(work, userIds.map(userChannel), { type: 'recheck' });
}

/** Records notices of one category. Returns how many notifications that made. */
export async function notify(scope: Scope, what: Notice | Notice[]): Promise<number> {
  const notices = [what].flat();
  const [first] = notices;
  if (!first) return 0;
  const addressees = await insertNotifications(scope, notices);
  for (const addressee of addressees) scope.addressees?.set(addressee.id, addressee);
  const sent = addressees.filter(({ status }) => status === 'active');
  const refPath = notices.length === 1 ? first.refPath : undefined;
  publish(
    scope,
    sent.map(({ id }) => userChannel(id)),
    { type: 'notification', category: first.category, refPath },
  );
  return sent.reduce((sum, { count }) => sum + count, 0);
}

/** Hides the notices about these records that no longer apply, and shows those again that do. None is deleted or marked seen. */
export async function reviewNotices(scope: Scope, records: RecordState[]): Promise<void> {
  if (records.length > 0) changed(scope, 'notifications', { roles: [], userIds: await markWithdrawn(scope, records) });
}
