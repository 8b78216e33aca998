import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Button from '../controls/button';
import ScrollPage from '../layout/scroll_page';
import {useColors} from '../themed_styles';
import EmptyState from './empty_state';

/** Fills a screen while its records load, and offers Retry when `hasFailed`. */
export default function LoadStatus({
  hasFailed,
  failureKey = 'common.loadFailed',
  onRetry,
}) {
  const {t} = useTranslation();
  const colors = useColors();
  if (!hasFailed) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.indicator}
      />
    );
  }
  return (
    <ScrollPage>
      <EmptyState
        icon="warning"
        title={t(`${failureKey}.title`)}
        message={t(`${failureKey}.message`)}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({indicator: {flex: 1}});
