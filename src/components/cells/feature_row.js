import {View} from 'react-native';
import Icon from '../icon';
import AppText from '../text/app_text';
import {rowStyles} from './row_styles';

/** A read-only row with an icon, a title and a description. */
export default function FeatureRow({icon, title, description}) {
  return (
    <View style={rowStyles.row}>
      <Icon name={icon} size={24} color="accent" />
      <View style={rowStyles.fill}>
        <AppText isBold>{title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}
