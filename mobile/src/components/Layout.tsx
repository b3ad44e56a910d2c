import { Children, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { GUTTER, useTextScale, useTheme, useWide } from '../theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours in a row leave. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };

export const Column = ({ gap = 12, grow, style, ...rest }: Props): ReactNode => (
  <View {...rest} style={[{ gap }, grow && GROW, style]} />
);

export function Row({
  gap = 8,
  wrap,
  spread,
  top,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean; top?: boolean }): ReactNode {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: top ? 'flex-start' : 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

/** Equal cells, as many to a row as fit at `least` wide, up to `most`. */
export function Grid({
  least,
  most = Infinity,
  children,
}: {
  least: number;
  most?: number;
  children: ReactNode;
}): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width - GUTTER);
  const perRow = Math.max(1, Math.min(most, Math.floor(width / (least * useTextScale() + 12))));
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -6 }}
    >
      {Children.map(
        children,
        (child) => child && <View style={{ width: `${99.99 / perRow}%`, padding: 6 }}>{child}</View>,
      )}
    </View>
  );
}

/** Side by side on a wide window, and one under the other on a phone. */
export function Split({ children, side }: { children: ReactNode; side: ReactNode }): ReactNode {
  const wide = useWide();
  return (
    <Column gap={wide ? GUTTER : 12} style={wide && { flexDirection: 'row' }}>
      <Column grow={wide}>{children}</Column>
      <Column grow={wide}>{side}</Column>
    </Column>
  );
}

export const Hairline = (): ReactNode => <View style={{ height: 1, backgroundColor: useTheme().line }} />;
