import { MAX_NAMES_TOLD, type Told } from '@corporate-car/domain/told';
import type { Addressee } from '../../repositories/notices';

export function toldOf(addressees: Addressee[]): Told {
  const byName = addressees.toSorted((one, other) => one.name.localeCompare(other.name));
  const reached = byName.flatMap(({ id, name, status }) => (status === 'active' ? { id, name } : []));
  return {
    reached: reached.slice(0, MAX_NAMES_TOLD),
    reachedCount: reached.length,
    unreached: byName.flatMap(({ id, name, status }) => (status === 'active' ? [] : { id, name, why: status })),
  };
}
