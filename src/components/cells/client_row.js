import {noop} from 'es-toolkit/function/noop';
import {observer} from 'mobx-react';
import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatDate,
  formatFullName,
  formatRecentDate,
  joinParts,
} from '../../locales/formatters';
import {MIN_REGULAR_SCREEN_WIDTH} from '../../theme/metrics';
import {findExcerpt} from '../../utils/excerpt';
import {useStore} from '../app_context';
import Icon from '../icon';
import Row from '../layout/row';
import {ScreenWidthContext} from '../layout/use_page_padding';
import AppText from '../text/app_text';
import Badge from '../text/badge';
import ExcerptText from '../text/excerpt_text';
import ClientSummary from './client_summary';
import EditableRow from './editable_row';
import {rowStyles} from './row_styles';

const EntryExcerpt = observer(function EntryExcerpt({type, id, clientId}) {
  const {t} = useTranslation();
  const {searchIndex, clientSearch} = useStore();
  const [text, setText] = useState(null);
  const excerpt = text ? findExcerpt(text, clientSearch.foldedQuery) : null;

  // Reads finish in the order they start. If one fails, the row is still a match.
  useEffect(() => {
    searchIndex.readText(type, {id, clientId}).then(setText, noop);
  }, [searchIndex, searchIndex.index, type, id, clientId]);

  return (
    <Row>
      <Badge label={t(`notes.type.${type}`)} />
      {excerpt && (
        <ExcerptText
          excerpt={excerpt}
          numberOfLines={1}
          style={rowStyles.fill}
        />
      )}
    </Row>
  );
});

const MatchedExcerpt = observer(function MatchedExcerpt({clientId}) {
  const {searchIndex, clientSearch} = useStore();
  const entry = searchIndex.findEntry(clientId, clientSearch.foldedQuery);
  return (
    entry && (
      <EntryExcerpt
        key={entry.id}
        type={entry.type}
        id={entry.id}
        clientId={clientId}
      />
    )
  );
});

/** `onOpen`, `onEdit` and `onDelete` receive the client. */
export default observer(function ClientRow({
  client,
  isTextMatch,
  onOpen,
  onEdit,
  onDelete,
}) {
  const {t} = useTranslation();
  const {calendar, clientSearch} = useStore();
  const lastReadingDate =
    client.lastReadingAt &&
    formatRecentDate(t, client.lastReadingAt.slice(0, 10), calendar.today);
  const isNarrow = useContext(ScreenWidthContext) < MIN_REGULAR_SCREEN_WIDTH;
  const lastReading = (
    <Row gap="xs">
      <AppText variant="caption" color="textSecondary" isCompact>
        {lastReadingDate ?? t('clients.neverRead')}
      </AppText>
      <Icon name="chevronRight" size={16} />
    </Row>
  );
  return (
    <EditableRow
      testID="client-row"
      resetKey={`${client.id}/${clientSearch.foldedQuery}`}
      canSwipe
      label={joinParts(t, [
        formatFullName(client),
        formatDate(t, client.birthDate),
        lastReadingDate
          ? t('clients.lastReading', {date: lastReadingDate})
          : t('clients.neverRead'),
      ])}
      onPress={() => onOpen(client)}
      onEdit={() => onEdit(client)}
      onDelete={() => onDelete(client)}
      style={rowStyles.stack}>
      <Row gap="md">
        <ClientSummary client={client} afterName={isNarrow && lastReading} />
        {!isNarrow && lastReading}
      </Row>
      {isTextMatch && <MatchedExcerpt clientId={client.id} />}
    </EditableRow>
  );
});
