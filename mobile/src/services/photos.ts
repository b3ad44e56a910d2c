import { MAX_PDF_BYTES, MAX_PHOTO_BYTES, MAX_PHOTO_SIDE } from '@corporate-car/domain/media';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { refusal } from '../api/failure';
import { readBytes } from '../storage/files';

/** An upright JPEG of at most 1,600 px and 2 MB. Drawing it afresh leaves its EXIF behind. */
export async function compressPhoto(source: string): Promise<string> {
  const unreadable = (): never => {
    throw refusal('This file cannot be read as a photo. Choose another, or save it as JPEG.');
  };
  // Measured after decoding, since a picker's own figures may ignore how the camera was held.
  const upright = await ImageManipulator.manipulate(source).renderAsync().catch(unreadable);
  const longSide = upright.width >= upright.height ? 'width' : 'height';
  const image =
    upright[longSide] > MAX_PHOTO_SIDE
      ? await ImageManipulator.manipulate(source)
          .resize({ [longSide]: MAX_PHOTO_SIDE })
          .renderAsync()
      : upright;
  for (const compress of [0.8, 0.5]) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await readBytes(uri)).length <= MAX_PHOTO_BYTES) return uri;
  }
  return unreadable();
}

/** The system's picker needs no permission. Its files still need `compressPhoto`. */
export async function pickPhotos(most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  return (assets ?? []).map(({ uri }) => uri);
}

export async function pickPdf(): Promise<string[]> {
  const [file] = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets ?? [];
  if ((file?.size ?? 0) > MAX_PDF_BYTES) throw refusal('A PDF can be at most 10 MB.');
  // A browser's address for it has no ending, and the ending is what tells a PDF from a photo.
  return file ? [file.uri.startsWith('blob:') ? `${file.uri}#.pdf` : file.uri] : [];
}
