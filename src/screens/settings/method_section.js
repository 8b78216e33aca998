import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import LinkRow from '../../components/cells/link_row';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import {describeMethodStatus} from '../../readings/chart_conditions';

export default observer(function MethodSection() {
  const {t} = useTranslation();
  const {calculationMethod} = useStore();
  const navigation = useNavigation();
  return (
    <Section title={t('method.title')}>
      <CardList>
        <LinkRow
          icon="method"
          label={t('method.open')}
          value={describeMethodStatus(t, calculationMethod)}
          onPress={() => navigation.navigate('CalculationMethod')}
        />
        <LinkRow
          icon="help"
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </CardList>
    </Section>
  );
});
