import { counted } from '@corporate-car/domain/words';
import { workshopEndpoints } from '@corporate-car/domain/workshops';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { TableScreen } from '../../components/TableScreen';
import { go } from '../../navigation/go';
import { describeHours } from './hours';

export function WorkshopsScreen(): ReactNode {
  return (
    <TableScreen
      title="Workshops"
      icon="storefront"
      pages={usePages(workshopEndpoints.list, {})}
      open={({ id }) => go('WorkshopForm', { id })}
      add={{ label: 'Add workshop', onPress: () => go('WorkshopForm') }}
      empty={{
        icon: 'storefront-outline',
        title: 'No workshops yet',
        hint: 'Add one with its hours and capacity, and booking will offer its free slots.',
      }}
      columns={[
        { label: 'Name', text: ({ name }) => name },
        { label: 'Address', icon: 'location-outline', text: ({ address }) => address },
        { label: 'Phone', icon: 'call-outline', text: ({ phone }) => phone },
        {
          label: 'Open',
          icon: 'time-outline',
          text: ({ openingHours }) => describeHours(openingHours),
          least: 150,
          flex: 1.8,
        },
        {
          label: 'Capacity',
          under: 'Name',
          icon: 'car-outline',
          text: ({ capacity }) => capacity !== null && `${counted(capacity, 'car')} at once`,
        },
      ]}
    />
  );
}
