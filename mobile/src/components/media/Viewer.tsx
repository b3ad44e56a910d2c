import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useResolved } from '../../hooks/useResolved';
import { localCopyOf } from '../../offline/media';
import { GUTTER, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const MOST_ZOOM = 6;

/** A picture on the whole screen. Pinch or use the buttons to zoom, and drag to move. */
export function Viewer({ file, label, onClose }: { file: string; label: string; onClose: () => void }): ReactNode {
  const { white } = useTheme();
  const uri = useResolved(file, () => localCopyOf(file, 'full'));
  const [[scale, offset]] = useState(() => [new Animated.Value(1), new Animated.ValueXY()] as const);
  const view = useRef({ zoom: 1, x: 0, y: 0 });

  function move(factor: number, dx = 0, dy = 0): void {
    const zoom = Math.min(MOST_ZOOM, Math.max(1, view.current.zoom * factor));
    view.current = zoom === 1 ? { zoom, x: 0, y: 0 } : { zoom, x: view.current.x + dx, y: view.current.y + dy };
    scale.setValue(zoom);
    offset.setValue(view.current);
  }
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move(scaleChange)),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  );

  return (
    <Sheet title={label} size="full" onClose={onClose}>
      {uri === undefined && <ActivityIndicator aria-label="Loading" size="large" color={white} />}
      {uri === null && (
        <Text color={white} center style={{ padding: GUTTER }}>
          This picture is not on this device. Open it again when you have a connection.
        </Text>
      )}
      <GestureHandlerRootView>
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
            <Animated.View
              style={{ flex: 1, pointerEvents: 'none', transform: [...offset.getTranslateTransform(), { scale }] }}
            >
              <Image
                source={uri}
                accessibilityLabel={label}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                style={{ flex: 1 }}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row gap={24} style={{ justifyContent: 'center' }}>
        <IconButton label="Zoom out" icon="remove-circle-outline" color={white} onPress={() => move(1 / 2)} />
        <IconButton label="Zoom in" icon="add-circle-outline" color={white} onPress={() => move(2)} />
      </Row>
    </Sheet>
  );
}
