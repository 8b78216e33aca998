import {useTranslation} from 'react-i18next';
import AppText from '../text/app_text';

/** The name of `element` in its colour. */
export default function ElementLabel({element, variant = 'body'}) {
  const {t} = useTranslation();
  return (
    <AppText variant={variant} color={element} isSerif isCompact>
      {t(`terms.element.${element}`)}
    </AppText>
  );
}
