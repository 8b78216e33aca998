import {StyleSheet, View} from 'react-native';

export default function Blur({style}) {
  return <View style={[styles.blur, style]} />;
}

const styles = StyleSheet.create({blur: {backdropFilter: 'blur(8px)'}});
