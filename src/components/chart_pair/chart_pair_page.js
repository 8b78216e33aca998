import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {RELATION_TYPES} from '../../bazi/relations';
import {TWIN_BOARD_LAYOUT} from '../../diagrams/twin_boards';
import {
  PRIMARY_RELATION_TYPES,
  describeUnknownHours,
  listPairRelations,
} from '../../readings/chart_pair';
import ScrollPage from '../layout/scroll_page';
import Banner from '../status/banner';
import RelationList from './relation_list';
import TwinBoards, {useTwinBoardDiagram} from './twin_boards';

const SCROLL_EVENT_INTERVAL_MS = 50;

/**
 * A page with `header`, the twin boards of two `charts`, their relations, and then `children`.
 * Set `showsNames` to false when `header` already labels each board.
 */
export default function ChartPairPage({
  charts,
  names,
  showsNames = true,
  header,
  children,
}) {
  const {t} = useTranslation();
  const [showsAllTypes, setShowsAllTypes] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const scrollViewRef = useRef(null);
  const scrollYRef = useRef(0);
  const boardsYRef = useRef(0);
  const relations = listPairRelations(
    ...charts,
    showsAllTypes ? RELATION_TYPES : PRIMARY_RELATION_TYPES,
  );
  const diagram = useTwinBoardDiagram(relations);

  /** Scrolls up only as far as the line needs, so that the pressed row moves as little as it can. */
  async function scrollToLine(relationId) {
    const {start, end} = diagram.lines.find(({id}) => id === relationId);
    const y =
      boardsYRef.current +
      Math.min(start.y, end.y) -
      TWIN_BOARD_LAYOUT.tileSize / 2;
    if (y < scrollYRef.current) {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      scrollViewRef.current?.scrollTo({y, animated: !isMotionReduced});
    }
  }

  function toggleRelation(relationId) {
    if (relationId === selectedId) {
      setSelectedId(null);
    } else {
      setSelectedId(relationId);
      scrollToLine(relationId);
    }
  }

  return (
    <ScrollPage
      ref={scrollViewRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({nativeEvent}) => {
        scrollYRef.current = nativeEvent.contentOffset.y;
      }}>
      {header}
      <View
        onLayout={({nativeEvent}) => {
          boardsYRef.current = nativeEvent.layout.y;
        }}>
        <TwinBoards
          charts={charts}
          names={names}
          showsNames={showsNames}
          diagram={diagram}
          selectedId={selectedId}
        />
      </View>
      <RelationList
        relations={relations}
        names={names}
        selectedId={selectedId}
        onPressRelation={toggleRelation}
        showsAllTypes={showsAllTypes}
        onChangeShowsAllTypes={setShowsAllTypes}
      />
      {describeUnknownHours(t, charts, names).map(message => (
        <Banner key={message} tone="info" message={message} />
      ))}
      {children}
    </ScrollPage>
  );
}
