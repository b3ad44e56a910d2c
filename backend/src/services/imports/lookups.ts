import { FLEET, type Member } from '@corporate-car/domain/members';
import { plateAsTyped, plateWithoutSpaces } from '@corporate-car/domain/vehicles';
import { shortened } from '@corporate-car/domain/words';
import { uniq } from 'es-toolkit';
import type { Context } from '../../context';
import { invalid } from '../../errors';
import { accountsByEmail } from '../../repositories/members';
import { holdVehiclesWithPlates, type VehicleBrief } from '../../repositories/vehicles';

/** Finds a vehicle by its exact plate or else, where that gives just one, ignoring spaces. The first added wins. */
class Plates<Vehicle extends { plate: string }> {
  private readonly alike = new Map<string, Map<string, Vehicle>>();

  constructor(vehicles: Vehicle[]) {
    for (const vehicle of vehicles) this.add(vehicle);
  }

  add(vehicle: Vehicle): void {
    const key = plateWithoutSpaces(vehicle.plate);
    const group = this.alike.get(key) ?? new Map<string, Vehicle>();
    if (!group.has(vehicle.plate)) this.alike.set(key, group.set(vehicle.plate, vehicle));
  }

  find(typed: string): Vehicle | undefined {
    const group = this.alike.get(plateWithoutSpaces(typed));
    return group?.size === 1 ? [...group.values()][0] : group?.get(plateAsTyped(typed));
  }

  require(typed: string | null): Vehicle {
    if (!typed) throw invalid({ plate: 'Fill this in.' });
    const vehicle = this.find(typed);
    if (vehicle) return vehicle;
    const rivals = [...(this.alike.get(plateWithoutSpaces(typed))?.keys() ?? [])];
    throw invalid({
      plate:
        rivals.length > 0
          ? `“${typed}” could be ${rivals.join(' or ')}. Write it with its spaces.`
          : `Unknown plate “${shortened(typed, 40)}”. Add the vehicle first.`,
    });
  }
}

export async function platesAmong(
  context: Context,
  typed: string[],
  which?: 'even archived',
): Promise<Plates<VehicleBrief>> {
  const vehicles = await holdVehiclesWithPlates(context, uniq(typed.map(plateWithoutSpaces)));
  return new Plates(vehicles.filter((vehicle) => which || !vehicle.archived));
}

/** The company's current drivers and managers among a file's e-mail addresses. */
interface Drivers {
  ids: string[];
  /** Undefined for an address without an account. Any other account refuses the row. */
  find: (email: string) => Member | undefined;
  require: (email: string) => Member;
}

export async function driversAmong(context: Context, field: string, emails: string[]): Promise<Drivers> {
  const accounts = await accountsByEmail(context, uniq(emails.map((email) => email.toLowerCase())));
  const drivers = accounts.filter(
    ({ companyId, status, role }) => companyId === context.company.id && status !== 'removed' && FLEET.includes(role),
  );
  const taken = new Set(accounts.map((account) => account.email));
  const byEmail = new Map(drivers.map((driver) => [driver.email, driver]));

  function requireDriver(email: string): Member {
    const driver = byEmail.get(email.toLowerCase());
    if (driver) return driver;
    throw invalid({ [field]: `“${shortened(email, 80)}” is not a current driver or manager of this company.` });
  }

  return {
    ids: drivers.map((driver) => driver.userId),
    find: (email) => (taken.has(email.toLowerCase()) ? requireDriver(email) : undefined),
    require: requireDriver,
  };
}
