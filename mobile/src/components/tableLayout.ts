import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GUTTER, MENU_WIDTH, useTextScale, useWide, WIDTH } from '../theme';
import type { IconName } from './Icon';

/** On a card, the first column is the title, one with an icon is a detail line, and `tag` sits by the title. */
export interface TableColumn<Item> {
  label: string;
  text?: (item: Item) => string | null | undefined | false;
  tag?: (item: Item) => ReactNode;
  icon?: IconName;
  /** Its share of the room that is left once every column has its least. */
  flex?: number;
  /** The width of its longest word, where the usual one would be too little or too much. */
  least?: number;
  /** Where the table is tight, it goes without its heading under the column of this label. */
  under?: string;
}

/** The columns that share one place in a row. */
interface Stack<Item> {
  columns: TableColumn<Item>[];
  least: number;
  flex: number;
}

export const CELL_GAP = 12;
export const ROW_PADDING = 16;
const LEAST = { text: 100, tag: 124 };
const SCROLL_BAR = 18;

/** Every column by itself, or else with some under others. Undefined when neither fits, as on a phone. */
export function useTableLayout<Item>(columns: TableColumn<Item>[]): Stack<Item>[] | undefined {
  const [{ width }, scale, wide] = [useWindowDimensions(), useTextScale(), useWide()];
  if (!wide) return undefined;
  const room = Math.min(width - MENU_WIDTH * scale - SCROLL_BAR, WIDTH.page) - 2 * (GUTTER + ROW_PADDING);

  const leastOf = ({ least, tag }: TableColumn<Item>): number => scale * (least ?? (tag ? LEAST.tag : LEAST.text));
  const stack = (top: TableColumn<Item>, below: TableColumn<Item>[] = []): Stack<Item> => ({
    columns: [top, ...below],
    least: Math.max(...[top, ...below].map(leastOf)),
    flex: top.flex ?? (top.tag ? 0.4 : 1),
  });
  const below = (top: TableColumn<Item>): TableColumn<Item>[] => columns.filter(({ under }) => under === top.label);
  const spread = columns.map((column) => stack(column));
  const folded = columns.filter(({ under }) => !under).map((top) => stack(top, below(top)));
  return [spread, folded].find((stacks) => sumBy(stacks, ({ least }) => least + CELL_GAP) - CELL_GAP <= room);
}
