import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {
  formatAge,
  formatBirthDateTime,
  formatDate,
  formatFullName,
  joinParts,
} from '../../locales/formatters';
import {MIN_REGULAR_SCREEN_WIDTH} from '../../theme/metrics';
import {getYear} from '../../utils/dates';
import {formatEraYear} from '../../utils/eras';
import {useStore} from '../app_context';
import AppText from '../text/app_text';

// A native header does not limit the width of a custom title.
const HEADER_BUTTONS_WIDTH = 120;

/** On a narrow screen, the full Japanese date with its era leaves no room for the age. */
function formatShortBirthDateTime(t, {birthDate, birthTime}) {
  const date = t('workspace.shortBirthDate', {
    year: getYear(birthDate),
    eraYear: formatEraYear(birthDate),
    monthDay: formatDate(t, birthDate, 'shortMonthDay'),
  });
  return birthTime ? t('format.dateTime', {date, time: birthTime}) : date;
}

export default observer(function ClientTitle({client}) {
  const {t} = useTranslation();
  const {calendar} = useStore();
  const {width} = useSafeAreaFrame();
  const birthDateTime =
    width < MIN_REGULAR_SCREEN_WIDTH
      ? formatShortBirthDateTime(t, client)
      : formatBirthDateTime(t, client);
  return (
    <View style={{maxWidth: width - HEADER_BUTTONS_WIDTH}}>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}>
        {formatFullName(client)}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}>
        {joinParts(t, [
          birthDateTime,
          formatAge(t, client.birthDate, calendar.today),
        ])}
      </AppText>
    </View>
  );
});
