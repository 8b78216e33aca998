import {useTranslation} from 'react-i18next';
import {formatCount} from '../../../locales/formatters';
import CompletionPage from '../completion_page';
import RowSummary from './row_summary';

export default function ResultStep({importer: {addedCount, preview}}) {
  const {t} = useTranslation();
  return (
    <CompletionPage
      title={formatCount(t, 'csv.result.title', addedCount)}
      message={
        preview.invalid.length > 0
          ? t('csv.groups.invalid.explanation')
          : t('csv.result.message')
      }>
      <RowSummary preview={preview} />
    </CompletionPage>
  );
}
