import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import AppText from '../../components/text/app_text';
import {buildWeekReadings} from '../../readings/daily';
import DayRow from './periods/day_row';

export default observer(function WeekTab({chart}) {
  const {t} = useTranslation();
  const {today} = useStore().calendar;
  return (
    <ScrollPage>
      <CardList>
        {buildWeekReadings(chart, today).map(reading => (
          <DayRow
            key={reading.date}
            reading={reading}
            isToday={reading.date === today}
          />
        ))}
      </CardList>
      <AppText variant="caption" color="textSecondary">
        {t('today.weekLegend')}
      </AppText>
    </ScrollPage>
  );
});
