import {applySnapshot, flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {LANGUAGES, resolveLanguage} from '../locales/languages';
import {CLIENT_SORT_ORDERS} from '../utils/client_order';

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
  .actions(self => ({
    load: flow(function* () {
      const preferences = yield getEnv(self).database.readRecord('preferences');
      applySnapshot(self, preferences ?? {});
    }),

    update(changes) {
      Object.assign(self, changes);
      return getEnv(self).database.autosaveRecord(
        'preferences',
        getSnapshot(self),
      );
    },
  }));

export default Preferences;
