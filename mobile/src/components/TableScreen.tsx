import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useTheme, useWide, type Gradient } from '../theme';
import type { IconName } from './Icon';
import { Row } from './Layout';
import { ListScreen, type ListProps } from './ListScreen';
import { RecordCard } from './RecordCard';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** On a phone, the first column is a card's title, one with an icon is a detail line, and `tag` sits by the title. */
interface TableColumn<Item> {
  label: string;
  text?: (item: Item) => string | null | undefined | false;
  tag?: (item: Item) => ReactNode;
  icon?: IconName;
  flex?: number;
}

interface Props<Item> extends ListProps<Item> {
  columns: TableColumn<Item>[];
  icon: IconName;
  gradient?: Gradient;
  open: (item: Item) => void;
  /** For a record that has a card of its own. */
  card?: (item: Item, index: number) => ReactNode;
}

/** A table on a wide window, and cards on a phone. */
export function TableScreen<Item>({ columns, icon, gradient, open, card, header, ...rest }: Props<Item>): ReactNode {
  const theme = useTheme();
  const list = { ...rest, empty: { action: rest.add, ...rest.empty } };
  const count = list.pages.data?.length ?? 0;

  const asCard = (item: Item): ReactNode => (
    <RecordCard
      icon={icon}
      gradient={gradient}
      title={columns[0]?.text?.(item) || ''}
      tag={columns.find((column) => column.tag)?.tag?.(item)}
      lines={columns.flatMap((column) => (column.icon ? [[column.icon, column.text?.(item)]] : []))}
      onPress={() => open(item)}
    />
  );
  if (!useWide()) return <ListScreen {...list} header={header} render={card ?? asCard} />;

  const cells = (cell: (column: TableColumn<Item>, index: number) => ReactNode): ReactNode =>
    columns.map((column, index) => (
      <Row key={column.label} wrap gap={4} style={{ flex: column.flex ?? 1 }}>
        {cell(column, index)}
      </Row>
    ));
  const asRow = (item: Item, row: number): ReactNode => (
    <Touchable
      onPress={() => open(item)}
      style={[styles.row, row === count - 1 && styles.last, { borderColor: theme.line, backgroundColor: theme.card }]}
    >
      {cells(
        ({ text, tag }, index) =>
          tag?.(item) ?? (
            <Text type={index === 0 ? 'label' : 'small'} muted={index > 0} numberOfLines={2}>
              {text?.(item) || '–'}
            </Text>
          ),
      )}
    </Touchable>
  );
  const head = count > 0 && (
    <Row gap={12} style={[styles.row, styles.head, { borderColor: theme.line, backgroundColor: theme.inset }]}>
      {cells(({ label }) => (
        <Text type="overline" muted>
          {label}
        </Text>
      ))}
    </Row>
  );
  return (
    <ListScreen
      {...list}
      gap={0}
      render={asRow}
      header={
        <>
          {header}
          {head}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderWidth: 1,
    borderTopWidth: 0,
    // The next row would cover a focus ring drawn outside.
    outlineOffset: -2,
  },
  head: { minHeight: 44, borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
