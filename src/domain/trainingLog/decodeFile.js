import { FILE_SIZE_ERROR, MAX_FILE_BYTES } from './limits.js';

export const FILE_TYPE_ERROR =
  'Matside can’t read this file. Open it in your spreadsheet app and save it as CSV UTF-8.';

export function findFileSizeError(byteCount) {
  return byteCount > MAX_FILE_BYTES ? FILE_SIZE_ERROR : null;
}

/** Returns { value } with the text of `bytes`, or { error }. */
export function decodeFile(bytes) {
  const sizeError = findFileSizeError(bytes.byteLength);
  if (sizeError) return { error: sizeError };
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return { value: decoder.decode(bytes) };
  } catch {
    return { error: FILE_TYPE_ERROR };
  }
}
