import { amountNotation, readWholeNumber } from '@corporate-car/domain/notation';
import { getLocales } from 'expo-localization';
import { useMemo, useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { IconButton } from '../Button';
import type { IconName } from '../Icon';
import { Field, Input, useField, Well, type FieldState } from './Field';
import type { FieldProps } from './useForm';

const literal = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: { icon: 'create-outline' },
  long: { multiline: true, numberOfLines: 4, textAlignVertical: 'top', style: { minHeight: 110 } },
  page: { multiline: true, numberOfLines: 14, textAlignVertical: 'top', style: { minHeight: 260 } },
  name: { icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words' },
  email: { ...literal, icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
  phone: { icon: 'call-outline', inputMode: 'tel' },
  url: { ...literal, icon: 'link-outline', inputMode: 'url' },
  code: { ...literal, icon: 'key-outline', autoCapitalize: 'characters' },
  password: { ...literal, icon: 'lock-closed-outline', secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...literal, icon: 'lock-closed-outline', secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, Typing>;

type Typing = TextInputProps & { icon?: IconName };
type Props = FieldProps & { icon?: IconName };

function Typed({
  field,
  icon,
  secureTextEntry,
  ...input
}: Typing & { field: Pick<FieldState<unknown>, 'frame' | 'focusRef'> }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <Field {...field.frame}>
      <Well icon={icon} invalid={field.frame.error}>
        <Input
          {...input}
          ref={field.focusRef}
          aria-label={field.frame.label}
          secureTextEntry={secureTextEntry && !shown}
        />
        {secureTextEntry && (
          <IconButton
            label={shown ? 'Hide what I typed' : 'Show what I typed'}
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setShown(!shown)}
          />
        )}
      </Well>
    </Field>
  );
}

/** Holds null while it is empty. */
export function TextField({ kind = 'text', icon, ...props }: Props & { kind?: keyof typeof KINDS }): ReactNode {
  const field = useField<string | null>(
    kind === 'newPassword' ? { ...props, hint: 'At least 10 characters.' } : props,
    {
      describe: (text) => ('secureTextEntry' in KINDS[kind] ? undefined : `“${text}”`),
    },
  );
  return (
    <Typed
      {...KINDS[kind]}
      {...(icon && { icon })}
      field={field}
      value={field.value ?? ''}
      onChangeText={(text) => field.change(text || null)}
      onSubmitEditing={'multiline' in KINDS[kind] ? undefined : props.submit}
    />
  );
}

type Numeric = number | string | null;

interface Notation {
  read: (typed: string) => number | undefined;
  write: (value: number) => string;
}

/** An input's text, which stays as typed for as long as it means the field's value. Text that is no number is held as it is. */
function useNumeral({ value, change }: FieldState<Numeric>, { read, write }: Notation): TextInputProps {
  const [typed, setTyped] = useState('');
  const meaning = (text: string): Numeric => read(text) ?? (text.trim() || null);
  const written = typeof value === 'number' ? write(value) : (value ?? '');
  return {
    value: meaning(typed) === value ? typed : written,
    onChangeText: (text) => {
      setTyped(text);
      change(meaning(text));
    },
  };
}

const deviceLocale = (): string | undefined => getLocales()[0]?.languageTag;

/** Holds a whole number. Any other text is left for the endpoint's rules to refuse. */
export function NumberField({ icon = 'speedometer-outline', ...props }: Props): ReactNode {
  const field = useField<Numeric>(props, { describe: String });
  const input = useNumeral(field, { read: (text) => readWholeNumber(text, deviceLocale()), write: String });
  return <Typed {...input} icon={icon} inputMode="numeric" field={field} onSubmitEditing={props.submit} />;
}

/** Holds minor units. */
export function MoneyField(props: FieldProps): ReactNode {
  const { company, money } = useAccount();
  const { read, write } = useMemo(() => amountNotation(company, deviceLocale()), [company]);
  const outcomeOf = (text: string): { minor?: number; error?: string } => read(text);
  const field = useField<Numeric>(
    { ...props, label: `${props.label} (${company.currency})` },
    {
      rules: { validate: (value) => (typeof value === 'string' ? outcomeOf(value).error : undefined) },
      describe: (value) => (typeof value === 'number' ? money(value) : value),
    },
  );
  const input = useNumeral(field, { read: (text) => outcomeOf(text).minor, write });
  // The endpoint's own words for a missing amount are about minor units.
  const error = field.frame.error && (field.value === null ? outcomeOf('').error : field.frame.error);
  return (
    <Typed
      {...input}
      icon="cash-outline"
      inputMode="decimal"
      field={{ ...field, frame: { ...field.frame, error } }}
      onSubmitEditing={props.submit}
    />
  );
}
