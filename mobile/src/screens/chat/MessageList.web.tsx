import { Fragment, useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { pageStyle } from '../../components/Screen';
import type { MessageListProps } from './MessageList';

/** A browser keeps a reversed column at its foot by itself. An inverted FlatList is mirrored, and so are its wheel and keys. */
export function MessageList<Row>({ ref, rows, keyOf, draw, top, onNearTop }: MessageListProps<Row>): ReactNode {
  const list = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ showNewest: () => list.current?.scrollTo({ top: 0 }) }));

  function loadIfNearTop(): void {
    const { scrollHeight, scrollTop, clientHeight } = list.current ?? {};
    // scrollTop counts down from 0 at the foot.
    if (clientHeight && (scrollHeight ?? 0) + (scrollTop ?? 0) < 2 * clientHeight) onNearTop();
  }
  useEffect(loadIfNearTop);

  return (
    <div
      ref={list}
      tabIndex={0}
      onScroll={loadIfNearTop}
      style={{ flex: '1 1 0', minHeight: 0, display: 'flex', flexDirection: 'column-reverse', overflowY: 'auto' }}
    >
      <View style={[pageStyle('form'), { flexDirection: 'column-reverse', gap: 10, paddingVertical: 10 }]}>
        {rows.map((row) => (
          <Fragment key={keyOf(row)}>{draw(row)}</Fragment>
        ))}
        {top}
      </View>
    </div>
  );
}
