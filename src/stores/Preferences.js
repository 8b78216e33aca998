import {getEnv, types} from 'mobx-state-tree';
import {LANGUAGES, resolveLanguage} from '../locales/languages';
import {CLIENT_SORT_ORDERS} from '../utils/client_order';
import {createSingleRecordActions} from './single_record_actions';

/** Choices that belong to this installation. */
const Preferences = types
  .model('Preferences', {
    languageOverride: types.maybeNull(types.enumeration(LANGUAGES)),
    clientSortOrder: types.optional(
      types.enumeration(CLIENT_SORT_ORDERS),
      'lastReading',
    ),
    hasAcceptedDisclaimer: false,
  })
  .views(self => ({
    get language() {
      return (
        self.languageOverride ?? resolveLanguage(getEnv(self).getDeviceLocale())
      );
    },
  }))
  .actions(self => createSingleRecordActions(self, 'preferences'));

export default Preferences;
