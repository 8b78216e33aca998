import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import FeatureRow from '../../../components/cells/feature_row';
import {CardList} from '../../../components/layout/card';
import ScrollPage from '../../../components/layout/scroll_page';
import EmptyState from '../../../components/status/empty_state';
import {MAX_FILE_MEGABYTES, MAX_ROW_COUNT} from '../../../documents/csv/table';
import StepFooter from './step_footer';

const LIMITS = {
  megabytes: MAX_FILE_MEGABYTES,
  rowCount: MAX_ROW_COUNT.toLocaleString('en'),
};
const HINT_ICONS = {required: 'checkCircle', optional: 'add', file: 'document'};

/** Says what a file needs, or why the picked one was refused. */
export default observer(function FileStep({importer}) {
  const {t} = useTranslation();
  const {fileError} = importer;
  return (
    <>
      {fileError ? (
        <ScrollPage key="error" role="alert" aria-live="polite">
          <EmptyState
            icon="warning"
            title={t(`csv.fileErrors.${fileError.code}.title`)}
            message={`${t(`csv.fileErrors.${fileError.code}.message`, {
              ...LIMITS,
              rowNumber: fileError.rowNumber,
            })}\n${t('csv.file.unchanged')}`}
          />
        </ScrollPage>
      ) : (
        <ScrollPage>
          <EmptyState
            icon="table"
            title={t('csv.file.title')}
            message={t('csv.file.message')}
          />
          <CardList>
            {Object.entries(HINT_ICONS).map(([hint, icon]) => (
              <FeatureRow
                key={hint}
                icon={icon}
                title={t(`csv.file.hints.${hint}.title`)}
                description={t(`csv.file.hints.${hint}.description`, LIMITS)}
              />
            ))}
          </CardList>
        </ScrollPage>
      )}
      <StepFooter
        importer={importer}
        label={fileError ? t('csv.file.chooseAnother') : t('csv.file.choose')}
        onPress={() => importer.pickFile()}
      />
    </>
  );
});
