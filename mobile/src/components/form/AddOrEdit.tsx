import type { ArgsOf, Endpoint, ResultOf } from '@corporate-car/domain/endpoint';
import { useRoute } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { useResolved } from '../../hooks/useResolved';
import type { Action } from '../Button';
import { PendingScreen } from '../Screen';

interface Props<E extends Endpoint> {
  title: string;
  endpoint: E;
  form: (record?: ResultOf<E>) => ReactNode;
}

/** A blank form or, when the address has an id, the form for that record once it has loaded. */
export function AddOrEdit<E extends Endpoint>({ title, endpoint, form }: Props<E>): ReactNode {
  const { id }: { id?: string } = useRoute().params ?? {};
  const reading = useRead(endpoint, id ? ({ id } as ArgsOf<E>) : null);
  // A form that opened on the device's copy starts again if the server's first answer differs, and never after that.
  const answered = useResolved(id, async () => id && reading.reload()) !== undefined;
  const latest = JSON.stringify(reading.data);
  const [basis, setBasis] = useState({ record: latest, answered });
  if (!basis.answered && (answered || basis.record !== latest)) setBasis({ record: latest, answered });
  if (id && !reading.data) return <PendingScreen title={title} reading={reading} />;
  return <Fragment key={basis.record}>{form(reading.data)}</Fragment>;
}

export const editAction = (onPress: () => void): Required<Action> => ({
  label: 'Edit',
  icon: 'create-outline',
  onPress,
});
