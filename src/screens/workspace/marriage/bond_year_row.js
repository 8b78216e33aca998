import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import PeriodSummary from '../../../components/readings/period_summary';
import ScoreReason from '../../../components/readings/score_reason';
import Badge from '../../../components/text/badge';
import {joinParts} from '../../../locales/formatters';
import {describeBondReason} from '../../../readings/marriage';

export default function BondYearRow({bondYear}) {
  const {t} = useTranslation();
  const {year, age, stem, branch, points, reasons, isVoid} = bondYear;
  return (
    <View accessible role="group" testID="bond-year" style={rowStyles.stack}>
      <PeriodSummary
        pillar={{stem, branch, isVoid}}
        title={joinParts(t, [
          t('marriage.bondYears.year', {year}),
          t('format.age', {age}),
        ])}
        badge={
          <Badge
            label={t('marriage.bondYears.points', {points})}
            tone="accent"
          />
        }>
        {reasons.map(reason => (
          <ScoreReason
            key={reason.type}
            points={reason.points}
            text={describeBondReason(t, reason)}
          />
        ))}
      </PeriodSummary>
    </View>
  );
}
