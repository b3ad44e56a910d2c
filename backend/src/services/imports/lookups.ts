import { unique } from '@corporate-car/domain/lists';
import type { Member } from '@corporate-car/domain/members';
import { plateAsTyped, plateWithoutSpaces } from '@corporate-car/domain/vehicles';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../../context';
import { invalid } from '../../errors';
import { accountsByEmail } from '../../repositories/members';

/** Finds a vehicle by its exact plate or else, where that gives just one, ignoring spaces. The first added wins. */
export class Plates<Vehicle extends { plate: string }> {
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

/** Gives the driver or manager with an address, or undefined if it has no account. Any other account refuses the row. */
export async function driverFinder(
  context: Context,
  field: string,
  emails: string[],
): Promise<(email: string) => Member | undefined> {
  const accounts = await accountsByEmail(context, unique(emails.map((email) => email.toLowerCase())));
  const byEmail = new Map(accounts.map((account) => [account.email, account]));
  return (email) => {
    const account = byEmail.get(email.toLowerCase());
    if (
      account &&
      (account.companyId !== context.company.id || account.status === 'removed' || account.role === 'support')
    )
      throw notADriver(field, email);
    return account;
  };
}

export const notADriver = (field: string, email: string): Error =>
  invalid({ [field]: `“${shortened(email, 80)}” is not a current driver or manager of this company.` });
