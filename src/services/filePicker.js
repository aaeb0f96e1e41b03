import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Resolves to { name, byteCount, readBytes, releaseFile }, or to null if the user cancels. Every
 * type can be picked, because Android providers label a CSV with any of several MIME types.
 * `File.pickFileAsync` does not serve: on Android it names a file by its document id.
 */
export async function pickFile() {
  // Android would make the copy on its main thread, before the size can be checked.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (canceled) return null;

  const [{ name, size, uri }] = assets;
  const file = new File(uri);
  return {
    name,
    // An Android provider may not know the size.
    byteCount: size ?? 0,
    readBytes: () => file.bytes(),
    releaseFile() {
      // On iOS, `uri` is a temporary copy. On Android it is the user's original.
      if (Platform.OS === 'ios') file.delete();
    },
  };
}
