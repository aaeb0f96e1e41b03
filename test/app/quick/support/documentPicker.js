// The system's side of the document picker. Files live in expo-file-system's own in-memory mock.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { tapControls } from './app';

/** Picks a file of `content`, text or bytes, on the Import screen. Returns its File. */
export async function chooseFile(content, assetFields = {}) {
  const file = new File(Paths.cache, 'picked');
  file.create({ overwrite: true });
  file.write(content);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'log.csv', size: file.size, uri: file.uri, ...assetFields }],
  });
  await tapControls(/^Choose (a|another) file$/);
  return file;
}
