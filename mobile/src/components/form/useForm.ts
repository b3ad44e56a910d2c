import type { ArgsOf, Endpoint, ResultOf } from '@corporate-car/domain/endpoint';
import { check, describeFields } from '@corporate-car/domain/errors';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm as useHookForm, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { upload, write } from '../../api/calls';
import { asFailure, refusal, type Failure } from '../../api/failure';
import { isUploaded } from '../../offline/media';
import { reportError } from '../../services/crashReports';
import { agreesToDiscard, useLeaveGuard } from './useLeaveGuard';

/** An endpoint's arguments as a form holds them, where anything may still be blank. */
export type Unchecked<E extends Endpoint> = { [Name in keyof ArgsOf<E>]: ArgsOf<E>[Name] | null };

/** Applies the endpoint's own rules, so that a form says what the server would, with or without a connection. */
export function checked<E extends Endpoint>(endpoint: E, args: Unchecked<E>): ArgsOf<E> {
  const outcome = endpoint.body && check(endpoint.body, args);
  if (outcome?.ok === false) throw refusal(describeFields(outcome.fields), outcome.fields);
  return args as ArgsOf<E>;
}

interface Saving<Values> {
  /** Only what the user changed, so that an edit leaves other people's changes alone. */
  changes: Partial<Values>;
  /** Checks and sends, with this form's clientId and the version of the record that the user saw. */
  send: <E extends Endpoint>(endpoint: E, args: Unchecked<E>) => Promise<ResultOf<E>>;
}

interface Options<Values> {
  defaults: Values;
  /** Its latest version. The form holds on to the one that it opened with until it has told the user of a clash. */
  record?: { version: number };
  /** The field whose file is uploaded before `save` runs. */
  file?: keyof NoInfer<Values> & string;
  save: (values: NoInfer<Values>, saving: Saving<NoInfer<Values>>) => Promise<unknown>;
}

export interface FieldProps {
  control: Control;
  name: string;
  label: string;
  hint?: string;
  submit: () => Promise<void>;
  /** Makes saving wait for something that the field is still preparing. */
  waitFor: (work: Promise<unknown>) => unknown;
}

export interface Form<Values = unknown> {
  values: Values;
  field: (name: keyof Values & string, label: string) => FieldProps;
  set: (changes: Partial<Values>) => void;
  /** Sets values that do not count as the user's unsaved typing. */
  prefill: (values: Partial<Values>) => void;
  /** Asks first if something typed would be lost. */
  mayDiscard: () => Promise<boolean>;
  submit: () => Promise<void>;
  failure?: Failure;
}

/** The props of a group of fields that several forms share. */
export type Fields<Name extends string> = Pick<Form<Record<Name, unknown>>, 'field'>;

export function useForm<Values extends FieldValues>({ defaults, record, file, save }: Options<Values>): Form<Values> {
  const { control, getValues, setValue, setError, trigger } = useHookForm<FieldValues>({ defaultValues: defaults });
  const untouched = useRef<FieldValues>({ ...defaults });
  const changesIn = (now: FieldValues): FieldValues =>
    Object.fromEntries(
      Object.entries(now).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(untouched.current[name])),
    );
  const set = (changes: Partial<Values>): void =>
    Object.entries(changes).forEach(([name, value]) => setValue(name, value, { shouldValidate: true }));
  const values = useWatch({ control }) as Values;
  const [failure, setFailure] = useState<Failure>();
  const attempt = useRef({
    clientId: '',
    version: record?.version,
    saving: false,
    uploads: new Map<string, string>(),
    preparing: undefined as unknown,
  });
  const hasUnsaved = (): boolean => Object.keys(changesIn(getValues())).length > 0 && !attempt.current.saving;
  useLeaveGuard(hasUnsaved);

  async function uploaded(name: string): Promise<FieldValues> {
    const [uri, { uploads }] = [getValues(name) as string | null, attempt.current];
    if (!uri || isUploaded(uri)) return {};
    if (!uploads.has(uri)) uploads.set(uri, await upload(uri));
    return { [name]: uploads.get(uri) };
  }

  async function run(): Promise<void> {
    await attempt.current.preparing;
    if (!(await trigger(undefined, { shouldFocus: true }))) throw refusal('Check the marked fields.');
    const ready = { ...getValues(), ...(file && (await uploaded(file))) } as Values;
    const clientId = (attempt.current.clientId ||= randomUUID());
    const version = attempt.current.version ?? record?.version;
    await save(ready, {
      changes: changesIn(ready) as Partial<Values>,
      send: (endpoint, args) => write(endpoint, checked(endpoint, { clientId, version, ...args })),
    });
    attempt.current.clientId = '';
  }

  function explain(error: unknown): void {
    reportError(error);
    const cause = asFailure(error);
    if (cause.code === 'stale') attempt.current.version = undefined;
    if (cause.code === 'unknown_upload') attempt.current.uploads.clear();
    const problems = Object.entries(cause.fields ?? {});
    const marked = problems.filter(([name]) => name in defaults);
    marked.forEach(([name, message], index) => setError(name, { message }, { shouldFocus: index === 0 }));
    setFailure(
      marked.length > 0 && marked.length === problems.length
        ? { ...cause, message: 'Check the marked fields.' }
        : cause,
    );
  }

  async function submit(): Promise<void> {
    if (attempt.current.saving) return;
    attempt.current.saving = true;
    setFailure(undefined);
    await run().catch(explain);
    attempt.current.saving = false;
  }

  return {
    values,
    failure,
    submit,
    field: (name, label) => ({ control, name, label, submit, waitFor: (work) => (attempt.current.preparing = work) }),
    set,
    mayDiscard: async () => !hasUnsaved() || agreesToDiscard(),
    prefill: (given) => {
      Object.assign(untouched.current, given);
      set(given);
    },
  };
}

/** Starting values: the record's where there is one, and otherwise blank. */
export function valuesOf<T, Name extends keyof T>(
  record: T | undefined,
  ...names: Name[]
): { [Each in Name]-?: Exclude<T[Each], undefined> | null } {
  return Object.fromEntries(names.map((name) => [name, record?.[name] ?? null])) as never;
}

export const orBlank = <T>(value?: T | null): T | null => value ?? null;
