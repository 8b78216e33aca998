import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import FactRow from '../../components/cells/fact_row';
import LinkRow from '../../components/cells/link_row';
import {rowStyles} from '../../components/cells/row_styles';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import Section from '../../components/layout/section';
import AppText from '../../components/text/app_text';
import {describeCalculationMethod} from '../../readings/chart_conditions';
import {
  HiddenStemsHelp,
  LifeStagesHelp,
  RelationsHelp,
  StrengthHelp,
  TenGodsHelp,
} from './help_sections/chart_help';
import HelpCard from './help_sections/help_card';
import {NameStrokesHelp} from './help_sections/name_help';
import {BondYearsHelp, LuckHelp, ScoresHelp} from './help_sections/period_help';
import {SchoolsHelp} from './help_sections/schools_help';
import {
  BoundariesHelp,
  DaylightSavingHelp,
  TimeHelp,
} from './help_sections/time_help';

export default observer(function Help({navigation}) {
  const {t} = useTranslation();
  const method = useStore().calculationMethod;
  return (
    <ScrollPage>
      <AppText variant="reading">{t('help.introduction')}</AppText>
      <Section title={t('help.methodInUse')}>
        <CardList>
          {describeCalculationMethod(t, method).map(({label, value}) => (
            <FactRow key={label} label={label}>
              <AppText align="right" style={rowStyles.fill}>
                {value}
              </AppText>
            </FactRow>
          ))}
          <LinkRow
            icon="method"
            label={t('method.open')}
            onPress={() => navigation.navigate('CalculationMethod')}
          />
        </CardList>
      </Section>
      <HelpCard name="time">
        <TimeHelp method={method} />
      </HelpCard>
      <HelpCard name="daylightSaving">
        <DaylightSavingHelp />
      </HelpCard>
      <HelpCard name="boundaries">
        <BoundariesHelp method={method} />
      </HelpCard>
      <HelpCard name="hiddenStems">
        <HiddenStemsHelp method={method} />
      </HelpCard>
      <HelpCard name="tenGods">
        <TenGodsHelp />
      </HelpCard>
      <HelpCard name="strength">
        <StrengthHelp />
      </HelpCard>
      <HelpCard name="lifeStages">
        <LifeStagesHelp />
      </HelpCard>
      <HelpCard name="relations">
        <RelationsHelp />
      </HelpCard>
      <HelpCard name="luck">
        <LuckHelp method={method} />
      </HelpCard>
      <HelpCard name="scores">
        <ScoresHelp />
      </HelpCard>
      <HelpCard name="bondYears">
        <BondYearsHelp />
      </HelpCard>
      <HelpCard name="nameStrokes">
        <NameStrokesHelp />
      </HelpCard>
      <HelpCard name="schools">
        <SchoolsHelp method={method} />
      </HelpCard>
    </ScrollPage>
  );
});
