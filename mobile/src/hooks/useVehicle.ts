import { vehicleEndpoints, type Vehicle } from '@corporate-car/domain/vehicles';
import { useRead, type Reading } from '../api/reading';
import { useHome } from './useHome';

/** One's own cars come with Home, and so are known offline. */
export function useVehicle(id: string | null | undefined): Reading<Vehicle> {
  const home = useHome();
  const own = home.data?.vehicles.find((vehicle) => vehicle.id === id);
  const other = useRead(vehicleEndpoints.get, id && !own ? { id } : null);
  return own ? { ...home, data: own } : other;
}

/** The title of a list that may be narrowed to one vehicle. */
export function useTitleFor(title: string, vehicleId: string | undefined): string {
  const plate = useVehicle(vehicleId).data?.plate;
  return plate ? `${plate} · ${title}` : title;
}
