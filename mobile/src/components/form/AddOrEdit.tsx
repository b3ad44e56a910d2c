import type { ArgsOf, Endpoint, ResultOf } from '@corporate-car/domain/endpoint';
import { useRoute } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { useKept } from '../../hooks/useKept';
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
  const record = useKept(reading.data, id);
  if (id && !record) return <PendingScreen title={title} reading={reading} />;
  return <Fragment key={id}>{form(record)}</Fragment>;
}

export const editAction = (onPress: () => void): Required<Action> => ({
  label: 'Edit',
  icon: 'create-outline',
  onPress,
});
