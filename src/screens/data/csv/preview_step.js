import {observer} from 'mobx-react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import LinkRow from '../../../components/cells/link_row';
import {CardList} from '../../../components/layout/card';
import ScrollPage from '../../../components/layout/scroll_page';
import Banner from '../../../components/status/banner';
import {formatCount} from '../../../locales/formatters';
import {shortenCell} from './cell_text';
import ColumnSection from './column_section';
import PrefectureSection from './prefecture_section';
import RowSummary from './row_summary';
import StepFooter from './step_footer';

function formatFooterError(t, {mappingErrors, outcome, addedCount}) {
  if (mappingErrors.length > 0) {
    const [{code, field}] = mappingErrors;
    return t(`csv.mappingErrors.${code}`, {field: t(`csv.fields.${field}`)});
  }
  if (outcome !== 'failed') {
    return null;
  }
  return addedCount === 0
    ? t('csv.preview.failed')
    : formatCount(t, 'csv.preview.partlyFailed', addedCount);
}

/** Shows what an import would add, and lets the user correct how the file is read. */
export default observer(function PreviewStep({importer}) {
  const {t} = useTranslation();
  const {table, preview, mapping, defaultPrefectureCode} = importer;
  const form = useForm({defaultValues: {mapping, defaultPrefectureCode}});
  const footerError = formatFooterError(t, importer);
  const newCount = preview?.new.length ?? 0;
  return (
    <FormProvider {...form}>
      <ScrollPage>
        <CardList>
          <LinkRow
            icon="table"
            label={shortenCell(importer.fileName ?? t('csv.file.unnamed'))}
            description={formatCount(t, 'csv.rowCount', table.rows.length)}
            value={t('csv.file.change')}
            disabled={importer.activity !== null}
            onPress={() => importer.pickFile()}
          />
        </CardList>
        {preview && <RowSummary preview={preview} />}
        {importer.activity !== 'writing' && (
          <>
            {preview?.withoutPrefecture.length > 0 && (
              <PrefectureSection
                rowCount={preview.withoutPrefecture.length}
                onChange={importer.setDefaultPrefecture}
              />
            )}
            <ColumnSection
              columns={table.columns}
              onChange={importer.mapColumn}
            />
          </>
        )}
      </ScrollPage>
      <StepFooter
        importer={importer}
        label={
          newCount === 0
            ? t('csv.preview.nothingToAdd')
            : formatCount(t, 'csv.preview.confirm', newCount)
        }
        disabled={!importer.canConfirm}
        onPress={() => importer.confirmImport()}>
        {footerError && <Banner tone="error" message={footerError} />}
      </StepFooter>
    </FormProvider>
  );
});
