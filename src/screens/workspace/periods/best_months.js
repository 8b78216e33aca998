import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../../../components/app_context';
import Icon from '../../../components/icon';
import Card from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import {ScreenWidthContext} from '../../../components/layout/use_page_padding';
import AppText from '../../../components/text/app_text';
import {joinParts} from '../../../locales/formatters';
import {BEST_MONTH_AXES, findBestMonth} from '../../../readings/monthly';
import {describeMonthStart} from '../../../readings/period_text';
import {SPACING} from '../../../theme/metrics';

const MIN_WIDE_SCREEN_WIDTH = 375;
// The largest text in which a start date fits on one line of a wide screen.
const WIDE_DATE_VARIANTS = {ja: 'title', en: 'body'};

function BestMonth({axis, month}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const title = t(`monthly.best.${axis}`);
  const start = describeMonthStart(t, month.termEntry);
  const isNarrow = useContext(ScreenWidthContext) < MIN_WIDE_SCREEN_WIDTH;
  return (
    <Card
      accessible
      role="group"
      aria-label={joinParts(t, [title, start])}
      style={styles.card}>
      <Row gap="xs" justify="center" canWrap>
        <Icon name={axis} size={14} />
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          isCompact
          style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText
        variant={isNarrow ? 'footnote' : WIDE_DATE_VARIANTS[language]}
        align="center"
        isSerif
        isCompact>
        {start}
      </AppText>
    </Card>
  );
}

/** The start of the best of `months` for work, for money and for love. */
export default function BestMonths({months}) {
  return (
    <Row style={styles.cards}>
      {BEST_MONTH_AXES.map(axis => (
        <BestMonth key={axis} axis={axis} month={findBestMonth(months, axis)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: {alignItems: 'stretch'},
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: {flexShrink: 1},
});
