import { isPdf } from '@corporate-car/domain/media';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useResolved } from '../../hooks/useResolved';
import { localCopyOf } from '../../offline/media';
import { openPdf } from '../../services/outside';
import { useSession } from '../../store/store';
import { RADIUS, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Hint } from '../Text';
import { showFailure } from '../Toasts';
import { Touchable } from '../Touchable';
import { Viewer } from './Viewer';

/** A thumbnail that opens its file, which may be on the server or just picked. */
export function Attachment({ file, label, large }: { file: string; label: string; large?: boolean }): ReactNode {
  const theme = useTheme();
  const [viewing, setViewing] = useState(false);
  const pdf = isPdf(file);
  // A picture that failed while offline is tried again when the connection returns.
  const offline = useSession((session) => session.offline);
  const uri = useResolved(`${file} ${offline}`, async () =>
    pdf ? undefined : localCopyOf(file, large ? 'full' : 'thumb'),
  );
  const open = (): unknown =>
    pdf
      ? localCopyOf(file, 'full')
          .then((copy = '') => openPdf(copy))
          .catch(showFailure)
      : setViewing(true);
  return (
    <>
      <Touchable
        aria-label={`Open ${label}`}
        onPress={open}
        style={[styles.frame, large && !pdf && styles.large, { borderColor: theme.line, backgroundColor: theme.inset }]}
      >
        {uri ? (
          <Image
            source={uri}
            accessibilityLabel={label}
            contentFit={large ? 'contain' : 'cover'}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon
            name={pdf ? 'document-text-outline' : uri === null ? 'cloud-offline-outline' : 'image-outline'}
            size={28}
          />
        )}
        <Hint>{pdf ? 'PDF' : large && uri === null && 'Not saved on this device'}</Hint>
      </Touchable>
      {viewing && <Viewer file={file} label={label} onClose={() => setViewing(false)} />}
    </>
  );
}

export function Attachments({
  files,
  name = 'Photo',
  onRemove,
}: {
  files: string[];
  name?: string;
  onRemove?: (file: string) => void;
}): ReactNode {
  if (files.length === 0) return null;
  return (
    <Row wrap>
      {files.map((file, index) => (
        <Column key={file} gap={0} style={{ alignItems: 'center' }}>
          <Attachment file={file} label={`${name} ${index + 1}`} />
          {onRemove && (
            <IconButton
              label={`Remove ${name} ${index + 1}`}
              icon="close-circle-outline"
              onPress={() => onRemove(file)}
            />
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
  large: { width: '100%', height: 200 },
});
