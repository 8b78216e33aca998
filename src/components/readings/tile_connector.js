import {StyleSheet, View} from 'react-native';
import Icon from '../icon';
import AppText from '../text/app_text';

/** An `icon` under a `label`, between two tiles of `tileSize`. Without either it keeps their distance. */
export default function TileConnector({tileSize, icon, label}) {
  return (
    <View style={[styles.connector, {minHeight: tileSize}]}>
      {label && (
        <AppText
          variant="caption"
          color="accent"
          align="center"
          isBold
          allowFontScaling={false}>
          {label}
        </AppText>
      )}
      {icon && (
        <Icon
          name={icon}
          size={28}
          color={label ? 'accent' : 'textSecondary'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: {width: 70, alignItems: 'center', justifyContent: 'center'},
});
