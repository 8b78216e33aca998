import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import Card from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import SectionHeading from '../../components/layout/section_heading';
import {buildDayReading} from '../../readings/daily';
import CurrentPeriodsCard from './periods/current_periods_card';
import DayCard from './periods/day_card';
import LastReadingCard from './periods/last_reading_card';
import ScoreBreakdown from './periods/score_breakdown';

export default observer(function TodayTab({workspace, chart}) {
  const {t} = useTranslation();
  const {calendar, presentation} = useStore();
  const {today, termEntry} = calendar;
  const reading = buildDayReading(chart, today);
  return (
    <ScrollPage>
      <DayCard dayMaster={chart.dayMaster} reading={reading} />
      {!presentation.isActive && <LastReadingCard workspace={workspace} />}
      <CurrentPeriodsCard chart={chart} today={today} termEntry={termEntry} />
      <Card>
        <SectionHeading title={t('today.scoresTitle')} />
        <ScoreBreakdown scores={reading.scores} />
      </Card>
    </ScrollPage>
  );
});
