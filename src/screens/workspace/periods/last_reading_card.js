import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import LinkRow from '../../../components/cells/link_row';
import {rowStyles} from '../../../components/cells/row_styles';
import Touchable from '../../../components/controls/touchable';
import Icon from '../../../components/icon';
import {CardList} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {formatDate, joinParts} from '../../../locales/formatters';

const SUMMARY_LINE_COUNT = 2;
// More than those lines hold, so that a very long summary is not laid out whole.
const SUMMARY_LENGTH = 240;

/** The latest history entry, which opens the Notes tab, or a button to record the first. */
export default observer(function LastReadingCard({workspace}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clientId, journal} = workspace;
  const entry = journal.latestHistoryEntry;

  if (!entry) {
    return (
      <CardList>
        <LinkRow
          icon="calendarAdd"
          label={t('today.recordFirstReading')}
          description={t('today.noReading')}
          onPress={() => navigation.navigate('HistoryEntryEditor', {clientId})}
        />
      </CardList>
    );
  }
  return (
    <CardList>
      <Touchable
        onPress={() => workspace.selectTab('notes')}
        style={rowStyles.stack}>
        <Row>
          <AppText
            variant="caption"
            color="textSecondary"
            style={rowStyles.fill}>
            {joinParts(t, [t('today.lastReading'), formatDate(t, entry.date)])}
          </AppText>
          <Icon name="chevronRight" size={16} />
        </Row>
        <AppText numberOfLines={SUMMARY_LINE_COUNT}>
          {entry.summary.trim().slice(0, SUMMARY_LENGTH) ||
            t('notes.noSummary')}
        </AppText>
      </Touchable>
    </CardList>
  );
});
