import { useEffect, useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, TYPE, useTextScale, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Hint, Text } from '../Text';
import type { Note } from './useBasis';
import type { FieldProps } from './useForm';

export interface FieldState<Value> {
  value: Value;
  change: (value: Value) => void;
  focusRef: Ref<TextInput>;
  frame: { label: string; hint?: string; error?: string; note?: string };
}

interface FieldOptions<Value> {
  rules?: UseControllerProps['rules'];
  /** Words for a value, where a note names one that the field does not hold. */
  describe?: (value: NonNullable<Value>) => string | undefined;
}

function wordsFor<Value>({ kind, value }: Note, describe: FieldOptions<Value>['describe']): string {
  const words = value === null ? 'blank' : describe?.(value as NonNullable<Value>);
  if (kind === 'stored') return `Saved as ${words ?? 'it was before you changed it'}.`;
  if (kind === 'was') return `Changed meanwhile.${words ? ` It was ${words}.` : ''}`;
  return `Changed meanwhile${words ? ` to ${words}` : ''}. Saving puts yours in its place.`;
}

/** An error shows until the user changes the value that it was about. */
export function useField<Value>(
  { control, name, label, hint, note, labels, clearError }: FieldProps,
  { rules, describe }: FieldOptions<Value> = {},
): FieldState<Value> {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name, rules });
  useEffect(() => {
    labels.set(name, label);
    return () => {
      labels.delete(name);
      clearError(name);
    };
  }, [labels, name, label, clearError]);
  function change(value: Value): void {
    if (error) clearError(name);
    field.onChange(value);
  }
  return {
    value: field.value as Value,
    change,
    focusRef: field.ref,
    frame: { label, hint, error: error?.message, note: note && wordsFor(note, describe) },
  };
}

export const FieldError = ({ message }: { message?: string }): ReactNode =>
  message ? (
    <Text type="small" tone="bad" role="alert">
      {message}
    </Text>
  ) : null;

export function Field({
  label,
  hint,
  error,
  note,
  children,
}: FieldState<unknown>['frame'] & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text type="label" muted>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : <Hint>{hint}</Hint>}
      {note && (
        <Text type="small" tone="caution">
          {note}
        </Text>
      )}
    </Column>
  );
}

/** The box of an input, with its icon at the left unless large text needs the room. */
export function Well({
  icon,
  invalid,
  children,
}: {
  icon?: IconName;
  invalid?: unknown;
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  const roomy = useTextScale() < 1.5;
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? theme.tones.bad.ink : focused ? theme.brand : theme.fieldLine;
  return (
    <Row
      gap={0}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.well,
        { backgroundColor: theme.card, borderColor },
        focused && { boxShadow: `0 0 0 2px ${borderColor}` },
      ]}
    >
      {icon && roomy && (
        <View style={[styles.icon, { backgroundColor: theme.tones.neutral.wash }]}>
          <Icon name={icon} color={theme.brand} />
        </View>
      )}
      {children}
    </Row>
  );
}

export function Input({ style, ...rest }: ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> }): ReactNode {
  const theme = useTheme();
  return (
    <TextInput
      placeholderTextColor={theme.muted}
      {...rest}
      style={[TYPE.input, styles.input, { color: theme.ink }, style]}
    />
  );
}

const styles = StyleSheet.create({
  well: { minHeight: 52, borderWidth: 1, borderRadius: RADIUS.control },
  icon: {
    width: 48,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.control - 1,
    borderBottomLeftRadius: RADIUS.control - 1,
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 12, paddingVertical: 14, borderRadius: RADIUS.control - 1 },
});
