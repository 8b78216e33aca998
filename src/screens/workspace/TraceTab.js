import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DISPLAY_POSITIONS} from '../../bazi/cycle';
import SegmentedControl from '../../components/controls/segmented_control';
import ScrollPage from '../../components/layout/scroll_page';
import {buildTrace} from '../../readings/trace/steps';
import MissingHour from './trace/missing_hour';
import PlayerControls from './trace/player_controls';
import StemSelector from './trace/stem_selector';
import StepCard from './trace/step_card';
import StepList from './trace/step_list';
import useStepPlayer from './trace/use_step_player';

export default observer(function TraceTab({client, chart, isActive}) {
  const {t} = useTranslation();
  const [{position, role}, setSelection] = useState({
    position: 'month',
    role: 'stem',
  });
  const trace = chart.pillars[position] && buildTrace(chart, position, role);
  const scrollRef = useRef(null);
  const player = useStepPlayer(trace, isActive);

  function selectStem(selection) {
    setSelection(selection);
    player.selectStep(0);
  }

  // The list can be scrolled so far that the step's card is out of view.
  function showListedStep(stepIndex) {
    player.selectStep(stepIndex);
    scrollRef.current.scrollTo({y: 0, animated: false});
  }

  return (
    <>
      <ScrollPage ref={scrollRef}>
        <SegmentedControl
          label={t('trace.pillarSelector')}
          options={DISPLAY_POSITIONS.map(value => ({
            value,
            label: t(`terms.position.${value}`),
          }))}
          value={position}
          onChange={value => selectStem({position: value, role: 'stem'})}
        />
        {trace ? (
          <>
            <StemSelector
              trace={trace}
              onSelectRole={value => selectStem({position, role: value})}
            />
            <StepCard
              trace={trace}
              stepIndex={player.stepIndex}
              onOpenTerm={player.stopAutoplay}
            />
            <StepList
              stepIds={trace.stepIds}
              stepIndex={player.stepIndex}
              onSelectStep={showListedStep}
            />
          </>
        ) : (
          <MissingHour client={client} />
        )}
      </ScrollPage>
      {trace && <PlayerControls player={player} />}
    </>
  );
});
