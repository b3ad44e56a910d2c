import { difference, groupBy, partition } from 'es-toolkit';
import { scopeOf, type Scope, type Work } from '../../context';
import { allCompanies } from '../../repositories/companies';
import { insertErasures } from '../../repositories/deletionRequests';
import { allPlaces, savePlaces, type NamePlace } from '../../repositories/namePlaces';
import { textsAt, type StoredText } from '../../repositories/narratives';
import type { Ledger } from '../backups/ledgerFile';
import { saveStruck } from './copies';
import { eraseAgain } from './erasure';
import type { Found } from './mentions';
import { fits, keyOf, strike } from './places';

/** In the order of the first time. Returns the places that the restored texts do not have. */
async function strikeAgain(scope: Scope, places: NamePlace[]): Promise<Set<NamePlace>> {
  const originals = new Map((await textsAt(scope, places, true)).map((source) => [keyOf(source), source]));
  const texts = new Map<string, StoredText>();
  const struck: Found[] = [];
  const missed = new Set<NamePlace>();
  for (const place of places) {
    const source = texts.get(keyOf(place)) ?? originals.get(keyOf(place));
    if (source && fits(source.text, place)) {
      struck.push({ source, place, certain: true });
      texts.set(keyOf(place), { ...source, text: strike(source.text, place) });
    } else missed.add(place);
  }
  await saveStruck(scope, [...texts.values()], struck);
  return missed;
}

async function repeatInCompany(scope: Scope, ledger: Ledger, restored: Map<string, NamePlace>): Promise<void> {
  const waitsInBackup = ({ id }: NamePlace): boolean => restored.get(id)?.outcome === 'waiting';
  const later = ledger.places.filter(
    (place) => place.companyId === scope.company.id && (!restored.has(place.id) || waitsInBackup(place)),
  );
  const missed = await strikeAgain(
    scope,
    later.filter(({ outcome }) => outcome === 'struck'),
  );
  // A missed place is saved too, since another backup may have its text.
  await savePlaces(
    scope,
    later.filter((place) => place.outcome !== 'waiting' && !(missed.has(place) && waitsInBackup(place))),
  );

  // What still waited, or reads differently in the backup, is found again by the name that the backup brought back.
  const byMember = groupBy(later, ({ userId }) => userId);
  for (const erasure of ledger.erasures) {
    const [open, decided] = partition(
      byMember[erasure.userId] ?? [],
      (place) => place.outcome === 'waiting' || missed.has(place),
    );
    await eraseAgain(scope, erasure, new Set(difference(decided.map(keyOf), open.map(keyOf))));
  }
}

/** Brings data that was just restored up to the ledger. */
export async function repeatErasures(work: Work, ledger: Ledger): Promise<void> {
  await insertErasures(work, ledger.erasures);
  const restored = new Map((await allPlaces(work)).map((place) => [place.id, place]));
  for (const company of await allCompanies(work)) await repeatInCompany(scopeOf(work, company), ledger, restored);
}
