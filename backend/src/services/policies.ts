import { MANAGERS } from '@corporate-car/domain/members';
import type { Policy, PolicyDetail, policyEndpoints as api } from '@corporate-car/domain/policies';
import type { Context } from '../context';
import { conflict, Refusal, requireVersion } from '../errors';
import {
  announcementsOf,
  countAnnouncement,
  deleteAcks,
  driversYetToAcknowledge,
  findPolicy,
  insertAck,
  pageOfAcks,
  policies,
  renameInNotices,
  type Announcement,
} from '../repositories/policies';
import { accessTo } from './shared/access';
import { consequence } from './shared/consequences';
import { differences } from './shared/input';
import { changed, notify, reviewNotices } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfPolicies as listPolicies } from '../repositories/policies';

const access = accessTo('policies', 'policy', findPolicy);
const pathOf = (id: string): string => `/policies/${id}`;
const nameOf = ({ kind, title }: Policy): string => `${kind}: ${title}`;
const wrongStatus = (message: string): Error => conflict('wrong_status', message);

/** A driver could read the policy until it was archived, so their refusal says what became of it. */
const explainArchived =
  (context: Context, id: string) =>
  async (error: unknown): Promise<never> => {
    const denied = error instanceof Refusal && error.status === 403;
    if (!denied || (await findPolicy(context, id))?.status !== 'archived') throw error;
    throw new Refusal(403, 'archived', 'This policy has been archived, and no longer applies.');
  };

export const getPolicy: Service<typeof api.get> = (context, { id }) =>
  access.get(context, { id }).catch(explainArchived(context, id));

const premiseOf = ({ requiresAck, announcements }: Announcement): string =>
  `${requiresAck ? 'confirm' : 'read'}:${announcements}`;

/** Only the latest notice of a published policy applies, and only while it asks what the policy asks. */
export const policiesChanged = consequence(async (scope, ids) =>
  reviewNotices(
    scope,
    (await announcementsOf(scope, ids)).map((policy) => ({
      refPath: pathOf(policy.id),
      premises: policy.status === 'published' ? [premiseOf(policy)] : [],
    })),
  ),
);

async function saved(context: Context, id: string, news?: 'New' | 'Changed'): Promise<PolicyDetail> {
  const premise = news && premiseOf(await countAnnouncement(context, id));
  policiesChanged(context, [id]);
  const policy = await access.reread(context, { id });
  if (news) {
    await notify(context, {
      category: 'policy',
      title: `${news} ${nameOf(policy)}`,
      body: policy.requiresAck ? 'Please read it, and confirm that you have.' : 'Open it to read.',
      refPath: pathOf(id),
      premise,
      ...(policy.requiresAck ? { userIds: await driversYetToAcknowledge(context, id) } : { roles: ['driver'] }),
    });
  }
  changed(context, 'policies', { id, roles: policy.status === 'draft' ? MANAGERS : [...MANAGERS, 'driver'] });
  return policy;
}

export const createPolicy: Service<typeof api.create> = (context, { clientId, ...input }) =>
  once(context, { kind: 'policy', clientId, find: findPolicy }, async (id) => {
    await policies.insert(context, { ...input, id });
    return saved(context, id);
  });

export const updatePolicy: Service<typeof api.update> = async (context, { id, version, ...input }) => {
  const policy = await access.lock(context, { id });
  requireVersion(policy, version);
  const changes = differences(policy, input);
  if (Object.keys(changes).length === 0) return policy;
  const newText = 'bodyMd' in changes;
  await policies.update(context, id, changes);
  if (newText) await deleteAcks(context, id);
  if (changes.title || changes.kind) {
    const userIds = await renameInNotices(context, pathOf(id), nameOf({ ...policy, ...changes }));
    changed(context, 'notifications', { roles: [], userIds });
  }
  const asksAgain = policy.status === 'published' && (changes.requiresAck ?? (newText && policy.requiresAck));
  return saved(context, id, asksAgain ? 'Changed' : undefined);
};

export const removePolicy: Service<typeof api.remove> = async (context, { id }) => {
  if ((await access.lockToDelete(context, { id })).status !== 'draft')
    throw wrongStatus('Only a draft can be deleted. Archive a published policy instead.');
  await policies.remove(context, id);
  changed(context, 'policies', { id });
};

export const publishPolicy: Service<typeof api.publish> = async (context, { id }) => {
  const policy = await access.lock(context, { id });
  if (policy.status === 'published') return policy;
  await policies.update(context, id, { status: 'published', publishedAt: context.now.toISOString() });
  return saved(context, id, 'New');
};

export const archivePolicy: Service<typeof api.archive> = async (context, { id }) => {
  if ((await access.lock(context, { id })).status === 'draft')
    throw wrongStatus('A draft has never been published. Delete it instead.');
  await policies.update(context, id, { status: 'archived' });
  return saved(context, id);
};

export const acknowledgePolicy: Service<typeof api.ack> = async (context, { id, version }) => {
  const policy = await access.lock(context, { id }).catch(explainArchived(context, id));
  if (policy.status !== 'published') throw wrongStatus('Only a published policy can be acknowledged.');
  requireVersion(policy, version);
  await insertAck(context, id);
  changed(context, 'policies', { id, userIds: [context.actor.id] });
  return access.reread(context, { id });
};

export const listAcks: Service<typeof api.acks> = async (context, query) => {
  await access.get(context, query);
  return pageOfAcks(context, query);
};
