import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { pageStyle } from '../../components/Screen';

export interface MessageListProps<Row> {
  ref: Ref<{ showNewest: () => void }>;
  /** Newest first. They are drawn from the bottom up. */
  rows: Row[];
  keyOf: (row: Row) => string;
  draw: (row: Row) => ReactElement;
  /** Above the oldest row. */
  top: ReactElement | null;
  onNearTop: () => void;
}

export function MessageList<Row>({ ref, rows, keyOf, draw, top, onNearTop }: MessageListProps<Row>): ReactNode {
  const list = useRef<FlatList<Row>>(null);
  useImperativeHandle(ref, () => ({ showNewest: () => list.current?.scrollToOffset({ offset: 0 }) }));
  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      keyExtractor={keyOf}
      onEndReached={onNearTop}
      ListFooterComponent={top}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyle('form'), { paddingVertical: 5 }]}
      // A gap between rows would be missing from the heights that the list keeps for those out of view.
      renderItem={({ item }) => <View style={{ paddingVertical: 5 }}>{draw(item)}</View>}
    />
  );
}
