import {groupBy} from 'es-toolkit/array/groupBy';
import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import ScrollPage from '../../components/layout/scroll_page';
import {buildMonthlyReadings} from '../../readings/monthly';
import BestMonths from './periods/best_months';
import MonthTable from './periods/month_table';

export default observer(function MonthlyTab({chart}) {
  const months = buildMonthlyReadings(chart, useStore().calendar.termEntry);
  const monthsByYear = groupBy(months, month => month.termEntry.year);
  return (
    <ScrollPage>
      <BestMonths months={months} />
      {Object.entries(monthsByYear).map(([year, yearMonths]) => (
        <MonthTable key={year} months={yearMonths} currentMonth={months[0]} />
      ))}
    </ScrollPage>
  );
});
