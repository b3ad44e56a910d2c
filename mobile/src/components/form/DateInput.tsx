import { formatDay } from '@corporate-car/domain/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:MM. It is only ever a reading of calendar and clock, so the device's zone does not matter. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DateInput({ mode, label, value, onChange }: DateInputProps): ReactNode {
  const [choosing, setChoosing] = useState<Date>();
  const choose = (date: Date): void => {
    setChoosing(undefined);
    onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  };

  function open(): void {
    const start =
      mode === 'time' ? parseISO(`2000-01-15T${value ?? '09:00'}`) : value ? parseISO(`${value}T12:00`) : new Date();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_event, date) => choose(date) });
    else setChoosing(start);
  }

  const shown = value ? (mode === 'date' ? formatDay(value) : value) : 'Choose';
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={{ flex: 1, justifyContent: 'center', paddingHorizontal: 12 }}
      >
        <Text type="input" muted={!value}>
          {shown}
        </Text>
      </Touchable>
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(undefined)}>
          <DateTimePicker
            testID="picker"
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={choosing}
            onValueChange={(_event, date) => setChoosing(date)}
          />
          <Button label="Done" onPress={() => choose(choosing)} />
        </Sheet>
      )}
    </>
  );
}
