import { httpCall, type ArgsOf, type Endpoint } from '@corporate-car/domain/endpoint';
import { policyEndpoints } from '@corporate-car/domain/policies';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { useEffect } from 'react';
import { api } from '../api/api';
import { useRead } from '../api/reading';
import { store, useSession } from '../store/store';
import { keepAnswer } from './cache';

const urlOf = <E extends Endpoint>(endpoint: E, args: ArgsOf<E>): string => httpCall(endpoint, args).url;

/** Reads an address as an open screen would, so that each change to it reaches the device. Returns a function that stops. */
function follow(url: string): () => void {
  const [reading, letGo] = [store.dispatch(api.endpoints.read.initiate(url)), keepAnswer(url)];
  return () => {
    reading.unsubscribe();
    letGo();
  };
}

/** Keeps a driver's open visits and required policies on the device and up to date, whichever screen is showing. */
export function useKeptForTheRoad(): void {
  const driver = useSession((session) => session.account?.user.role === 'driver');
  const visits = useRead(serviceRequestEndpoints.list, driver ? { open: true } : null).data?.items ?? [];
  const policies = useRead(policyEndpoints.list, driver ? {} : null).data?.items ?? [];
  const wanted = [
    ...(driver ? [urlOf(serviceRequestEndpoints.list, { open: true }), urlOf(policyEndpoints.list, {})] : []),
    ...visits.map(({ id }) => urlOf(serviceRequestEndpoints.get, { id })),
    ...policies.filter(({ requiresAck }) => requiresAck).map(({ id }) => urlOf(policyEndpoints.get, { id })),
  ].join(' ');
  useEffect(() => {
    const stops = wanted ? wanted.split(' ').map(follow) : [];
    return () => stops.forEach((stop) => stop());
  }, [wanted]);
}
