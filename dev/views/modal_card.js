import {Modal, Pressable, StyleSheet, View} from 'react-native';
import Card from '../../src/components/layout/card';
import {SPACING} from '../../src/theme/metrics';

/** A centred card over a scrim, in place of a system dialog or menu. */
export default function ModalCard({onClose, style, ...cardProps}) {
  return (
    <Modal transparent onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Card style={[styles.card, style]} {...cardProps} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: '#0006',
  },
  card: {width: '100%', maxWidth: 320},
});
