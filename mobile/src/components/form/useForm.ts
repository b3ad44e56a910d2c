import { NavigationContext } from '@react-navigation/native';
import { isEqual, mapValues, omit, pickBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useContext, useRef, useState } from 'react';
import { useForm as useHookForm, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { upload, write } from '../../api/calls';
import { asFailure, isUnanswered, refusal, type Failure } from '../../api/failure';
import { isUploaded } from '../../offline/media';
import { reportError } from '../../services/crashReports';
import { confirmed, type Question } from '../Dialog';
import { showDone, showFailure } from '../Toasts';
import { ALREADY_SAVED, Attempts, differences, type Handlers } from './attempts';
import { useBasis, type Note, type Notes } from './useBasis';
import { agreesToDiscard, useHasLeft, useLeaveGuard } from './useLeaveGuard';

export { checked, type Send, type Unchecked } from './attempts';

interface Options<Values> extends Handlers<NoInfer<Values>> {
  /** From the latest record. When they change, the fields that the user has not touched follow. */
  defaults: Values;
  /** Its latest version. The form holds on to the one that typing began on until it has told the user of a clash. */
  record?: { version: number };
  /** The field whose file or files are uploaded before `save` runs. */
  file?: keyof NoInfer<Values> & string;
  /** The question before a save that destroys something. Once agreed to, a retry does not ask it again. */
  ask?: (values: NoInfer<Values>, changes: Partial<NoInfer<Values>>) => Question | undefined;
}

export interface FieldProps {
  control: Control;
  name: string;
  label: string;
  hint?: string;
  note?: Note;
  submit: () => Promise<void>;
  /** Makes saving wait for something that the field is still preparing. */
  waitFor: (work: Promise<unknown>) => unknown;
  clearError: (name: string) => void;
  /** The labels of the fields that are on the screen, by name. */
  labels: Map<string, string>;
}

/** What the form's button and the banners above it need. */
export interface FormStatus {
  submit: () => Promise<void>;
  failure?: Failure;
  /** The last attempt got no answer, so it may be stored. */
  inDoubt: boolean;
  /** The labels of the fields that have a note. */
  noted: string[];
  /** Gives up what was typed after an attempt that is stored and cannot be corrected. */
  keepSaved: () => Promise<void>;
}

export interface Form<Values = unknown> extends FormStatus {
  values: Values;
  field: (name: keyof Values & string, label: string) => FieldProps;
  set: (changes: Partial<Values>) => void;
  /** Sets values that do not count as the user's unsaved typing. */
  prefill: (values: Partial<Values>) => void;
  /** The same for a guess that may come late: it leaves what the user has chosen. */
  suggest: (values: Partial<Values>) => void;
  /** The values now, which after a wait may be newer than those that were saved. */
  latest: () => Values;
  /** It holds typing or an unsettled attempt, so it must stay on the screen even if its step is no longer possible. */
  unsaved: boolean;
  /** Asks first if something typed would be lost. */
  mayDiscard: () => Promise<boolean>;
}

/** The props of a group of fields that several forms share. */
export type Fields<Name extends string> = Pick<Form<Record<Name, unknown>>, 'field'>;

const MARKED = refusal('Check the marked fields.');

const LEFT = refusal('The form was closed before its answer came.');

/** What a form does after its answer, such as going back, would hit another screen once the user has left. */
const writeUnless =
  (hasLeft: () => boolean): typeof write =>
  async (...request) => {
    const answer = await write(...request);
    if (!hasLeft()) return answer;
    showDone('Saved', answer);
    throw LEFT;
  };

export function useForm<Values extends FieldValues>(options: Options<Values>): Form<Values> {
  const { defaults, record, file, ask } = options;
  const { control, getValues, setValue, setError, clearErrors, trigger, formState } = useHookForm<FieldValues>({
    defaultValues: defaults,
  });
  const values = useWatch({ control }) as Values;
  const navigation = useContext(NavigationContext);
  const hasLeft = useHasLeft();
  const [attempts] = useState(() => new Attempts<Values>({ write: writeUnless(hasLeft), newKey: randomUUID }));
  const [labels] = useState(() => new Map<string, string>());
  const [{ failure }, setOutcome] = useState<{ failure?: Failure }>({});
  const [notes, setNotes] = useState<Notes>({});
  const work = useRef({ saving: false, uploads: new Map<string, string>(), preparing: undefined as unknown });
  const agreedTo = useRef<Question>(undefined);
  const inDoubt = failure !== undefined && isUnanswered(failure) && attempts.mayBeStored;

  function set(changes: FieldValues): void {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name, value);
      clearErrors(name);
    }
  }
  const basis = useBasis({
    defaults,
    version: record?.version,
    getValues,
    set,
    isWaiting: () => work.current.saving || inDoubt,
    onNotes: (news) => setNotes((known) => ({ ...known, ...news })),
  });
  function prefill(given: FieldValues): void {
    basis.accept(given);
    set(given);
  }
  const isTouched = (now?: FieldValues): boolean => !isEqual(basis.touched(now), {});
  const hasUnsaved = (): boolean => isTouched() && !work.current.saving;
  useLeaveGuard(hasUnsaved, () => attempts.mayBeStored);

  async function pathOf(uri: string | null): Promise<string | null | undefined> {
    const { uploads } = work.current;
    if (!uri || isUploaded(uri)) return uri;
    if (!uploads.has(uri)) uploads.set(uri, await upload(uri));
    return uploads.get(uri);
  }

  async function uploaded(name: string): Promise<FieldValues> {
    const held = getValues(name) as string[] | string | null;
    return { [name]: await (Array.isArray(held) ? Promise.all(held.map(pathOf)) : pathOf(held)) };
  }

  async function mayGoAhead(typed: FieldValues): Promise<boolean> {
    const question = ask?.(typed as Values, basis.touched(typed) as Partial<Values>);
    if (!question || isEqual(question, agreedTo.current)) return true;
    agreedTo.current = (await confirmed(question)) ? question : undefined;
    return agreedTo.current !== undefined;
  }

  async function run(): Promise<void> {
    await work.current.preparing;
    if (!(await trigger(undefined, { shouldFocus: true }))) throw MARKED;
    const typed = { ...getValues() };
    if (!(await mayGoAhead(typed))) return;
    const ready = { ...typed, ...(file && (await uploaded(file))) } as Values;
    const draft = { values: ready, changes: basis.touched(ready) as Partial<Values>, version: basis.version() };
    await attempts.save(draft, options).catch((error: unknown) => {
      if (error === ALREADY_SAVED) {
        const stored = differences<FieldValues>(ready, { ...attempts.stored });
        setNotes(mapValues(stored, (value): Note => ({ kind: 'stored', value })));
      }
      throw error;
    });
    basis.accept(pickBy(typed, (value, name) => isEqual(value, getValues(name))));
    basis.release();
    setNotes({});
  }

  function explain(error: unknown): Failure {
    if (hasLeft() && error !== LEFT) showFailure(error);
    else reportError(error);
    const cause = asFailure(error);
    if (cause.code === 'stale') basis.release();
    if (cause.code === 'unknown_upload') work.current.uploads.clear();
    const problems = Object.entries(cause.fields ?? {});
    const marked = problems.filter(([name]) => labels.has(name));
    marked.forEach(([name, message], index) => setError(name, { message }, { shouldFocus: index === 0 }));
    return marked.length > 0 && marked.length === problems.length ? MARKED : cause;
  }

  async function submit(): Promise<void> {
    // A form that has been saved is still there while its screen slides away.
    if (work.current.saving || navigation?.isFocused() === false) return;
    work.current.saving = true;
    setOutcome({});
    const outcome = await run().then(
      () => ({}),
      (error: unknown) => ({ failure: explain(error) }),
    );
    work.current.saving = false;
    setOutcome(outcome);
  }

  const hasMarks = Object.keys(formState.errors).length > 0;
  return {
    values,
    failure: failure === MARKED && !hasMarks ? undefined : failure,
    inDoubt,
    noted: [...labels].flatMap(([name, label]) => (notes[name] ? label : [])),
    unsaved: isTouched(values) || attempts.mayBeStored,
    submit,
    keepSaved: () => {
      set({ ...attempts.stored });
      return submit();
    },
    field: (name, label) => ({
      control,
      name,
      label,
      labels,
      submit,
      note: notes[name],
      clearError: clearErrors,
      waitFor: (preparing) => (work.current.preparing = preparing),
    }),
    set,
    mayDiscard: async () => !hasUnsaved() || agreesToDiscard(attempts.mayBeStored),
    prefill,
    suggest: (given) => prefill(omit<FieldValues, string>(given, Object.keys(basis.touched()))),
    latest: () => getValues() as Values,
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
