import { MAX_NAMES_TOLD, type Told } from '@corporate-car/domain/told';
import type { Work } from '../../context';
import { namesOf, type Addressee } from '../../repositories/notices';

export function toldOf(addressees: Iterable<Addressee>): Told {
  const byName = [...addressees].sort((one, other) => one.name.localeCompare(other.name));
  const reached = byName.flatMap(({ id, name, status }) => (status === 'active' ? { id, name } : []));
  return {
    reached: reached.slice(0, MAX_NAMES_TOLD),
    reachedCount: reached.length,
    unreached: byName.flatMap(({ id, name, status }) => (status === 'active' ? [] : { id, name, why: status })),
  };
}

const named = (told: Told, nameOf: (id: string) => string): Told => ({
  ...told,
  reached: told.reached.map((person) => ({ ...person, name: nameOf(person.id) })),
  unreached: told.unreached.map((person) => ({ ...person, name: nameOf(person.id) })),
});

export const withoutNames = (told: Told): Told => named(told, () => '');

export async function withNames(work: Work, told: Told): Promise<Told> {
  const names = await namesOf(
    work,
    [...told.reached, ...told.unreached].map(({ id }) => id),
  );
  return named(told, (id) => names.get(id) ?? '');
}
