import {useTranslation} from 'react-i18next';
import {
  DAYS_PER_LUCK_YEAR,
  LISTED_PERIOD_COUNT,
  LUCK_PERIOD_YEARS,
} from '../../../bazi/luck';
import {formatSignedNumber} from '../../../locales/formatters';
import {
  BOND_POINTS,
  BOND_SEARCH_YEARS,
  MIN_BOND_POINTS,
} from '../../../readings/marriage';
import {
  BASE_SCORE,
  MAX_SCORE,
  MIN_SCORE,
  SCORE_RULES,
} from '../../../readings/period_scores';
import {Paragraph} from './help_card';
import HelpTable from './help_table';

function PointsTable({title, pointsByCondition}) {
  const {t} = useTranslation();
  return (
    <HelpTable
      headers={[title, t('help.columns.points')]}
      columnWeights={[4, 1]}
      rows={Object.entries(pointsByCondition).map(([condition, points]) => [
        t(`help.conditions.${condition}`),
        formatSignedNumber(points),
      ])}
    />
  );
}

export function LuckHelp({method: {luckRounding}}) {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>{t('help.luck.direction')}</Paragraph>
      <Paragraph>
        {t('help.luck.startAge', {dayCount: DAYS_PER_LUCK_YEAR})}
      </Paragraph>
      <Paragraph>
        {t(`method.settings.luckRounding.${luckRounding}.description`)}
      </Paragraph>
      <Paragraph>
        {t('help.luck.periods', {
          yearCount: LUCK_PERIOD_YEARS,
          periodCount: LISTED_PERIOD_COUNT,
        })}
      </Paragraph>
    </>
  );
}

export function ScoresHelp() {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>
        {t('help.scores.rule', {
          baseScore: BASE_SCORE,
          minScore: MIN_SCORE,
          maxScore: MAX_SCORE,
        })}
      </Paragraph>
      {Object.entries(SCORE_RULES).map(([axis, rules]) => (
        <PointsTable
          key={axis}
          title={t(`scores.axes.${axis}`)}
          pointsByCondition={rules}
        />
      ))}
      <Paragraph>{t('help.scores.notes')}</Paragraph>
    </>
  );
}

export function BondYearsHelp() {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>
        {t('help.bondYears.rule', {
          yearCount: BOND_SEARCH_YEARS,
          minPoints: MIN_BOND_POINTS,
        })}
      </Paragraph>
      <PointsTable
        title={t('terms.pillar.annual')}
        pointsByCondition={BOND_POINTS}
      />
      <Paragraph>{t('help.bondYears.notes')}</Paragraph>
    </>
  );
}
