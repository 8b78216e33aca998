import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import ChoiceRow from '../../components/cells/choice_row';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import {LANGUAGES} from '../../locales/languages';

export default observer(function LanguageSection() {
  const {t} = useTranslation();
  const {preferences} = useStore();
  return (
    <Section title={t('settings.language.title')}>
      <CardList role="radiogroup" aria-label={t('settings.language.title')}>
        {[null, ...LANGUAGES].map(languageOverride => (
          <ChoiceRow
            key={languageOverride}
            label={t(`settings.language.${languageOverride ?? 'system'}`)}
            isSelected={languageOverride === preferences.languageOverride}
            onPress={() => preferences.update({languageOverride})}
          />
        ))}
      </CardList>
    </Section>
  );
});
