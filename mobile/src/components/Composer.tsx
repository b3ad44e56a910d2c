import { MAX_MESSAGE_LENGTH } from '@corporate-car/domain/threads';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useDraft } from '../hooks/useDraft';
import { enqueue } from '../offline/outbox';
import { useTextScale } from '../theme';
import { Button, IconButton } from './Button';
import { Input, Well } from './form/Field';
import { useLeaveGuard } from './form/useLeaveGuard';
import { Column, Row } from './Layout';
import { FilePicker } from './media/FilePicker';
import { Text } from './Text';
import { typedSince } from './typedSince';

const MAX_LENGTH = { message: MAX_MESSAGE_LENGTH, comment: 2000 };

interface Props {
  kind: 'message' | 'comment';
  /** Of the thread or the request. */
  id: string;
  onSent?: () => void;
}

interface Writing {
  text: string;
  /** Undefined while the picker is closed. */
  photos?: string[];
}

const hasContent = ({ text, photos }: Writing): boolean => text.trim() !== '' || Boolean(photos?.length);

/** A line to write on, which sends through the queue. An unsent item that is opened to be edited takes it over meanwhile. */
export function Composer({ kind, id, onSent }: Props): ReactNode {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const edited = useDraft(kind);
  const [fresh, setFresh] = useState<Writing>({ text: '' });
  const [edit, setEdit] = useState<Writing & { of: unknown }>();
  const unedited = edited && {
    text: edited.args.text ?? '',
    photos: edited.photoUris.length > 0 ? edited.photoUris : undefined,
  };
  const writing = unedited ? (edit?.of === edited ? edit : unedited) : fresh;
  const preparing = useRef<Promise<string[]>>(undefined);
  useLeaveGuard(() => hasContent(fresh) || writing === edit || preparing.current !== undefined);

  function change(changes: (now: Writing) => Partial<Writing>): void {
    if (!unedited) return setFresh((now) => ({ ...now, ...changes(now) }));
    setEdit((before) => {
      const now = before?.of === edited ? before : unedited;
      return { ...now, ...changes(now), of: edited };
    });
  }

  async function takePhotos(coming: Promise<string[]>): Promise<void> {
    preparing.current = coming;
    const photos = await coming;
    if (preparing.current !== coming) return;
    preparing.current = undefined;
    change(() => ({ photos }));
  }

  function togglePicker(): void {
    preparing.current = undefined;
    change(({ photos }) => ({ photos: photos ? undefined : [] }));
  }

  const stopEditing = (): void => navigation.setParams({ draft: undefined });

  async function send(): Promise<void> {
    const { text } = writing;
    const prepared = await preparing.current;
    const photos = prepared ?? writing.photos ?? [];
    // The picker says why a photo could not be prepared, and the text waits for another.
    if (prepared?.length === 0 || !hasContent({ text, photos })) return;
    await enqueue(kind, { id, text: text.trim() }, photos, edited);
    change((now) => ({ text: typedSince(text, now.text), photos: undefined }));
    if (edited) stopEditing();
    onSent?.();
  }

  const { text, photos } = writing;
  const label = `Write a ${kind}`;
  return (
    <Column gap={8}>
      {edited && (
        <Row wrap spread>
          <Text type="label">{`Editing an unsent ${kind}`}</Text>
          <Button label="Cancel" look="plain" small onPress={stopEditing} />
        </Row>
      )}
      {photos && <FilePicker files={photos} most={1} onChange={takePhotos} />}
      <Well>
        {kind === 'message' && (
          <IconButton
            label={photos ? 'No photo' : 'Add a photo'}
            icon={photos ? 'close-outline' : 'camera-outline'}
            onPress={togglePicker}
          />
        )}
        <Input
          aria-label={label}
          placeholder={useTextScale() > 1.2 ? 'Write' : label}
          value={text}
          onChangeText={(typed) => change(() => ({ text: typed }))}
          maxLength={MAX_LENGTH[kind]}
          multiline
          numberOfLines={text.length > 30 || text.includes('\n') ? 3 : 1}
          style={{ maxHeight: 140 }}
        />
        <IconButton label="Send" icon="send" onPress={send} />
      </Well>
    </Column>
  );
}
