import { sentenceCase } from '@corporate-car/domain/words';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, RADIUS, TOUCH, useTheme, useWide } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export const choicesOf = <Value extends string>(
  values: readonly Value[],
  names?: Record<Value, string>,
): Choice<Value>[] => values.map((value) => ({ value, label: names?.[value] ?? sentenceCase(value) }));

export const withCount = (label: string, count: number | undefined): string =>
  count ? `${label} · ${count.toLocaleString()}` : label;

export const ALL: Choice<undefined> = { value: undefined, label: 'All' };

interface ChipProps {
  label: string;
  on: boolean;
  onPress: () => unknown;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, on, onPress, role = 'radio' }: ChipProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={on}
      aria-label={label}
      onPress={onPress}
      style={{ justifyContent: 'center', maxWidth: '100%', paddingVertical: 3, borderRadius: RADIUS.pill }}
    >
      <Row
        gap={4}
        style={{
          minWidth: TOUCH,
          justifyContent: 'center',
          paddingHorizontal: 14,
          paddingVertical: 8,
          borderRadius: 20,
          borderWidth: 1,
          borderColor: on ? theme.brand : theme.fieldLine,
          backgroundColor: on ? theme.brand : theme.card,
        }}
      >
        {on && role === 'checkbox' && <Icon name="checkmark" size={16} color={theme.onBrand} />}
        <Text type="label" color={on ? theme.onBrand : theme.ink}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface FilterProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
  /** Shows every choice on a phone too, where they otherwise scroll sideways. */
  wrap?: boolean;
}

export function Filters<const Value>({
  choices,
  value,
  onChange,
  label = 'Show',
  wrap,
}: FilterProps<Value>): ReactNode {
  const wrapped = useWide() || wrap;
  const strip = useRef<ScrollView>(null);
  const [places, setPlaces] = useState<Record<number, number>>({});
  // A filter that another screen has set scrolls into view.
  const place = places[choices.findIndex((choice) => choice.value === value)] ?? 0;
  useEffect(() => void strip.current?.scrollTo({ x: Math.max(0, place - 120) }), [place]);
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrapped} style={{ rowGap: 0 }}>
      {choices.map((choice, index) => (
        <View
          key={index}
          style={wrapped && { maxWidth: '100%' }}
          onLayout={({ nativeEvent: { layout } }) => setPlaces((known) => ({ ...known, [index]: layout.x }))}
        >
          <Chip label={choice.label} on={choice.value === value} onPress={() => onChange(choice.value)} />
        </View>
      ))}
    </Row>
  );
  return wrapped ? (
    chips
  ) : (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    >
      {chips}
    </ScrollView>
  );
}
