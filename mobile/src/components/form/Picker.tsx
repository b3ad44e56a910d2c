import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import type { Reading } from '../../api/reading';
import { RADIUS, useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { EmptyState, NO_MATCHES, Pending, type EmptyProps } from '../States';
import { Hint, Text } from '../Text';
import { Touchable } from '../Touchable';
import { toggled } from './ChoiceFields';
import { Field, Well, type FieldState } from './Field';

export interface Option {
  id: string | null;
  label: string;
  detail?: string | null;
}

export type OptionList = Reading<Option[]> & { loadMore?: () => void };

export type Picked = string | null | (string | null)[];

interface Props {
  field: FieldState<Picked>;
  icon: IconName;
  /** What the closed field says. */
  summary: string;
  /** A hook, which runs only while the list is open. */
  useOptions: (search: string) => OptionList;
  /** For a list that has nothing in it, whatever is searched. */
  empty?: EmptyProps;
  /** For a field that holds a list: finds every id, for "Select all". */
  everyId?: (search: string) => Promise<string[]>;
}

function Options({
  field: { value, change, frame },
  useOptions,
  everyId,
  empty = NO_MATCHES,
  close,
}: Props & { close: () => void }): ReactNode {
  const theme = useTheme();
  const [search, setSearch] = useState('');
  const options = useOptions(search);
  const many = Array.isArray(value);

  function row({ id, label, detail }: Option): ReactNode {
    const on = many ? value.includes(id) : value === id;
    const choose = (): void => {
      change(many ? toggled(value, id) : id);
      if (!many) close();
    };
    return (
      <Touchable
        role={many ? 'checkbox' : 'radio'}
        aria-checked={on}
        onPress={choose}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 12,
          padding: 8,
          borderRadius: RADIUS.row,
          outlineOffset: -2,
        }}
      >
        <Icon
          name={many ? (on ? 'checkbox' : 'square-outline') : on ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={theme.brand}
        />
        <Column gap={0} grow>
          <Text type="strong">{label}</Text>
          <Hint>{detail}</Hint>
        </Column>
      </Touchable>
    );
  }

  return (
    <Sheet title={frame.label} size="tall" onClose={close}>
      <SearchField label="Search" value={search} onSearch={(text) => setSearch(text ?? '')} />
      <Hint>{options.failure && options.data && 'Showing only what is saved on this device.'}</Hint>
      {many && everyId && Boolean(options.data?.length) && (
        <Button
          look="plain"
          small
          label={value.length > 0 ? 'Select none' : 'Select all'}
          onPress={async () => change(value.length > 0 ? [] : await everyId(search))}
        />
      )}
      <FlashList
        data={options.data ?? []}
        renderItem={({ item }) => <>{row(item)}</>}
        onEndReached={options.loadMore}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          options.data ? <EmptyState {...(search ? NO_MATCHES : empty)} /> : <Pending reading={options} />
        }
      />
      {many && <Button label={`Done (${value.length})`} onPress={close} />}
    </Sheet>
  );
}

/** A field that opens a searchable list. */
export function Picker(props: Props): ReactNode {
  const {
    field: { value, frame },
    icon,
    summary,
  } = props;
  const [open, setOpen] = useState(false);
  return (
    <Field {...frame} error={frame.error && (value?.length ? frame.error : 'Choose from the list.')}>
      <Touchable
        aria-label={`${frame.label}: ${summary}`}
        onPress={() => setOpen(true)}
        style={{ borderRadius: RADIUS.control }}
      >
        <Well icon={icon} invalid={frame.error}>
          <Text type="input" style={{ flex: 1, padding: 12 }}>
            {summary}
          </Text>
          <Column style={{ paddingRight: 12 }}>
            <Icon name="chevron-down" />
          </Column>
        </Well>
      </Touchable>
      {open && <Options {...props} close={() => setOpen(false)} />}
    </Field>
  );
}
