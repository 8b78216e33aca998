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
      return self.logoUri && `${self.logoDirectory}/${self.logoUri}`;
    },
  }))
  .actions(self => createSingleRecordActions(self, 'settings'));

export default Settings;
