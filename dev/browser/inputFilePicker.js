function toPickedFile(file) {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    releaseFile() {},
  };
}

/** Stand-in for the system's document picker: the dialog of a file input. */
export function pickFileWithInput() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(toPickedFile(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
