import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import LinkRow from '../../components/cells/link_row';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';

export const BrandingRow = observer(function BrandingRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {businessName} = useStore().settings;
  return (
    <LinkRow
      icon="image"
      label={t('branding.title')}
      description={businessName || t('branding.purpose')}
      onPress={() => navigation.navigate('Branding')}
    />
  );
});

export default function BrandingSection() {
  const {t} = useTranslation();
  return (
    <Section title={t('branding.sectionTitle')}>
      <CardList>
        <BrandingRow />
      </CardList>
    </Section>
  );
}
