import {StyleSheet, View} from 'react-native';
import ScrollPage from '../../components/layout/scroll_page';
import EmptyState from '../../components/status/empty_state';

/** An icon, a title and a message, centred on the page together with the cards in `children`. */
export default function MessagePage({icon, title, message, children}) {
  return (
    <ScrollPage contentStyle={styles.content}>
      {/* Without this View, EmptyState would grow and move `children` to the bottom. */}
      <View>
        <EmptyState icon={icon} title={title} message={message} />
      </View>
      {children}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({content: {justifyContent: 'center'}});
