import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {
  formatAge,
  formatBirthDateTime,
  formatFullName,
  joinParts,
} from '../../locales/formatters';
import {useStore} from '../app_context';
import AppText from '../text/app_text';

// A native header does not limit the width of a custom title.
const HEADER_BUTTONS_WIDTH = 120;

export default observer(function ClientTitle({client}) {
  const {t} = useTranslation();
  const {calendar} = useStore();
  const {width} = useSafeAreaFrame();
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
          formatBirthDateTime(t, client),
          formatAge(t, client.birthDate, calendar.today),
        ])}
      </AppText>
    </View>
  );
});
