import {useTranslation} from 'react-i18next';
import Banner from '../status/banner';

const OUTCOME_TONES = {
  pending: 'info',
  cancelled: 'info',
  restored: 'info',
  nothingToRestore: 'warning',
  failed: 'error',
};

/** Explains the `outcome` of a purchase or a restore, when it needs a message. */
export default function TransactionNotice({outcome}) {
  const {t} = useTranslation();
  const tone = OUTCOME_TONES[outcome];
  if (!tone) {
    return null;
  }
  return <Banner tone={tone} message={t(`subscription.outcomes.${outcome}`)} />;
}
