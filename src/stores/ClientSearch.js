import {getRoot, types} from 'mobx-state-tree';
import {foldText} from '../utils/text_folding';

/** The search box of the client list. */
const ClientSearch = types
  .model('ClientSearch', {query: ''})
  .views(self => ({
    get foldedQuery() {
      return foldText(self.query);
    },

    /** The matching clients in list order. `matchedEntry` is set when only a text matched. */
    get results() {
      const {clients, searchIndex} = getRoot(self);
      const {foldedQuery} = self;
      if (foldedQuery === '') {
        return clients.sorted.map(client => ({client}));
      }

      const {matchesName} = clients;
      const findEntry = searchIndex.createMatcher(foldedQuery);
      return clients.sorted
        .map(client => {
          if (matchesName(client.id, foldedQuery)) {
            return {client};
          }
          const matchedEntry = findEntry(client.id);
          return matchedEntry && {client, matchedEntry};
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
