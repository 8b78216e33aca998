import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../components/app_context';
import LinkRow from '../../components/cells/link_row';
import SearchField from '../../components/controls/search_field';
import CategoryFilter from '../../components/glossary/category_filter';
import TermRow from '../../components/glossary/term_row';
import {CardList} from '../../components/layout/card';
import ListPage from '../../components/layout/list_page';
import SectionHeading from '../../components/layout/section_heading';
import usePagePadding from '../../components/layout/use_page_padding';
import NoMatches from '../../components/status/no_matches';
import {searchGlossary} from '../../locales/glossary';
import {SPACING} from '../../theme/metrics';
import DrillCard from './drill_card';

export default function Learn({navigation}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {paddingHorizontal} = usePagePadding();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);
  const entries = searchGlossary(language, {query, category});
  useScrollToTop(listRef);

  // A new query searches every category, so that an earlier filter cannot hide its match.
  function changeQuery(newQuery) {
    setQuery(newQuery);
    setCategory(null);
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <>
      <View style={[styles.search, {paddingHorizontal}]}>
        <SearchField
          label={t('learn.search')}
          query={query}
          onChangeQuery={changeQuery}
        />
      </View>
      <ListPage
        ref={listRef}
        data={entries}
        keyExtractor={entry => entry.id}
        renderRow={entry => <TermRow entry={entry} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {query === '' && (
              <View style={styles.links}>
                <DrillCard />
                <CardList>
                  <LinkRow
                    icon="help"
                    label={t('help.title')}
                    description={t('learn.helpDescription')}
                    onPress={() => navigation.navigate('Help')}
                  />
                </CardList>
              </View>
            )}
            <SectionHeading
              title={t('learn.glossary')}
              note={t('learn.termCount', {count: entries.length})}
            />
            <CategoryFilter value={category} onChange={setCategory} />
          </View>
        }
        ListEmptyComponent={<NoMatches onClearSearch={() => changeQuery('')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  header: {gap: SPACING.xs, paddingBottom: SPACING.sm},
  links: {gap: SPACING.md, paddingBottom: SPACING.lg},
});
