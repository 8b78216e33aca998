import {getElement} from '../../bazi/elements';
import AppText from '../text/app_text';

/** Shows `characters`, a string of stems and branches, each in its element's colour. */
export default function ElementText({
  characters,
  variant = 'title',
  ...textProps
}) {
  return (
    <AppText variant={variant} isSerif isCompact {...textProps}>
      {Array.from(characters, (character, index) => (
        <AppText
          key={index}
          variant={null}
          color={getElement(character)}
          isSerif>
          {character}
        </AppText>
      ))}
    </AppText>
  );
}
