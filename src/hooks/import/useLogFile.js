import { useState } from 'react';
import { decodeFile, findFileSizeError } from '../../domain/trainingLog/decodeFile';
import { readTable } from '../../domain/trainingLog/readTable';
import { useServices } from '../../state/ServicesContext';
import { useAsyncAction } from '../ui/useAsyncAction';

async function readLogFile({ byteCount, readBytes }) {
  const sizeError = findFileSizeError(byteCount);
  if (sizeError) return { error: sizeError };
  const { value: text, error } = decodeFile(await readBytes());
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
