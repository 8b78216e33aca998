import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import ScrollPage from '../../components/layout/scroll_page';
import ReadingCard from '../../components/readings/reading_card';
import {readMarriage} from '../../readings/marriage';
import BondYears from './marriage/bond_years';

export default observer(function MarriageTab({chart}) {
  const {today} = useStore().calendar;
  const {profile, years, bondYears} = readMarriage(chart, today);
  return (
    <ScrollPage>
      <ReadingCard testID="spouse-profile" chart={chart} reading={profile} />
      <BondYears years={years} bondYears={bondYears} />
    </ScrollPage>
  );
});
