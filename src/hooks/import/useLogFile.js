import { useState } from 'react';
import { decodeFile, findFileSizeError } from '../../domain/trainingLog/decodeFile';
import { readTable } from '../../domain/trainingLog/readTable';
import { useServices } from '../../state/ServicesContext';
import { useAsyncAction } from '../ui/useAsyncAction';

const READ_ERROR =
  'Matside can’t open this file. If it’s in cloud storage, save a copy to this phone first.';

async function readLogFile({ byteCount, readBytes }) {
  const sizeError = findFileSizeError(byteCount);
  if (sizeError) return { error: sizeError };
  let bytes;
  try {
    bytes = await readBytes();
  } catch (readError) {
    console.warn('Failed to read the picked file.', readError);
    return { error: READ_ERROR };
  }
  const { value: text, error } = decodeFile(bytes);
  return error ? { error } : { table: readTable(text) };
}

/** `file` is null, or { name, pickedAt } with either a `table` or an `error`. */
export function useLogFile() {
  const { pickFile } = useServices();
  const [file, setFile] = useState(null);

  const [chooseFile, isChoosing] = useAsyncAction(async () => {
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    try {
      setFile({ name: pickedFile.name, pickedAt: Date.now(), ...(await readLogFile(pickedFile)) });
    } finally {
      pickedFile.releaseFile();
    }
  });

  return { file, chooseFile, isChoosing, clearFile: () => setFile(null) };
}
