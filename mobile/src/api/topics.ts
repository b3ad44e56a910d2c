import { TOPICS, type Topic } from '@corporate-car/domain/events';

export type CacheTag = Topic | { type: Topic; id: string };

/** By a path's first part. Any other part is its own topic: `service-requests` is `serviceRequests`. */
const READS: Record<string, Topic[]> = {
  home: TOPICS.filter((topic) => !['expenses', 'workshops', 'supportTickets'].includes(topic)),
  agenda: ['serviceRequests', 'workshops'],
  glovebox: ['documents'],
  reminders: ['documents', 'serviceRequests', 'me', 'company'],
  'calendar-feed': ['me'],
  'odometer-readings': ['odometer'],
  jobs: ['notifications', 'documents'],
};

/** What else a write may change. The event stream says so too, but it may be down. */
const KNOCKS_ON: Partial<Record<Topic, Topic[]>> = {
  serviceRequests: ['expenses', 'maintenancePlans'],
  odometer: ['odometer', 'vehicles', 'expenses', 'serviceRequests', 'maintenancePlans'],
  expenses: ['maintenancePlans', 'odometer', 'vehicles'],
  vehicles: ['documents', 'maintenancePlans', 'odometer'],
  // A change to one term may change which others are renewed, watched and reminded of.
  documents: ['documents', 'notifications'],
  fines: ['expenses'],
  company: ['documents'],
};

function subjectOf(url: string): { topics: Topic[]; id?: string } {
  if (/^\/vehicles\/[^/?]+\/odometer-readings/.test(url)) return { topics: ['odometer'] };
  const [, part = '', id] = /^\/([\w-]+)(?:\/([0-9a-f-]{36}))?/.exec(url) ?? [];
  return { id, topics: READS[part] ?? TOPICS.filter((topic) => topic.toLowerCase() === part.replace('-', '')) };
}

/** One record and the lists, or everything on the topic. */
export const tagsForChange = (type: Topic, id?: string): CacheTag[] =>
  id
    ? [
        { type, id },
        { type, id: 'LIST' },
      ]
    : [type];

export function tagsOfRead(url: string): CacheTag[] {
  const { topics, id = 'LIST' } = subjectOf(url);
  const tags = topics.map((type) => ({ type, id }));
  // A request warns of the car's documents and of its own held readings.
  const warnedOf: Topic[] = url.startsWith('/service-requests/') ? ['documents', 'odometer'] : [];
  return [...tags, ...warnedOf.map((type) => ({ type, id: 'LIST' }))];
}

export function tagsOfWrite(url: string): CacheTag[] {
  const { topics, id } = subjectOf(url);
  return topics.flatMap((topic) => [...tagsForChange(topic, id), ...(KNOCKS_ON[topic] ?? [])]);
}
