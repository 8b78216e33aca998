import {noop} from 'es-toolkit/function/noop';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {withTimeout} from 'es-toolkit/promise/withTimeout';
import {flow, getEnv, types} from 'mobx-state-tree';

// Longer than Android's own limit of 30 seconds. iOS has none.
const PDF_TIMEOUT_MS = 45000;

/** Files on their way out of or into the app. They live in the cache until the next launch. */
const Files = types.model('Files').actions(self => {
  const {createUuid, documentPicker, fileSystem, pdfRenderer, shareSheet} =
    getEnv(self);
  const getTransferDirectory = () => `${fileSystem.cacheDirectory}/transfers`;
  let pendingCleanup = Promise.resolve();

  async function renderPdfToPath(path, html) {
    const renderedPath = await pdfRenderer.renderPdf({
      html,
      fileName: createUuid(),
    });
    try {
      // Also rejects when the renderer resolved without writing a file.
      if ((await fileSystem.getFileSize(renderedPath)) === 0) {
        throw new Error('renderPdf wrote a file of 0 bytes');
      }
      await fileSystem.moveFile(renderedPath, path);
    } finally {
      await fileSystem.removePath(renderedPath).catch(noop);
    }
  }

  return {
    /** Runs at launch and no sooner: a share target may read its file after the sheet closes. */
    clearTransfers() {
      pendingCleanup = fileSystem
        .removePath(getTransferDirectory())
        .catch(noop);
    },

    /** Resolves to the path of a new, empty directory. */
    createTemporaryDirectory: flow(function* () {
      const directory = `${getTransferDirectory()}/${createUuid()}`;
      yield pendingCleanup;
      yield fileSystem.makeDirectory(directory);
      return directory;
    }),

    /** Resolves to the result of `task(directory)`, and then removes that temporary directory. */
    runInTemporaryDirectory: flow(function* (task) {
      const directory = yield self.createTemporaryDirectory();
      try {
        return yield task(directory);
      } finally {
        yield fileSystem.removePath(directory).catch(noop);
      }
    }),

    /**
     * Has `writeFile(path)` create `fileName`, and hands it to `destination`: 'share' or 'save'.
     * Resolves to 'completed', 'cancelled' or 'unknown'.
     */
    exportFile: flow(function* ({fileName, mimeType, destination, writeFile}) {
      const directory = yield self.createTemporaryDirectory();
      const file = {path: `${directory}/${fileName}`, fileName, mimeType};
      yield writeFile(file.path);
      return yield destination === 'save'
        ? documentPicker.saveFile(file)
        : shareSheet.shareFile(file);
    }),

    /** Prints `html` to a PDF at `path`. Calls run one at a time: overlapping ones can crash iOS. */
    writePdf: limitAsync(
      (path, html) =>
        withTimeout(() => renderPdfToPath(path, html), PDF_TIMEOUT_MS),
      1,
    ),

    /** Copies `pickedFile`, a result of the document picker, and resolves to the path of the copy. */
    copyPickedFile: flow(function* (pickedFile) {
      const path = `${yield self.createTemporaryDirectory()}/input`;
      const pickerPath = yield documentPicker.copyToCache(pickedFile);
      try {
        yield fileSystem.moveFile(pickerPath, path);
      } finally {
        yield fileSystem.removePath(
          pickerPath.slice(0, pickerPath.lastIndexOf('/')),
        );
      }
      return path;
    }),
  };
});

export default Files;
