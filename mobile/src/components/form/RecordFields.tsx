import { memberEndpoints } from '@corporate-car/domain/members';
import { vehicleEndpoints } from '@corporate-car/domain/vehicles';
import type { ReactNode } from 'react';
import { readEveryPage } from '../../api/calls';
import { usePages, useRead, type Pages } from '../../api/reading';
import { useHome } from '../../hooks/useHome';
import { useVehicle } from '../../hooks/useVehicle';
import { useField } from './Field';
import { Picker, type Option, type Picked } from './Picker';
import type { FieldProps } from './useForm';

const idsIn = (picked: Picked): string[] => [picked].flat().flatMap((id) => id ?? []);

function summarize(picked: Picked, first: string | undefined, none = 'Choose'): string {
  const { length } = idsIn(picked);
  return length === 0 ? none : `${first ?? '…'}${length > 1 ? ` and ${length - 1} more` : ''}`;
}

const withNone = (options: Option[] | undefined, none: string | undefined): Option[] | undefined =>
  options && none ? [{ id: null, label: none }, ...options] : options;

/** `none` names the choice of no vehicle, where that is one. */
export function VehiclePicker({
  field,
  none,
}: {
  field: Parameters<typeof Picker>[0]['field'];
  none?: string;
}): ReactNode {
  const first = useVehicle(idsIn(field.value)[0]).data;
  const own = useHome().data?.vehicles;
  function useOptions(q: string): Pages<Option> {
    const pages = usePages(vehicleEndpoints.list, { q });
    const vehicles = pages.data ?? (pages.failure && own?.length ? own : undefined);
    return {
      ...pages,
      data: withNone(
        vehicles?.map(({ id, plate, make, model }) => ({ id, label: plate, detail: `${make} ${model}` })),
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
      everyId={everyId}
    />
  );
}

export const VehicleField = (props: FieldProps): ReactNode => <VehiclePicker field={useField(props)} />;

export function DriverField({ none, ...props }: FieldProps & { none?: string }): ReactNode {
  const field = useField<Picked>(props);
  const [userId] = idsIn(field.value);
  const first = useRead(memberEndpoints.get, userId ? { userId } : null).data;
  function useOptions(q: string): Pages<Option> {
    const pages = usePages(memberEndpoints.list, { assignable: true, q });
    return {
      ...pages,
      data: withNone(
        pages.data?.map((member) => ({
          id: member.userId,
          label: member.displayName,
          detail: member.status === 'pending' ? 'Invited' : member.email,
        })),
        none,
      ),
    };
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
