import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';

export const CHECKBOX_SIZE = 22;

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
