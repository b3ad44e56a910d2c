import { parseAmount, plainAmount } from '@corporate-car/domain/money';
import { useState, type ReactNode } from 'react';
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
  const field = useField<string | null>(kind === 'newPassword' ? { ...props, hint: 'At least 10 characters.' } : props);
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

/** Holds a number. Any other text is kept as it is, for the endpoint's rules to refuse. */
export function NumberField({ icon = 'speedometer-outline', ...props }: Props): ReactNode {
  const field = useField<number | string | null>(props);
  return (
    <Typed
      icon={icon}
      inputMode="numeric"
      field={field}
      value={String(field.value ?? '')}
      onChangeText={(text) => field.change(/^\d{1,15}$/.test(text) ? Number(text) : text || null)}
      onSubmitEditing={props.submit}
    />
  );
}

/** Holds minor units. */
export function MoneyField(props: FieldProps): ReactNode {
  const { currency, minorDigits } = useAccount().company;
  const read = (text: string): ReturnType<typeof parseAmount> => parseAmount(text, minorDigits);
  const problemWith = (value: unknown): string | undefined =>
    typeof value === 'string' ? Object.values(read(value)).join() : undefined;
  const field = useField<number | string | null>(
    { ...props, label: `${props.label} (${currency})` },
    { validate: problemWith },
  );
  const [text, setText] = useState(typeof field.value === 'number' ? plainAmount(field.value, minorDigits) : '');
  function type(typed: string): void {
    const amount = read(typed);
    setText(typed);
    field.change('minor' in amount ? amount.minor : typed.trim() || null);
  }
  return (
    <Typed
      icon="cash-outline"
      inputMode="decimal"
      field={field}
      value={text}
      onChangeText={type}
      onSubmitEditing={props.submit}
    />
  );
}
