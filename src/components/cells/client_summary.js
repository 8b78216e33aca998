import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatAge, formatDate, formatFullName} from '../../locales/formatters';
import {useStore} from '../app_context';
import CharacterTile from '../chart/character_tile';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {rowStyles} from './row_styles';

/**
 * The start of a row about `client`: day master, name and birth date. `afterName` is an optional
 * element at the end of the name's line.
 */
export default observer(function ClientSummary({client, afterName}) {
  const {t} = useTranslation();
  const store = useStore();
  const age = formatAge(t, client.birthDate, store.calendar.today);
  return (
    <>
      <CharacterTile
        character={store.calculateClientChart(client).dayMaster}
        size={44}
      />
      <View style={rowStyles.fill}>
        <Row>
          <AppText variant="large" numberOfLines={1} style={rowStyles.fill}>
            <AppText variant="heading">{formatFullName(client)}</AppText>
            {client.familyNameKana && (
              <AppText
                variant="caption"
                color="textSecondary">{`  ${client.familyNameKana}`}</AppText>
            )}
          </AppText>
          {afterName}
        </Row>
        <Row gap={null} canWrap>
          <AppText variant="footnote" color="textSecondary">
            {formatDate(t, client.birthDate)}
            {age && t('format.separator')}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {age}
          </AppText>
        </Row>
      </View>
    </>
  );
});
