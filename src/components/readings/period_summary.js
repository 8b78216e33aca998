import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Row from '../layout/row';
import AppText from '../text/app_text';
import Badge from '../text/badge';
import PillarTiles from './pillar_tiles';

/** A day or year in a list: the tiles of `pillar` beside `title`, an optional `badge` and `children`. */
export default function PeriodSummary({
  pillar,
  title,
  isCurrent = false,
  badge,
  children,
}) {
  const {t} = useTranslation();
  return (
    <Row gap="md">
      <PillarTiles pillar={pillar} />
      <View style={styles.text}>
        <Row gap={null} justify="space-between" canWrap>
          <AppText
            variant="footnote"
            color={isCurrent ? 'accent' : 'text'}
            isBold
            style={styles.title}>
            {title}
          </AppText>
          <Row gap="xs">
            {pillar.isVoid && <Badge label={t('terms.void')} />}
            {badge}
          </Row>
        </Row>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
  title: {flexShrink: 1},
});
