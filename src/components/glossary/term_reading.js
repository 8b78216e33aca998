import {useTranslation} from 'react-i18next';
import {joinParts} from '../../locales/formatters';
import {getGlossaryEntry} from '../../locales/glossary';
import {useLanguage} from '../app_context';
import AppText from '../text/app_text';

/** The reading of `entry`. In English the Japanese term comes before it. */
export default function TermReading({entry, variant}) {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <AppText variant={variant} color="textSecondary">
      {joinParts(t, [
        language === 'en' && getGlossaryEntry('ja', entry.id).term,
        entry.reading,
      ])}
    </AppText>
  );
}
