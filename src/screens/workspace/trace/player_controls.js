import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/controls/button';
import IconButton from '../../../components/controls/icon_button';
import Row from '../../../components/layout/row';
import usePagePadding from '../../../components/layout/use_page_padding';
import {createThemedStyles} from '../../../components/themed_styles';
import {RADII, SPACING} from '../../../theme/metrics';

function getAutoplayButtonProps(t, player) {
  if (player.isPlaying) {
    return {
      label: t('trace.pause'),
      icon: 'pause',
      onPress: player.stopAutoplay,
    };
  }
  return player.isLastStep
    ? {label: t('trace.replay'), icon: 'reset', onPress: player.startAutoplay}
    : {label: t('trace.autoplay'), icon: 'play', onPress: player.startAutoplay};
}

/** Sits outside the scrolling page, so that the buttons stay still while the steps change height. */
export default function PlayerControls({player}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pagePadding = usePagePadding();
  const {stepIndex, isLastStep, selectStep} = player;
  return (
    <Row style={[styles.bar, pagePadding]}>
      <IconButton
        icon="back"
        label={t('trace.previous')}
        disabled={stepIndex === 0}
        onPress={() => selectStep(stepIndex - 1)}
        style={styles.stepButton}
      />
      <Button
        {...getAutoplayButtonProps(t, player)}
        style={styles.autoplayButton}
      />
      <IconButton
        icon="chevronRight"
        label={t('trace.next')}
        disabled={isLastStep}
        onPress={() => selectStep(stepIndex + 1)}
        style={styles.stepButton}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    alignItems: 'stretch',
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  stepButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
  autoplayButton: {flex: 1, paddingHorizontal: SPACING.sm},
}));
