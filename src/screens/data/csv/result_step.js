import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ScrollPage from '../../../components/layout/scroll_page';
import EmptyState from '../../../components/status/empty_state';
import {formatCount} from './import_text';
import RowSummary from './row_summary';
import StepFooter from './step_footer';

export default function ResultStep({importer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {addedCount, preview} = importer;
  return (
    <>
      <ScrollPage>
        <EmptyState
          icon="check"
          title={formatCount(t, 'csv.result.title', addedCount)}
          message={
            preview.invalid.length > 0
              ? t('csv.groups.invalid.explanation')
              : t('csv.result.message')
          }
        />
        <RowSummary preview={preview} />
      </ScrollPage>
      <StepFooter
        importer={importer}
        label={t('csv.result.showClients')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Clients'})}
      />
    </>
  );
}
