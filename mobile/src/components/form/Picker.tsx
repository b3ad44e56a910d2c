import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import type { Pages } from '../../api/reading';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { EmptyState, NO_MATCHES, Pending } from '../States';
import { Hint, Text } from '../Text';
import { Touchable } from '../Touchable';
import { toggled } from './ChoiceFields';
import { Field, Well, type FieldState } from './Field';

export interface Option {
  id: string | null;
  label: string;
  detail?: string | null;
}

export type Picked = string | null | (string | null)[];

interface Props {
  field: FieldState<Picked>;
  icon: IconName;
  /** What the closed field says. */
  summary: string;
  /** A hook, which runs only while the list is open. */
  useOptions: (search: string) => Pages<Option>;
  /** For a field that holds a list: finds every id, for "Select all". */
  everyId?: (search: string) => Promise<string[]>;
}

function Options({
  field: { value, change, frame },
  useOptions,
  everyId,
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
        style={{ flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 }}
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
      <SearchField label="Search" onSearch={setSearch} />
      {many && everyId && (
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
        ListEmptyComponent={options.data ? <EmptyState {...NO_MATCHES} /> : <Pending reading={options} />}
      />
      {many && <Button label={`Done (${value.length})`} onPress={close} />}
    </Sheet>
  );
}

/** A field that opens a searchable list. */
export function Picker(props: Props): ReactNode {
  const {
    field: { frame },
    icon,
    summary,
  } = props;
  const [open, setOpen] = useState(false);
  return (
    <Field {...frame}>
      <Touchable aria-label={`${frame.label}: ${summary}`} onPress={() => setOpen(true)}>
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
