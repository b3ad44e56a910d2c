import { isEqual, mapValues, pick } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { differences } from './attempts';

/** A value that a field's user should know of, besides the one that the field holds. */
export interface Note {
  /** `was`: the field has taken a newer value. `theirs`: it keeps the typing instead. `stored`: a save holds this. */
  kind: 'was' | 'theirs' | 'stored';
  value: unknown;
}

export type Notes = Record<string, Note | undefined>;

interface Options {
  defaults: FieldValues;
  version: number | undefined;
  getValues: () => FieldValues;
  set: (values: FieldValues) => void;
  /** While a save is under way or unanswered, what arrives may be its own doing. */
  isWaiting: () => boolean;
  onNotes: (notes: Notes) => void;
}

interface Basis {
  touched: (values?: FieldValues) => FieldValues;
  /** The version that the user started typing on, until `release`. */
  version: () => number | undefined;
  release: () => void;
  /** Counts these values as untouched. */
  accept: (values: FieldValues) => void;
}

/** What a form's typing is measured against. It follows the record: untouched fields take its new values. */
export function useBasis({ defaults, version, getValues, set, isWaiting, onNotes }: Options): Basis {
  const basis = useRef({ defaults, untouched: { ...defaults }, version, latest: version, held: true });
  const touched = (values = getValues()): FieldValues => differences(basis.current.untouched, values);

  useEffect(() => {
    const now = basis.current;
    now.latest = version;
    if (isWaiting()) return;
    const [values, typed, arrived] = [{ ...getValues() }, touched(), differences(now.defaults, defaults)];
    const news = Object.keys(differences(values, arrived));
    Object.assign(now.untouched, arrived);
    now.defaults = defaults;
    const taken = news.filter((name) => !(name in typed));
    set(pick(arrived, taken));

    if (isEqual(typed, {})) Object.assign(now, { version, held: true });
    else if (news.length > 0) {
      onNotes(
        mapValues(pick(arrived, news), (value, name): Note =>
          name in typed ? { kind: 'theirs', value } : { kind: 'was', value: values[name] },
        ),
      );
    }
  });

  return {
    touched,
    version: () => (basis.current.held ? basis.current.version : basis.current.latest),
    release: () => void (basis.current.held = false),
    accept: (values) => void Object.assign(basis.current.untouched, values),
  };
}
