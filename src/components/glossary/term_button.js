import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {SPACING} from '../../theme/metrics';
import Touchable from '../controls/touchable';
import {TERM_SHEET_ID} from './term_sheet';

/** Extends one line of text, or a badge, to the height of a full touch target. */
export const INLINE_HIT_SLOP = {
  top: SPACING.md,
  bottom: SPACING.md,
  left: SPACING.xs,
  right: SPACING.xs,
};

/** A Touchable that opens the glossary entry `termId` in a sheet. Not for use in a modal screen. */
export default function TermButton({termId, ...touchableProps}) {
  const {t} = useTranslation();

  function openEntry() {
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
