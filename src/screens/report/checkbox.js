import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import {SPACING} from '../../theme/metrics';

const CHECKBOX_SIZE = 22;
/** Where the text beside a checkbox starts, from the edge of its row. */
export const CHECKBOX_LABEL_INSET = SPACING.lg + CHECKBOX_SIZE + SPACING.md;

/** A box with its `children` beside it, all one target. */
export default function Checkbox({isChecked, children, ...touchableProps}) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} {...touchableProps}>
      <Icon
        name={isChecked ? 'checkboxOn' : 'checkboxOff'}
        size={CHECKBOX_SIZE}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
      {children}
    </Touchable>
  );
}
