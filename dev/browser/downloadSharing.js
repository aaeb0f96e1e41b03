import { captureRef } from 'react-native-view-shot';

function downloadFile(dataUri, fileName) {
  const link = document.createElement('a');
  link.href = dataUri;
  link.download = fileName;
  link.click();
}

/** Stand-in for the system share sheet: whatever is shared becomes a download. */
export const downloadSharing = {
  async shareView(viewRef, { fileName }) {
    const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    downloadFile(dataUri, `${fileName}.png`);
  },
  async shareText(text) {
    downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'matside.txt');
  },
};
