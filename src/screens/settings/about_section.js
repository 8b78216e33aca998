import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import LinkRow from '../../components/cells/link_row';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';

const LINKS = [
  {
    icon: 'info',
    labelKey: 'settings.disclaimer.title',
    routeName: 'Disclaimer',
  },
  {icon: 'document', labelKey: 'legal.terms.title', routeName: 'Terms'},
  {icon: 'lock', labelKey: 'legal.privacy.title', routeName: 'Privacy'},
  {icon: 'scroll', labelKey: 'settings.licenses.title', routeName: 'Licenses'},
];

export default function AboutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.about')}>
      <CardList>
        {LINKS.map(({icon, labelKey, routeName}) => (
          <LinkRow
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </CardList>
    </Section>
  );
}
