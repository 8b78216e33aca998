import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/status/banner';

/** Says how many topics were edited for an earlier chart. `onReview` is optional. */
export default observer(function ReviewBanner({wording, onReview}) {
  const {t} = useTranslation();
  const topicCount = wording.editsToReview.length;
  if (topicCount === 0) {
    return null;
  }
  return (
    <Banner
      message={t('reportBuilder.review.message', {topicCount})}
      actionLabel={t('reportBuilder.review.action')}
      onAction={onReview}
    />
  );
});
