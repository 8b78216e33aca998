import {noop} from 'es-toolkit/function/noop';
import {flow, getEnv, types} from 'mobx-state-tree';

/** Files on their way out of or into the app. They live in the cache until the next launch. */
const Files = types.model('Files').actions(self => {
  const {createUuid, documentPicker, fileSystem, shareSheet} = getEnv(self);
  const getTransferDirectory = () => `${fileSystem.cacheDirectory}/transfers`;
  let pendingCleanup = Promise.resolve();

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
