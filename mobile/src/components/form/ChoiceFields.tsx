import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Chip, type Choice } from '../Chips';
import { Column, Row } from '../Layout';
import { FilePicker } from '../media/FilePicker';
import { Hint, Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useField } from './Field';
import type { FieldProps } from './useForm';

export const toggled = <T,>(values: T[], value: T): T[] =>
  values.includes(value) ? values.filter((each) => each !== value) : [...values, value];

/** One of a few, or any number of them when the field holds a list. */
export function ChoiceField({ choices, ...props }: FieldProps & { choices: Choice<unknown>[] }): ReactNode {
  const {
    value: held,
    change,
    frame,
  } = useField<unknown>(props, {
    describe: (other) =>
      choices
        .filter(({ value }) => [other as unknown].flat().includes(value))
        .map(({ label }) => label)
        .join(', ') || undefined,
  });
  const many = Array.isArray(held);
  return (
    <Field {...frame}>
      <Row wrap role={many ? 'group' : 'radiogroup'} aria-label={frame.label} style={{ rowGap: 0 }}>
        {choices.map(({ label, value }) => (
          <Chip
            key={String(value)}
            label={label}
            role={many ? 'checkbox' : 'radio'}
            on={many ? held.includes(value) : held === value}
            onPress={() => change(many ? toggled(held, value) : value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function Toggle({
  label,
  hint,
  on,
  onChange,
}: {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => unknown;
}): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      aria-label={label}
      onPress={() => onChange(!on)}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 12 }}
    >
      <Column gap={0} grow>
        <Text type="label">{label}</Text>
        <Hint>{hint}</Hint>
      </Column>
      <View
        style={{
          width: 50,
          padding: 3,
          borderRadius: 15,
          alignItems: on ? 'flex-end' : 'flex-start',
          backgroundColor: on ? theme.brand : theme.fieldLine,
        }}
      >
        <View style={{ width: 24, height: 24, borderRadius: 12, backgroundColor: theme.card }} />
      </View>
    </Touchable>
  );
}

export function ToggleField(props: FieldProps): ReactNode {
  const { value, change, frame } = useField<boolean>(props, { describe: (on) => (on ? 'on' : 'off') });
  return <Toggle label={frame.label} hint={frame.note ?? frame.hint} on={value} onChange={change} />;
}

/** Holds a list of photos when `most` is given, and otherwise one photo or PDF. */
export function FileField({ most, ...props }: FieldProps & { most?: number }): ReactNode {
  const { value, change, frame } = useField<string[] | string | null>(props);
  return (
    <Field {...frame}>
      <FilePicker
        files={[value ?? []].flat()}
        most={most ?? 1}
        allowPdf={!most}
        onChange={(coming) => props.waitFor(coming.then((files) => change(most ? files : (files[0] ?? null))))}
      />
    </Field>
  );
}
