import {noop} from 'es-toolkit/function/noop';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Card from '../../components/layout/card';
import Row from '../../components/layout/row';
import AppText from '../../components/text/app_text';
import {formatDate} from '../../locales/formatters';
import {LIGHT_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';

const PAPER_COLOR = '#FFFFFF';
const LOGO_HEIGHT = 36;
const MAX_LOGO_WIDTH = 96;

function Logo({dataUri}) {
  const {t} = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);

  useEffect(() => {
    Image.getSize(
      dataUri,
      (width, height) => setAspectRatio(width / height),
      noop,
    );
  }, [dataUri]);

  return (
    <Image
      accessible
      role="img"
      aria-label={t('branding.logo.title')}
      source={{uri: dataUri}}
      resizeMode="contain"
      style={{
        height: LOGO_HEIGHT,
        width: Math.min(LOGO_HEIGHT * aspectRatio, MAX_LOGO_WIDTH),
      }}
    />
  );
}

/** The top of a report's first page. Paper is white in both themes. */
export default function HeaderPreview({businessName, logoDataUri, today}) {
  const {t} = useTranslation();
  return (
    <Card testID="header-preview" style={styles.paper}>
      <Row>
        {logoDataUri && <Logo dataUri={logoDataUri} />}
        <AppText
          variant="footnote"
          isSerif
          isCompact
          style={styles.businessName}>
          {businessName}
        </AppText>
        <AppText variant="caption" isCompact style={styles.date}>
          {formatDate(t, today)}
        </AppText>
      </Row>
      <View style={styles.titles}>
        <AppText
          variant="caption"
          align="center"
          isSerif
          isCompact
          style={styles.title}>
          {t('report.title')}
        </AppText>
        <AppText
          variant="title"
          align="center"
          isCompact
          style={styles.clientName}>
          {t('branding.preview.clientName')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: {backgroundColor: PAPER_COLOR},
  businessName: {flex: 1, color: LIGHT_COLORS.text},
  date: {color: LIGHT_COLORS.textSecondary},
  titles: {gap: SPACING.xs, paddingVertical: SPACING.md},
  title: {letterSpacing: 2, color: LIGHT_COLORS.accent},
  clientName: {color: LIGHT_COLORS.text},
});
