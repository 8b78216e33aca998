import {clamp} from 'es-toolkit/math/clamp';
import {useContext, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import Card from '../../../components/layout/card';
import FadeIn from '../../../components/layout/fade_in';
import SectionHeading from '../../../components/layout/section_heading';
import usePagePadding, {
  ScreenWidthContext,
} from '../../../components/layout/use_page_padding';
import AppText from '../../../components/text/app_text';
import {
  MAX_TIMELINE_AGE,
  listTimelinePeriods,
} from '../../../readings/annual_flow';
import {SPACING} from '../../../theme/metrics';
import {getYear} from '../../../utils/dates';
import AnnualDetail from './annual_detail';
import TimelineBand from './timeline_band';
import YearColumn, {COLUMN_WIDTH} from './year_column';

const CONTENT_WIDTH = (MAX_TIMELINE_AGE + 1) * COLUMN_WIDTH;

function getPeriodLayout(periods, index) {
  const {startAge, ages} = periods[index];
  return {
    index,
    offset: startAge * COLUMN_WIDTH,
    length: ages.length * COLUMN_WIDTH,
  };
}

/** Returns the scroll offset that centres the column of `age`, as far as the ends allow. */
function useCenteredOffset(age) {
  const viewportWidth =
    useContext(ScreenWidthContext) - 2 * usePagePadding().paddingHorizontal;
  return clamp(
    (age + 0.5) * COLUMN_WIDTH - viewportWidth / 2,
    0,
    CONTENT_WIDTH - viewportWidth,
  );
}

/** The years of `chart` from age 0 to 100, virtualised by luck period and opened at `currentYear`. */
export default function AnnualTimeline({chart, currentYear}) {
  const {t} = useTranslation();
  const listRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const [selectedAge, setSelectedAge] = useState(null);
  const periods = useMemo(() => listTimelinePeriods(chart), [chart]);
  const currentAge = currentYear - getYear(chart.birthDate);
  const initialOffset = useCenteredOffset(currentAge);
  const firstVisibleAge = Math.floor(initialOffset / COLUMN_WIDTH);
  const [scrollOffset] = useState(() => new Animated.Value(initialOffset));

  function scrollToCurrentYear(contentWidth) {
    if (contentWidth > 0 && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      listRef.current.scrollToOffset({offset: initialOffset, animated: false});
    }
  }

  const renderPeriod = ({item: period}) => (
    <TimelineBand period={period} scrollOffset={scrollOffset}>
      {period.ages.map(age => (
        <YearColumn
          key={age}
          chart={chart}
          age={age}
          isCurrent={age === currentAge}
          isSelected={age === selectedAge}
          onSelectAge={setSelectedAge}
        />
      ))}
    </TimelineBand>
  );

  return (
    <View style={styles.cards}>
      <Card style={styles.card}>
        <View style={styles.inset}>
          <SectionHeading
            title={t('luck.timeline.title')}
            note={t('luck.timeline.note')}
          />
        </View>
        <Animated.FlatList
          ref={listRef}
          horizontal
          aria-label={t('luck.timeline.title')}
          data={periods}
          keyExtractor={period => String(period.number)}
          renderItem={renderPeriod}
          getItemLayout={getPeriodLayout}
          initialScrollIndex={periods.findIndex(period =>
            period.ages.includes(firstVisibleAge),
          )}
          initialNumToRender={2}
          maxToRenderPerBatch={1}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          onContentSizeChange={scrollToCurrentYear}
          onScroll={Animated.event(
            [{nativeEvent: {contentOffset: {x: scrollOffset}}}],
            {useNativeDriver: true},
          )}
          scrollEventThrottle={16}
        />
        <AppText variant="caption" color="textSecondary" style={styles.inset}>
          {t('luck.timeline.legend')}
        </AppText>
      </Card>
      {selectedAge !== null && (
        <FadeIn>
          <AnnualDetail
            chart={chart}
            age={selectedAge}
            onClose={() => setSelectedAge(null)}
          />
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACING.md},
  card: {gap: SPACING.sm, paddingHorizontal: 0},
  inset: {paddingHorizontal: SPACING.lg},
  content: {width: CONTENT_WIDTH},
});
