import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, useTheme } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export function Camera({
  onPhoto,
  onClose,
}: {
  onPhoto: (uri: string) => Promise<void>;
  onClose: () => void;
}): ReactNode {
  const { white } = useTheme();
  const [permission] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const camera = useRef<CameraView>(null);

  async function shoot(): Promise<void> {
    const picture = await camera.current?.takePictureAsync();
    if (picture) await onPhoto(picture.uri);
    onClose();
  }

  return (
    <Sheet title="Camera" size="full" onClose={onClose}>
      {state === 'broken' || permission?.granted === false ? (
        <Text color={white} center style={{ padding: GUTTER }}>
          The camera is not available. Allow it in your settings, choose a saved photo, or go on without one.
        </Text>
      ) : (
        permission && (
          <CameraView
            ref={camera}
            facing="back"
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('broken')}
            style={{ flex: 1 }}
          />
        )
      )}
      <View style={{ alignItems: 'center', minHeight: 50 }}>
        {state === 'ready' && <Button label="Take photo" icon="camera-outline" onPress={shoot} />}
      </View>
    </Sheet>
  );
}
