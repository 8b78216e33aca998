import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChartBoard from '../../components/chart/chart_board';
import FadeIn from '../../components/layout/fade_in';
import ScrollPage from '../../components/layout/scroll_page';
import Banner from '../../components/status/banner';
import AppText from '../../components/text/app_text';
import {describeBoundaryNotices} from '../../readings/chart_conditions';
import {joinCharacterGroups} from '../../readings/line_breaks';
import ChartFacts from './board/chart_facts';
import PillarDetail from './board/pillar_detail';
import StrengthCard from './board/strength_card';

export default observer(function BoardTab({client, chart}) {
  const {t} = useTranslation();
  const [selectedPosition, setSelectedPosition] = useState(null);
  // Editing the client can remove the hour pillar while it is selected.
  const expandedPillar = chart.pillars[selectedPosition];

  return (
    <ScrollPage>
      <ChartBoard
        chart={chart}
        expandedPosition={expandedPillar?.position}
        onPressPillar={position =>
          setSelectedPosition(position === selectedPosition ? null : position)
        }
      />
      {expandedPillar ? (
        <FadeIn>
          <PillarDetail chart={chart} pillar={expandedPillar} />
        </FadeIn>
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('board.tapHint')}
        </AppText>
      )}
      {describeBoundaryNotices(t, chart).map(message => (
        <Banner key={message} message={joinCharacterGroups(message)} />
      ))}
      <StrengthCard chart={chart} />
      <ChartFacts chart={chart} client={client} />
    </ScrollPage>
  );
});
