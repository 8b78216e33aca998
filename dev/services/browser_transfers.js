const PICKER_COPY_PATH = '/cache/picker/picked_file';

/** Resolves to the File that the user chooses, or to null on cancel. */
export function chooseBrowserFile(accept = '') {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function downloadFile(fileSystem, {path, fileName, mimeType}) {
  const href = URL.createObjectURL(
    new Blob([fileSystem.readBytes(path)], {type: mimeType}),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  return 'completed';
}

/** Sharing downloads the file. */
export function createBrowserShareSheet(fileSystem) {
  return {
    hasSaveTarget: true,
    shareFile: async file => downloadFile(fileSystem, file),
  };
}

export function createBrowserDocumentPicker(fileSystem) {
  return {
    pickFile: () => chooseBrowserFile(),
    async copyToCache(file) {
      fileSystem.writeBytes(
        PICKER_COPY_PATH,
        new Uint8Array(await file.arrayBuffer()),
      );
      return PICKER_COPY_PATH;
    },
    saveFile: async file => downloadFile(fileSystem, file),
  };
}
