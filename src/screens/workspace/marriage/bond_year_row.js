import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../../components/app_context';
import {rowStyles} from '../../../components/cells/row_styles';
import ElementText from '../../../components/chart/element_text';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {formatSignedNumber} from '../../../locales/formatters';
import {formatCaption} from '../../../readings/basis';
import {describeBondReason} from '../../../readings/marriage';

export default function BondYearRow({bondYear}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {year, age, stem, branch, points, reasons, isVoid} = bondYear;
  return (
    <View accessible role="group" testID="bond-year" style={rowStyles.stack}>
      <Row justify="space-between" canWrap>
        <Row canWrap>
          <AppText variant="heading">
            {t('marriage.bondYears.year', {year})}
          </AppText>
          <ElementText characters={stem + branch} variant="heading" />
          <AppText variant="footnote">{t('format.age', {age})}</AppText>
        </Row>
        <Row gap="xs">
          {isVoid && <Badge label={t('terms.void')} />}
          <Badge
            label={t('marriage.bondYears.points', {points})}
            tone="accent"
          />
        </Row>
      </Row>
      {language === 'en' && (
        <AppText variant="caption">{formatCaption(t, [stem, branch])}</AppText>
      )}
      {reasons.map(reason => (
        <Row key={reason.type} gap="md">
          <AppText
            variant="footnote"
            color="textSecondary"
            style={rowStyles.fill}>
            {describeBondReason(t, reason)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatSignedNumber(reason.points)}
          </AppText>
        </Row>
      ))}
    </View>
  );
}
