import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDate, formatFullName, joinParts} from '../../locales/formatters';
import {SPACING} from '../../theme/metrics';
import {foldText} from '../../utils/text_folding';
import {useStore} from '../app_context';
import ChoiceRow from '../cells/choice_row';
import ClientSummary from '../cells/client_summary';
import {rowStyles} from '../cells/row_styles';
import SearchField from '../controls/search_field';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import {CardList, CardListItem} from '../layout/card';
import {NO_SCROLL_ANCHORING} from '../layout/list_page';
import NoMatches from '../status/no_matches';
import Sheet from './sheet';

function ClientOption({client, isSelected, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-label={joinParts(t, [
        formatFullName(client),
        formatDate(t, client.birthDate),
      ])}
      aria-checked={isSelected}
      onPress={onPress}
      style={rowStyles.row}>
      <ClientSummary client={client} />
      {isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const ClientOptions = observer(function ClientOptions({
  selectedClientId,
  excludedClientId,
  isOptional,
  onSelect,
}) {
  const {t} = useTranslation();
  const {clients} = useStore();
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query);
  const options = clients.sorted.filter(
    ({id}) => id !== excludedClientId && clients.matchesName(id, foldedQuery),
  );

  return (
    <View style={styles.content}>
      <SearchField
        label={t('clients.picker.search')}
        query={query}
        onChangeQuery={setQuery}
      />
      {isOptional && query === '' && (
        <CardList>
          <ChoiceRow
            label={t('common.notSelected')}
            isSelected={!selectedClientId}
            onPress={() => onSelect(null)}
          />
        </CardList>
      )}
      <FlashList
        data={options}
        keyExtractor={client => client.id}
        renderItem={({item: client, index}) => (
          <CardListItem index={index} rowCount={options.length}>
            <ClientOption
              client={client}
              isSelected={client.id === selectedClientId}
              onPress={() => onSelect(client.id)}
            />
          </CardListItem>
        )}
        ListEmptyComponent={<NoMatches onClearSearch={() => setQuery('')} />}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      />
    </View>
  );
});

/**
 * A searchable list of clients. `onSelect` receives a client id, or null when `isOptional`. The
 * screen that uses it renders it, because a registered sheet cannot open over a modal screen.
 */
export default function ClientPickerSheet({
  ref,
  title,
  onSelect,
  ...optionProps
}) {
  function selectClient(clientId) {
    onSelect(clientId);
    ref.current.hide();
  }

  return (
    <Sheet ref={ref} title={title}>
      <ClientOptions onSelect={selectClient} {...optionProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    height: 520,
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  list: {paddingBottom: SPACING.lg},
});
