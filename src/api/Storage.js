import {LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

const DATABASE_NAME = 'yohashira';

/** The key-value store. Each multi-key call is one transaction. */
export default class Storage {
  asyncStorage = createAsyncStorage(DATABASE_NAME);

  /** Keeps the database out of iCloud backups. On Android, the manifest does that. */
  async open() {
    if (Platform.OS === 'ios') {
      await mkdir(`${LibraryDirectoryPath}/Application Support`, {
        NSURLIsExcludedFromBackupKey: true,
      });
    }
  }

  getAllKeys() {
    return this.asyncStorage.getAllKeys();
  }

  getMany(keys) {
    return this.asyncStorage.getMany(keys);
  }

  setMany(valuesByKey) {
    return this.asyncStorage.setMany(valuesByKey);
  }

  removeMany(keys) {
    return this.asyncStorage.removeMany(keys);
  }
}
