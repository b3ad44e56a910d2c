import type { ArgsOf, Endpoint, ResultOf } from '@corporate-car/domain/endpoint';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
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
  return id && !reading.data ? <PendingScreen title={title} reading={reading} /> : form(reading.data);
}

export const editAction = (onPress: () => void): Required<Action> => ({
  label: 'Edit',
  icon: 'create-outline',
  onPress,
});
