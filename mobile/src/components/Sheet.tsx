import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, useTheme } from '../theme';
import { IconButton } from './Button';
import { isSecondClick } from './doubleClick';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** `tall` gives a list its room, and `full` gives a picture the whole screen. */
  size?: 'fit' | 'tall' | 'full';
  children: ReactNode;
}

export function Sheet({ title, onClose, size = 'fit', children }: Props): ReactNode {
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const full = size === 'full';
  const ink = full ? theme.white : theme.ink;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top, backgroundColor: full ? theme.black : theme.scrim }]}
      >
        {!full && (
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => isSecondClick(event) || onClose()}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Column
          style={[styles[size], { marginBottom: bottom + 12 }, !full && [styles.card, { backgroundColor: theme.card }]]}
        >
          <Row spread style={full && { paddingLeft: GUTTER }}>
            <Text type="heading" role="heading" color={ink}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" color={ink} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '92%', maxWidth: 480, marginTop: 12, padding: GUTTER, borderRadius: RADIUS.card },
  fit: { flexShrink: 1 },
  tall: { flex: 1, maxHeight: 640 },
  full: { flex: 1, width: '100%' },
});
