import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/metrics';
import {useNativeComponents, useStore} from '../app_context';
import ScrollPage from '../layout/scroll_page';
import LockedCard from './locked_card';

function LockedOverlay({feature, isInline}) {
  const {Blur} = useNativeComponents();
  return (
    <>
      <Blur style={StyleSheet.absoluteFill} />
      {isInline ? (
        <View style={styles.inlineCardFrame}>
          <LockedCard feature={feature} />
        </View>
      ) : (
        <ScrollPage
          style={StyleSheet.absoluteFill}
          contentStyle={styles.pageCardFrame}>
          <LockedCard feature={feature} />
        </ScrollPage>
      )}
    </>
  );
}

/**
 * Shows `children` when `feature`, a key of PAID_FEATURES, is usable. Otherwise they are blurred,
 * take no touches and are hidden from screen readers, under an Upgrade card. They stay mounted
 * when that changes. It fills its parent, or with `isInline` is a block of a scrolling page.
 */
export default observer(function PaidFeature({
  feature,
  isInline = false,
  children,
}) {
  const isLocked = !useStore().subscription.canUse(feature);
  // A locked block is as tall as its card, whatever the height of `children`.
  const isClipped = isLocked && isInline;
  return (
    <View style={[!isInline && styles.fill, isClipped && styles.clippingFrame]}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[
          isInline ? styles.inlineContent : styles.fill,
          isLocked && styles.lockedContent,
          isClipped && styles.clippedContent,
        ]}>
        {children}
      </View>
      {isLocked && <LockedOverlay feature={feature} isInline={isInline} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  inlineContent: {gap: SPACING.md},
  lockedContent: {pointerEvents: 'none'},
  clippingFrame: {overflow: 'hidden', borderRadius: RADII.card},
  clippedContent: {position: 'absolute', top: 0, left: 0, right: 0},
  inlineCardFrame: {paddingVertical: SPACING.xxl},
  pageCardFrame: {justifyContent: 'center'},
});
