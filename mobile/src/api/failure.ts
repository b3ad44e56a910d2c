import type { Problem } from '@corporate-car/domain/errors';

/** What a call rejects with. Status 0 means that the server gave no answer. */
export interface Failure extends Problem {
  status: number;
}

export const OFFLINE: Failure = {
  status: 0,
  code: 'offline',
  message: 'No connection to the server. Check your signal, then try again.',
};
export const SIGNED_OUT: Failure = { status: 401, code: 'unauthorized', message: 'Sign in again.' };
const UNEXPECTED: Failure = {
  status: 0,
  code: 'unexpected',
  message: 'Something went wrong on this device. Check that it has free space, then try again.',
};

export const isFailure = (error: unknown): error is Failure =>
  typeof (error as Partial<Failure> | undefined)?.status === 'number';
export const asFailure = (error: unknown): Failure => (isFailure(error) ? error : UNEXPECTED);
export const refusal = (message: string, fields?: Failure['fields']): Failure => ({
  status: 400,
  code: 'invalid',
  message,
  fields,
});

/** Whether sending the same thing again would be refused again. */
export const isFinal = ({ status }: Failure): boolean =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/** Whether a write that failed so may have been stored all the same. */
export const isUnanswered = ({ status }: Failure): boolean => status === 0 || status >= 500;
