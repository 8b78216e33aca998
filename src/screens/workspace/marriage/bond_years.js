import {useTranslation} from 'react-i18next';
import Card, {CardList} from '../../../components/layout/card';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import {MIN_BOND_POINTS} from '../../../readings/marriage';
import BondTimeline from './bond_timeline';
import BondYearRow from './bond_year_row';

/** The `bondYears` among the scored `years`, on a timeline and as a list. */
export default function BondYears({years, bondYears}) {
  const {t} = useTranslation();
  const heading = (
    <SectionHeading
      title={t('marriage.bondYears.title')}
      note={t('marriage.bondYears.range', {
        firstYear: years[0].year,
        lastYear: years.at(-1).year,
      })}
    />
  );
  if (bondYears.length === 0) {
    return (
      <Card testID="bond-years">
        {heading}
        <AppText variant="reading">
          {t('marriage.bondYears.none', {yearCount: years.length})}
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <Card testID="bond-years">
        {heading}
        <AppText variant="reading">
          {t('marriage.bondYears.introduction')}
        </AppText>
        <BondTimeline years={years} bondYears={bondYears} />
      </Card>
      <CardList>
        {bondYears.map(bondYear => (
          <BondYearRow key={bondYear.year} bondYear={bondYear} />
        ))}
      </CardList>
      {bondYears.some(bondYear => bondYear.isVoid) && (
        <AppText variant="caption" color="textSecondary">
          {t('marriage.bondYears.voidNote')}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('marriage.bondYears.footnote', {minPoints: MIN_BOND_POINTS})}
      </AppText>
    </>
  );
}
