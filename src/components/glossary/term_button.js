import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';
import {TEXT_VARIANTS} from '../../theme/typography';
import Touchable from '../controls/touchable';
import {TERM_SHEET_ID} from './term_sheet';

const VERTICAL_SLOP = (MIN_TARGET_SIZE - TEXT_VARIANTS.footnote.lineHeight) / 2;

/** Extends one line of text to the height of a full touch target. */
export const INLINE_HIT_SLOP = {
  top: VERTICAL_SLOP,
  bottom: VERTICAL_SLOP,
  left: SPACING.xs,
  right: SPACING.xs,
};

/**
 * A Touchable that calls `onPress`, if given, and opens the glossary entry `termId` in a sheet.
 * Not for use in a modal screen.
 */
export default function TermButton({termId, onPress, ...touchableProps}) {
  const {t} = useTranslation();

  function openEntry() {
    onPress?.();
    Keyboard.dismiss();
    SheetManager.show(TERM_SHEET_ID, {payload: {termId}});
  }

  return (
    <Touchable
      accessibilityHint={t('learn.termHint')}
      onPress={openEntry}
      {...touchableProps}
    />
  );
}
