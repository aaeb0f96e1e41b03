import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function shareView(viewRef, { fileName }) {
  const path = await captureRef(viewRef, { format: 'png', result: 'tmpfile', fileName });
  // iOS returns a bare path and Android a URL. expo-sharing needs a URL.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
}

export async function shareText(text) {
  await Share.share({ message: text });
}
