import {getEnv, types} from 'mobx-state-tree';
import {DEFAULT_CALCULATION_METHOD} from '../bazi/calculation_method';
import {createSingleRecordActions} from './single_record_actions';

/** Settings that belong to the user's data, and so are in backups. */
const Settings = types
  .model('Settings', {
    businessName: types.maybeNull(types.string),
    logoUri: types.maybeNull(types.string),
    lastBackupAt: types.maybeNull(types.string),
    calculationMethod: types.frozen(DEFAULT_CALCULATION_METHOD),
  })
  .views(self => ({
    get logoDirectory() {
      return `${getEnv(self).fileSystem.documentDirectory}/logo`;
    },

    get logoPath() {
      return self.logoUri && self.buildLogoPath(self.logoUri);
    },

    buildLogoPath(fileName) {
      return `${self.logoDirectory}/${fileName}`;
    },
  }))
  .actions(self => createSingleRecordActions(self, 'settings'))
  .actions(self => ({
    async writeLogoFile(fileName, base64) {
      const {fileSystem} = getEnv(self);
      await fileSystem.makeDirectory(self.logoDirectory);
      await fileSystem.writeBase64(self.buildLogoPath(fileName), base64);
    },

    /** Removes every file of logoDirectory but the current logo. */
    async removeUnusedLogos() {
      const {database, fileSystem} = getEnv(self);
      // Until the settings are stored, a relaunch would still need the previous file.
      if (database.getSaveState('settings', {}) !== 'saved') {
        return;
      }
      const fileNames = await fileSystem.listFileNames(self.logoDirectory);
      for (const fileName of fileNames) {
        if (fileName !== self.logoUri) {
          await fileSystem.removePath(self.buildLogoPath(fileName));
        }
      }
    },
  }));

export default Settings;
