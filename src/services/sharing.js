import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export async function shareView(viewRef, { fileName }) {
  const path = await captureRef(viewRef, { format: 'png', result: 'tmpfile', fileName });
  // iOS returns a bare path and Android a URL. expo-sharing needs a URL.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
}

export async function shareText(text) {
  await Share.share({ message: text });
}

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

function writeSharedFile(fileName, text) {
  const file = new File(getSharedDirectory(), fileName);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(new TextEncoder().encode(text));
  } catch (cause) {
    throw Object.assign(new Error(`Failed to write ${fileName}.`, { cause }), { code: 'storage' });
  }
  return file;
}

/** The file stays until removeSharedFiles: an Android app can read it after the sheet has closed. */
export async function shareFile({ baseName, extension, text }) {
  const file = writeSharedFile(`${baseName}.${extension}`, text);
  await shareAsync(file.uri, FILE_TYPES[extension]);
}

/** Never throws, so that it cannot stop a launch or a sign-out. */
export function removeSharedFiles() {
  try {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn('Failed to remove the shared files.', error);
  }
}
