import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import FeatureRow from '../../../components/cells/feature_row';
import useChangeAnnouncement from '../../../components/hooks/use_change_announcement';
import {CardList} from '../../../components/layout/card';
import {MAX_FILE_MEGABYTES, MAX_ROW_COUNT} from '../../../documents/csv/table';
import {formatInteger} from '../../../locales/formatters';
import MessagePage from '../message_page';
import StepFooter from './step_footer';

const LIMITS = {
  megabytes: MAX_FILE_MEGABYTES,
  rowCount: formatInteger(MAX_ROW_COUNT),
};
const HINT_ICONS = {required: 'checkCircle', optional: 'add', file: 'document'};

function FileRequirements() {
  const {t} = useTranslation();
  return (
    <MessagePage
      icon="table"
      title={t('csv.file.title')}
      message={t('csv.file.message')}>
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
    </MessagePage>
  );
}

function FileError({error: {code, rowNumber}}) {
  const {t} = useTranslation();
  const advice = t(`csv.fileErrors.${code}.message`, {...LIMITS, rowNumber});
  return (
    <MessagePage
      icon="warning"
      title={t(`csv.fileErrors.${code}.title`)}
      message={`${advice}\n${t('backup.unchanged')}`}
    />
  );
}

/** Says what a file needs, or why the picked one was refused. */
export default observer(function FileStep({importer}) {
  const {t} = useTranslation();
  const {fileError} = importer;
  useChangeAnnouncement(
    fileError && t(`csv.fileErrors.${fileError.code}.title`),
  );
  return (
    <>
      {fileError ? <FileError error={fileError} /> : <FileRequirements />}
      <StepFooter
        importer={importer}
        icon="import"
        label={fileError ? t('csv.file.chooseAnother') : t('csv.file.choose')}
        onPress={() => importer.pickFile()}
      />
    </>
  );
});
