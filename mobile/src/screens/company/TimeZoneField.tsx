import zones from '@vvo/tzdb/raw-time-zones.json';
import { deburr } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useField } from '../../components/form/Field';
import { Picker, type Option, type OptionList, type Picked } from '../../components/form/Picker';
import type { FieldProps } from '../../components/form/useForm';

const spaced = (zone: string): string => zone.replaceAll('_', ' ');
const searchable = (text: string): string => deburr(spaced(text)).toLowerCase();

/** The list comes with the app, since Hermes has no `Intl.supportedValuesOf`. A zone is found by its older names too. */
function zonesMatching(search: string): Option[] {
  const all = [
    ...zones.map(({ name, group, countryName, mainCities }) => ({
      id: name,
      detail: `${countryName} · ${mainCities.join(', ')}`,
      aliases: group,
    })),
    { id: 'UTC', detail: 'Coordinated Universal Time', aliases: ['GMT'] },
  ];
  const wanted = searchable(search.trim());
  return all
    .filter(({ id, detail, aliases }) => searchable([id, detail, ...aliases].join()).includes(wanted))
    .map(({ id, detail }) => ({ id, detail, label: spaced(id) }))
    .sort((one, other) => (one.id < other.id ? -1 : 1));
}

function useZones(search: string): OptionList {
  return { data: useMemo(() => zonesMatching(search), [search]), failure: undefined, reload: async () => {} };
}

export function TimeZoneField(props: FieldProps): ReactNode {
  const field = useField<Picked>(props, { describe: (zone) => spaced(String(zone)) });
  return <Picker field={field} icon="globe-outline" summary={spaced(String(field.value))} useOptions={useZones} />;
}
