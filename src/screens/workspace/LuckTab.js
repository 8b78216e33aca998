import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {calculateLuck} from '../../bazi/luck';
import {getSolarYear} from '../../bazi/solar_terms';
import {useStore} from '../../components/app_context';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import SectionHeading from '../../components/layout/section_heading';
import PaidFeature from '../../components/subscription/paid_feature';
import AppText from '../../components/text/app_text';
import {buildLuckReadings} from '../../readings/luck_periods';
import {describeLuckStart} from '../../readings/period_text';
import AnnualTimeline from './periods/annual_timeline';
import LuckRow from './periods/luck_row';

export default observer(function LuckTab({chart}) {
  const {t} = useTranslation();
  const {today, termEntry} = useStore().calendar;
  return (
    <ScrollPage>
      <PaidFeature feature="annualTimeline" isInline>
        <AnnualTimeline
          key={chart.birthDate}
          chart={chart}
          currentYear={getSolarYear(termEntry)}
        />
      </PaidFeature>
      <SectionHeading
        title={t('luck.title')}
        note={describeLuckStart(t, calculateLuck(chart))}
      />
      {!chart.pillars.hour && (
        <AppText variant="caption" color="textSecondary">
          {t('luck.unknownTimeNote')}
        </AppText>
      )}
      <CardList>
        {buildLuckReadings(chart, today).map(reading => (
          <LuckRow key={reading.number} reading={reading} />
        ))}
      </CardList>
      <AppText variant="caption" color="textSecondary">
        {t('luck.changeNote')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('luck.lifeStageNote')}
      </AppText>
    </ScrollPage>
  );
});
