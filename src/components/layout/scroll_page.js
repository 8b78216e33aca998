import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../theme/metrics';
import usePagePadding from './use_page_padding';

/** A scrolling column of cards. */
export default function ScrollPage({contentStyle, ...scrollViewProps}) {
  const pagePadding = usePagePadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, pagePadding, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md},
});
