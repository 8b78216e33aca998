import {View} from 'react-native';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import AppText from '../text/app_text';
import {rowStyles} from './row_styles';

/** A row that opens or does something. `trailingIcon` may be null. */
export default function LinkRow({
  icon,
  label,
  description,
  value,
  trailingIcon = 'chevronRight',
  ...touchableProps
}) {
  return (
    <Touchable style={rowStyles.row} {...touchableProps}>
      {icon && <Icon name={icon} color="accent" />}
      <View style={rowStyles.fill}>
        <AppText>{label}</AppText>
        {description && (
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="footnote" color="textSecondary" isCompact>
          {value}
        </AppText>
      )}
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          size={18}
          color={trailingIcon === 'check' ? 'accent' : 'textSecondary'}
        />
      )}
    </Touchable>
  );
}
