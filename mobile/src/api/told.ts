import type { Told } from '@corporate-car/domain/told';
import { counted } from '@corporate-car/domain/words';

const MOST_NAMED = 3;

export const toldIn = (answer: unknown): Told | undefined => (answer as { told?: Told } | null | undefined)?.told;

function named(people: { name: string }[], count = people.length): string {
  const names = people.map(({ name }) => name);
  if (count > Math.min(MOST_NAMED, names.length)) return counted(count, 'person', 'people');
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** Whom a write told and whom it could not, as its answer says. */
export function describeTold(answer: unknown): string | undefined {
  const told = toldIn(answer);
  if (!told) return undefined;
  const { reached, reachedCount, unreached } = told;
  const missed = Object.entries({ pending: 'not joined yet', removed: 'no longer in the company' }).map(
    ([why, reason]) => {
      const people = unreached.filter((person) => person.why === why);
      return people.length > 0 && `${named(people)} could not be told: ${reason}.`;
    },
  );
  const heard = reachedCount > 0 && `${named(reached, reachedCount)} ${reachedCount === 1 ? 'has' : 'have'} been told.`;
  return [heard, ...missed].filter(Boolean).join(' ') || 'Nobody was notified.';
}
