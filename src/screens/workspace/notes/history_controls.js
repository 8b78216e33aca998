import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/controls/icon_button';
import SearchField from '../../../components/controls/search_field';
import TextButton from '../../../components/controls/text_button';
import Row from '../../../components/layout/row';
import SectionHeading from '../../../components/layout/section_heading';

/** The heading of the history list. `query` is null while the search box is closed. */
export default function HistoryControls({
  query,
  onChangeQuery,
  isOldestFirst,
  onToggleOrder,
}) {
  const {t} = useTranslation();
  const isSearching = query !== null;
  return (
    <>
      <SectionHeading title={t('notes.history')}>
        <Row gap={null}>
          <TextButton
            label={t(isOldestFirst ? 'notes.oldestFirst' : 'notes.newestFirst')}
            onPress={onToggleOrder}
          />
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            size={20}
            label={t(isSearching ? 'notes.closeSearch' : 'notes.search')}
            onPress={() => onChangeQuery(isSearching ? null : '')}
          />
        </Row>
      </SectionHeading>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('notes.search')}
          query={query}
          onChangeQuery={onChangeQuery}
        />
      )}
    </>
  );
}
