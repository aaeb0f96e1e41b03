import { captureRef } from 'react-native-view-shot';

const sharedFileUrls = [];

function downloadFile(url, fileName) {
  const link = document.createElement('a');
  link.href = url;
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
  async shareFile({ baseName, extension, text }) {
    const url = URL.createObjectURL(new Blob([text]));
    sharedFileUrls.push(url);
    downloadFile(url, `${baseName}.${extension}`);
  },
  removeSharedFiles() {
    sharedFileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
