import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Pages } from '../api/reading';
import { GUTTER, type WIDTH } from '../theme';
import { FOOT, Frame, pageStyle, usePullToRefresh, type FrameProps } from './Screen';
import { EmptyState, NO_MATCHES, Pending, type EmptyProps } from './States';

export interface ListProps<Item> extends FrameProps {
  pages: Pages<Item>;
  header?: ReactNode;
  empty: EmptyProps;
  /** A search or filter is on, so an empty list means "no matches". */
  filtered?: unknown;
}

interface Props<Item> extends ListProps<Item> {
  render: (item: Item, index: number) => ReactNode;
  gap?: number;
  width?: keyof typeof WIDTH;
}

/** Mounts only the rows in view, and fetches the next page near the end. */
export function ListScreen<Item>({
  pages,
  header,
  empty,
  filtered,
  render,
  gap = 12,
  width = 'page',
  ...frame
}: Props<Item>): ReactNode {
  const page = pageStyle(width);
  // The rows in view come first, and those around them once that frame is drawn.
  const drawDistance = useDeferredValue(pages.data ? 300 : 0, 0);
  return (
    <Frame {...frame}>
      <FlashList
        data={pages.data ?? []}
        renderItem={({ item, index }) => (
          <View testID="row" style={[page, { paddingBottom: gap }]}>
            {render(item, index)}
          </View>
        )}
        ListHeaderComponent={
          <View style={[page, { gap: 12, paddingTop: header ? GUTTER : GUTTER - gap, paddingBottom: gap }]}>
            {header}
          </View>
        }
        ListEmptyComponent={
          pages.data ? <EmptyState {...(filtered ? NO_MATCHES : empty)} /> : <Pending reading={pages} />
        }
        ListFooterComponent={<View style={{ minHeight: FOOT }}>{pages.hasMore && <Pending reading={pages} />}</View>}
        drawDistance={drawDistance}
        onEndReached={pages.loadMore}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(pages.reload)}
      />
    </Frame>
  );
}
