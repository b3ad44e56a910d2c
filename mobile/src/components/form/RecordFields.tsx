import { FLEET, memberEndpoints, type Member } from '@corporate-car/domain/members';
import { vehicleEndpoints } from '@corporate-car/domain/vehicles';
import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { readEveryPage, readNow } from '../../api/calls';
import { usePages, useRead } from '../../api/reading';
import { useAccount } from '../../hooks/useAccount';
import { useHome } from '../../hooks/useHome';
import { useResolved } from '../../hooks/useResolved';
import { useVehicle } from '../../hooks/useVehicle';
import { noVehicles } from '../States';
import { useField, type FieldState } from './Field';
import { Picker, type Option, type OptionList, type Picked } from './Picker';
import type { FieldProps } from './useForm';

const idsIn = (picked: Picked): string[] => [picked].flat().flatMap((id) => id ?? []);

function summarize(picked: Picked, first: string | undefined, none = 'Choose'): string {
  const { length } = idsIn(picked);
  if (length === 0) return none;
  if (!first) return `${length} chosen`;
  return length > 1 ? `${first} and ${(length - 1).toLocaleString()} more` : first;
}

const withNone = (options: Option[] | undefined, none: string | undefined): Option[] | undefined =>
  options && none ? [{ id: null, label: none }, ...options] : options;

interface VehicleChoice {
  /** Names the choice of no vehicle, where that is one. */
  none?: string;
  /** Offers managers the archived vehicles too, after the others. */
  evenArchived?: boolean;
}

export function VehiclePicker({ field, none, evenArchived }: VehicleChoice & { field: FieldState<Picked> }): ReactNode {
  const { manager } = useAccount();
  const first = useVehicle(idsIn(field.value)[0]).data;
  const own = useHome().data?.vehicles;
  function useOptions(q: string): OptionList {
    const active = usePages(vehicleEndpoints.list, { q });
    const onToArchived = evenArchived && manager && active.data && !active.hasMore;
    const archived = usePages(vehicleEndpoints.list, onToArchived ? { q, archived: true } : null);
    const vehicles = active.data?.concat(archived.data ?? []) ?? (active.failure && own?.length ? own : undefined);
    return {
      ...active,
      loadMore: (onToArchived ? archived : active).loadMore,
      data: withNone(
        vehicles?.map((vehicle) => ({
          id: vehicle.id,
          label: vehicle.plate,
          detail: `${vehicle.make} ${vehicle.model}${vehicle.archived ? ' · Archived' : ''}`,
        })),
        none,
      ),
    };
  }
  const everyId = async (q: string): Promise<string[]> =>
    (await readEveryPage(vehicleEndpoints.list, { q })).map(({ id }) => id);
  return (
    <Picker
      field={field}
      icon="car-outline"
      summary={summarize(field.value, first?.plate, none)}
      useOptions={useOptions}
      empty={noVehicles(manager)}
      everyId={everyId}
    />
  );
}

export const VehicleField = ({
  evenArchived,
  ...props
}: FieldProps & Pick<VehicleChoice, 'evenArchived'>): ReactNode => (
  <VehiclePicker field={useField(props)} evenArchived={evenArchived} />
);

function memberOption({ userId, displayName, status, role, email }: Member): Option {
  const detail = status === 'pending' ? 'Invited' : email;
  const mayDrive = status !== 'removed' && FLEET.includes(role);
  return { id: userId, label: displayName, detail: mayDrive ? detail : 'Can no longer be a driver' };
}

export function DriverField({ none, ...props }: FieldProps & { none?: string }): ReactNode {
  const field = useField<Picked>(props);
  const [userId] = idsIn(field.value);
  const first = useRead(memberEndpoints.get, userId ? { userId } : null).data;
  function useOptions(q: string): OptionList {
    const pages = usePages(memberEndpoints.list, { assignable: true, q });
    // Whoever is chosen is offered too, so that somebody who has been removed meanwhile can be unticked.
    const unlisted =
      q || !pages.data
        ? []
        : difference(
            idsIn(field.value),
            pages.data.map((member) => member.userId),
          );
    const chosen = useResolved(unlisted.join(), () =>
      Promise.all(unlisted.map((id) => readNow(memberEndpoints.get, { userId: id }))),
    );
    return { ...pages, data: withNone(pages.data && [...(chosen ?? []), ...pages.data].map(memberOption), none) };
  }
  return (
    <Picker
      field={field}
      icon="person-outline"
      summary={summarize(field.value, first?.displayName, none)}
      useOptions={useOptions}
    />
  );
}
