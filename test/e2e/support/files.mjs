import { tapControls } from './ui.mjs';

/** On the Import screen, picks a file named `name` that holds `content`, text or bytes. */
export async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControls(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
