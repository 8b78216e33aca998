import {useTranslation} from 'react-i18next';
import TextButton from '../../../components/controls/text_button';
import useEndPresentation from '../../../components/hooks/use_end_presentation';
import Icon from '../../../components/icon';
import Row from '../../../components/layout/row';
import usePagePadding from '../../../components/layout/use_page_padding';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';

export default function PresentationBar() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {paddingHorizontal} = usePagePadding();
  const endPresentation = useEndPresentation();
  return (
    <Row style={[styles.bar, {paddingHorizontal}]}>
      <Icon name="presentation" size={18} color="accent" />
      <AppText
        role="status"
        variant="footnote"
        color="accent"
        isCompact
        style={styles.title}>
        {t('presentation.active')}
      </AppText>
      <TextButton
        label={t('presentation.endShort')}
        aria-label={t('presentation.end')}
        isBold
        onPress={endPresentation}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {backgroundColor: colors.accentTint},
  title: {flex: 1},
  button: {paddingHorizontal: 0, alignItems: 'flex-end'},
}));
