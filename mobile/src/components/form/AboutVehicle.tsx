import { useState, type ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useDraft, type Draft } from '../../hooks/useDraft';
import { useHome } from '../../hooks/useHome';
import { go } from '../../navigation/go';
import type { QueuedKind } from '../../offline/queueItems';
import { Screen } from '../Screen';
import { EmptyState, noVehicles, Pending } from '../States';

export interface VehicleFormProps<Kind extends QueuedKind> {
  draft: Draft<Kind> | null;
  ownCar: string | undefined;
}

interface Props<Kind extends QueuedKind> {
  kind: Kind;
  title: string;
  form: (props: VehicleFormProps<Kind>) => ReactNode;
  /** What cannot wait for the form. */
  meanwhile?: ReactNode;
}

/** Opens the form for a request or a report once there is a vehicle that it can be about. */
export function AboutVehicle<Kind extends QueuedKind>({ kind, title, form: Form, meanwhile }: Props<Kind>): ReactNode {
  const [home, { manager }] = [useHome(), useAccount()];
  const draft = useDraft(kind);
  const ownCar = home.data?.vehicles[0]?.id;
  // A form that is open stays so, with what was typed, even if the car is taken away.
  const [opened, setOpened] = useState(false);
  if (!opened && (manager ? home.data?.hasVehicles : ownCar)) setOpened(true);
  if (opened && draft !== undefined) return <Form draft={draft} ownCar={ownCar} />;

  const action = manager
    ? { label: 'Add vehicle', onPress: () => go('VehicleForm') }
    : { label: 'Write to your manager', onPress: () => go('Chat') };
  return (
    <Screen title={title}>
      {meanwhile}
      {home.data && !opened ? <EmptyState {...noVehicles(manager)} action={action} /> : <Pending reading={home} />}
    </Screen>
  );
}
