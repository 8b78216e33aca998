import {Pressable, StyleSheet} from 'react-native';

/** A button of any content that shows when it is pressed or disabled. */
export default function Touchable({style, disabled, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, (pressed || disabled) && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({dimmed: {opacity: 0.55}});
