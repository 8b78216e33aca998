import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import ClientRow from '../../components/cells/client_row';
import SearchField from '../../components/controls/search_field';
import useClientActions from '../../components/hooks/use_client_actions';
import ListPage from '../../components/layout/list_page';
import Row from '../../components/layout/row';
import ScrollPage from '../../components/layout/scroll_page';
import usePagePadding from '../../components/layout/use_page_padding';
import Banner from '../../components/status/banner';
import NoMatches from '../../components/status/no_matches';
import AppText from '../../components/text/app_text';
import {SPACING} from '../../theme/metrics';
import NoClients from './no_clients';

const UnreadableRecordsBanner = observer(function UnreadableRecordsBanner() {
  const {t} = useTranslation();
  const count = useStore().unreadableRecordCount;
  return count > 0 && <Banner message={t('clients.unreadable', {count})} />;
});

const SearchIndexBanner = observer(function SearchIndexBanner() {
  const {t} = useTranslation();
  const {searchIndex} = useStore();
  if (searchIndex.status === 'failed') {
    return (
      <Banner
        message={t('clients.searchFailed')}
        actionLabel={t('common.retry')}
        onAction={() => searchIndex.build()}
      />
    );
  }
  return (
    searchIndex.status === 'building' && (
      <Banner tone="info" message={t('clients.searchBuilding')} />
    )
  );
});

const SearchableClients = observer(function SearchableClients() {
  const {t} = useTranslation();
  const {clients, clientSearch, preferences} = useStore();
  const {openClient, editClient, deleteClient} = useClientActions();
  const {paddingHorizontal} = usePagePadding();
  const listRef = useRef(null);
  const {foldedQuery, results, dateError} = clientSearch;
  const {clientSortOrder} = preferences;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [foldedQuery, clientSortOrder]);

  if (clients.count === 0) {
    return (
      <ScrollPage>
        <UnreadableRecordsBanner />
        <NoClients />
      </ScrollPage>
    );
  }

  return (
    <>
      <View style={[styles.header, {paddingHorizontal}]}>
        <SearchField
          label={t('clients.search')}
          query={clientSearch.query}
          onChangeQuery={clientSearch.setQuery}
        />
        <UnreadableRecordsBanner />
        {foldedQuery !== '' && <SearchIndexBanner />}
        {dateError && <Banner message={t(`validation.${dateError}`)} />}
        <Row justify="space-between" style={styles.summary}>
          <AppText variant="caption" color="textSecondary" aria-live="polite">
            {t('clients.count', {count: results.length})}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`clients.sortOrder.${clientSortOrder}`)}
          </AppText>
        </Row>
      </View>
      <ListPage
        ref={listRef}
        data={results}
        keyExtractor={({client}) => client.id}
        renderRow={result => (
          <ClientRow
            {...result}
            onOpen={openClient}
            onEdit={editClient}
            onDelete={deleteClient}
          />
        )}
        ListEmptyComponent={
          <NoMatches onClearSearch={() => clientSearch.setQuery('')} />
        }
      />
    </>
  );
});

export default observer(function ClientList({navigation}) {
  const {isActive: isPresenting, clientId} = useStore().presentation;

  // Android can remount the app, which restarts navigation here in the middle of a presentation.
  useFocusEffect(
    useCallback(() => {
      if (isPresenting) {
        navigation.navigate('Workspace', {clientId});
      }
    }, [navigation, isPresenting, clientId]),
  );

  return !isPresenting && <SearchableClients />;
});

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  summary: {paddingHorizontal: SPACING.xs},
});
