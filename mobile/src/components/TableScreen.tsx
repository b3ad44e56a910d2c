import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useTheme, type Gradient } from '../theme';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { ListScreen, type ListProps } from './ListScreen';
import { RecordCard } from './RecordCard';
import { CELL_GAP, ROW_PADDING, useTableLayout, type TableColumn } from './tableLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Item> extends ListProps<Item> {
  columns: TableColumn<Item>[];
  icon: IconName;
  gradient?: Gradient;
  open: (item: Item) => void;
  /** For a record that has a card of its own. */
  card?: (item: Item, index: number) => ReactNode;
}

/** What follows a line break has room of its own, so a long first line never pushes it out. */
function Lines({ text, title }: { text: string; title: boolean }): ReactNode {
  const [first, ...others] = text.split('\n');
  return [first, others.join(' ')].map(
    (line, index) =>
      Boolean(line) && (
        <Text key={index} type={title ? 'label' : 'small'} muted={!title} numberOfLines={3}>
          {line}
        </Text>
      ),
  );
}

/** A table where its columns fit, and otherwise cards. */
export function TableScreen<Item>({ columns, icon, gradient, open, card, header, ...rest }: Props<Item>): ReactNode {
  const theme = useTheme();
  const stacks = useTableLayout(columns);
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
  if (!stacks) return <ListScreen {...list} header={header} render={card ?? asCard} />;

  const cells = (cell: (stack: TableColumn<Item>[], index: number) => ReactNode): ReactNode =>
    stacks.map(({ columns, least, flex }, index) => (
      <Column key={index} gap={2} style={{ width: least, flexGrow: flex }}>
        {cell(columns, index)}
      </Column>
    ));
  const asRow = (item: Item, row: number): ReactNode => (
    <Touchable
      onPress={() => open(item)}
      style={[styles.row, row === count - 1 && styles.last, { borderColor: theme.line, backgroundColor: theme.card }]}
    >
      {cells((stack, index) =>
        stack.map(({ label, text, tag }, place) =>
          tag ? (
            <Row key={label} wrap gap={4}>
              {tag(item)}
            </Row>
          ) : (
            <Lines key={label} text={text?.(item) || (place === 0 ? '–' : '')} title={index + place === 0} />
          ),
        ),
      )}
    </Touchable>
  );
  const head = count > 0 && (
    <Row
      testID="table-head"
      style={[styles.row, styles.head, { borderColor: theme.line, backgroundColor: theme.inset }]}
    >
      {cells(([column]) => (
        <Text type="overline" muted>
          {column?.label}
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
    gap: CELL_GAP,
    minHeight: 54,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 8,
    borderWidth: 1,
    borderTopWidth: 0,
    // The next row would cover a focus ring drawn outside.
    outlineOffset: -2,
  },
  head: { minHeight: 44, borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
