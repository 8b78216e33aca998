import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import JournalRow from '../../components/cells/journal_row';
import Button from '../../components/controls/button';
import ListPage from '../../components/layout/list_page';
import EmptyState from '../../components/status/empty_state';
import NoMatches from '../../components/status/no_matches';
import {SPACING} from '../../theme/metrics';
import {foldText} from '../../utils/text_folding';
import useJournalDeletion from '../journal/use_journal_deletion';
import HistoryControls from './notes/history_controls';
import NoteCard from './notes/note_card';

const EDITOR_ROUTES = {note: 'NoteEditor', historyEntry: 'HistoryEntryEditor'};

export default observer(function NotesTab({workspace}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clientId, journal, noteDraft} = workspace;
  const deleteItem = useJournalDeletion(journal);
  const [query, setQuery] = useState(null);
  const [isOldestFirst, setIsOldestFirst] = useState(false);

  // A search replaces the editor, which leaves the room above the keyboard to the results.
  const isSearching = query !== null;
  const foldedQuery = foldText(query ?? '');
  const items = isSearching
    ? journal.searchItems(foldedQuery)
    : journal.items.filter(item => item.id !== noteDraft.noteId);

  function editItem(item) {
    if (item.id === noteDraft.noteId) {
      setQuery(null);
    } else {
      navigation.navigate(EDITOR_ROUTES[item.type], {
        clientId,
        recordId: item.id,
      });
    }
  }

  const header = (
    <View style={[styles.header, isSearching && styles.searchHeader]}>
      {!isSearching && (
        <>
          <NoteCard noteDraft={noteDraft} />
          <Button
            variant="secondary"
            icon="calendarAdd"
            label={t('notes.recordReading')}
            onPress={() =>
              navigation.navigate('HistoryEntryEditor', {clientId})
            }
          />
        </>
      )}
      {(isSearching || items.length > 0) && (
        <HistoryControls
          query={query}
          onChangeQuery={setQuery}
          isOldestFirst={isOldestFirst}
          onToggleOrder={() => setIsOldestFirst(!isOldestFirst)}
        />
      )}
    </View>
  );

  return (
    <ListPage
      data={isOldestFirst ? [...items].reverse() : items}
      keyExtractor={item => item.id}
      renderRow={item => (
        <JournalRow
          item={item}
          foldedQuery={foldedQuery}
          onEdit={() => editItem(item)}
          onDelete={() => deleteItem(item.type, item.id)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isSearching ? (
          <NoMatches onClearSearch={() => setQuery(null)} />
        ) : (
          <EmptyState
            icon="scroll"
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingTop: SPACING.md},
  searchHeader: {gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
