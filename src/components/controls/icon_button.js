import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE} from '../../theme/metrics';
import Icon from '../icon';
import Touchable from './touchable';

/** An icon centred in a full-size touch target. */
export function IconTarget({icon, size = 24, color = 'accent'}) {
  return (
    <View style={styles.target}>
      <Icon name={icon} size={size} color={color} />
    </View>
  );
}

export default function IconButton({
  icon,
  label,
  size,
  color,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <IconTarget icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
