import {getRoot, types} from 'mobx-state-tree';
import {analyzeBirthDate} from '../utils/date_parser';
import {foldText} from '../utils/text_folding';

/** The search box of the client list. */
const ClientSearch = types
  .model('ClientSearch', {query: ''})
  .views(self => ({
    get foldedQuery() {
      return foldText(self.query);
    },

    /** The query read as a birth date: `{date}` or `{error}`. */
    get dateQuery() {
      return analyzeBirthDate(self.query);
    },

    /** Why a query in the form of a date found nobody, as a key under `validation`, or null. */
    get dateError() {
      const {error = null} = self.dateQuery;
      const hasDateForm = error !== 'required' && error !== 'unreadableDate';
      return hasDateForm && self.results.length === 0 ? error : null;
    },

    /** The matching clients in list order. `isTextMatch` is set when only a text matched. */
    get results() {
      const {clients, searchIndex} = getRoot(self);
      const {foldedQuery} = self;
      if (foldedQuery === '') {
        return clients.sorted.map(client => ({client}));
      }

      const {matchesName} = clients;
      const {date} = self.dateQuery;
      const matchesText = searchIndex.createMatcher(foldedQuery);
      return clients.sorted
        .map(client => {
          if (
            client.birthDate === date ||
            matchesName(client.id, foldedQuery)
          ) {
            return {client};
          }
          return matchesText(client.id) && {client, isTextMatch: true};
        })
        .filter(Boolean);
    },
  }))
  .actions(self => ({
    setQuery(query) {
      self.query = query;
    },
  }));

export default ClientSearch;
