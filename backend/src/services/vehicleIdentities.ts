import type { FieldErrors } from '@corporate-car/domain/errors';
import { plateWithoutSpaces } from '@corporate-car/domain/vehicles';
import type { Scope } from '../context';
import { conflict } from '../errors';
import { takeTurn } from '../repositories/companies';
import { vehiclesKnownAs, type VehicleIdentity } from '../repositories/vehicles';

/** A vehicle on file, or on a line of a file that is being imported. */
type Known = VehicleIdentity & { line?: number };

const placeOf = ({ line }: Known): string => (line ? `line ${line}` : 'file');

/** No two active vehicles have one VIN, or plates that differ only in their spaces. */
class Identities {
  private readonly byPlate = new Map<string, Known>();
  private readonly byVin = new Map<string, Known>();

  add(vehicle: Known): void {
    this.byPlate.set(plateWithoutSpaces(vehicle.plate), vehicle);
    if (vehicle.vin) this.byVin.set(vehicle.vin, vehicle);
  }

  clashOf({ plate, vin }: Partial<VehicleIdentity>): FieldErrors {
    const twin = plate && this.byPlate.get(plateWithoutSpaces(plate));
    if (twin) return { plate: `${plate} is a duplicate: ${twin.plate} is already on ${placeOf(twin)}.` };
    const bearer = vin && this.byVin.get(vin);
    return bearer ? { vin: `This VIN is a duplicate: ${bearer.plate} is already on ${placeOf(bearer)} with it.` } : {};
  }
}

/** Who has these plates and VINs. Nobody else can take one before the commit: an index cannot see to that, as older data has pairs. */
export async function identitiesAmong(scope: Scope, plates: string[], vins: string[]): Promise<Identities> {
  await takeTurn(scope, 'vehicles');
  const identities = new Identities();
  const known = await vehiclesKnownAs(
    scope,
    plates.map(plateWithoutSpaces),
    vins.map((vin) => vin.toUpperCase()),
  );
  for (const vehicle of known) identities.add(vehicle);
  return identities;
}

export async function requireUnclaimed(scope: Scope, { plate, vin }: Partial<VehicleIdentity>): Promise<void> {
  if (!plate && !vin) return;
  const identities = await identitiesAmong(scope, plate ? [plate] : [], vin ? [vin] : []);
  const [clash] = Object.entries(identities.clashOf({ plate, vin }));
  if (clash) throw conflict('duplicate', clash[1], clash[0]);
}
