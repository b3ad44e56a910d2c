import { counted } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { asFailure } from '../../api/failure';
import { compressPhoto, pickPdf, pickPhotos } from '../../services/photos';
import { TOUCH } from '../../theme';
import { SmallButton } from '../Button';
import { FieldError } from '../form/Field';
import { Row } from '../Layout';
import { Hint } from '../Text';
import { Attachments } from './Attachments';
import { Camera } from './Camera';

interface Props {
  files: string[];
  /** Given at once, while the photos are still being compressed, so that a form can wait for them. */
  onChange: (files: Promise<string[]>) => unknown;
  most: number;
  allowPdf?: boolean;
}

export function FilePicker({ files, onChange, most, allowPdf }: Props): ReactNode {
  const [shooting, setShooting] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function compressed(sources: string[]): Promise<string[]> {
    const added = [];
    setProblem(
      files.length + sources.length > most
        ? `There is room for ${counted(most, 'photo')}, so the rest were left out.`
        : undefined,
    );
    for (const source of sources.slice(0, most - files.length)) {
      added.push(await compressPhoto(source).catch((error: unknown) => setProblem(asFailure(error).message)));
    }
    return [...files, ...added.flatMap((uri) => uri ?? [])];
  }

  async function add(sources: string[]): Promise<void> {
    if (sources.length === 0) return;
    setPreparing(true);
    await onChange(compressed(sources).finally(() => setPreparing(false)));
  }

  return (
    <>
      <Attachments
        files={files}
        name={allowPdf ? 'File' : 'Photo'}
        onRemove={preparing ? undefined : (gone) => onChange(Promise.resolve(files.filter((file) => file !== gone)))}
      />
      {preparing && (
        <Row aria-live="polite" style={{ minHeight: TOUCH }}>
          <ActivityIndicator aria-hidden />
          <Hint>Preparing the photo…</Hint>
        </Row>
      )}
      {!preparing && files.length < most && (
        <Row wrap>
          <SmallButton label="Camera" icon="camera-outline" onPress={() => setShooting(true)} />
          <SmallButton
            label="Gallery"
            icon="images-outline"
            onPress={async () => add(await pickPhotos(most - files.length))}
          />
          {allowPdf && (
            <SmallButton
              label="PDF"
              onPress={async () => onChange(Promise.resolve([...files, ...(await pickPdf())]))}
            />
          )}
        </Row>
      )}
      <FieldError message={problem} />
      {shooting && <Camera onPhoto={(uri) => add([uri])} onClose={() => setShooting(false)} />}
    </>
  );
}
