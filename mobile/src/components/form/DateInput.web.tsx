import type { ReactNode } from 'react';
import { RADIUS, TYPE, useTheme } from '../../theme';
import type { DateInputProps } from './DateInput';

export function DateInput({ mode, label, value, onChange }: DateInputProps): ReactNode {
  const { ink } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={({ target }) => onChange(target.value || null)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 50,
        padding: '0 12px',
        border: 0,
        borderRadius: RADIUS.control,
        background: 'none',
        color: ink,
        font: `${TYPE.input.fontSize}px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif`,
      }}
    />
  );
}
