import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useStore} from '../../components/app_context';
import PaidFeature from '../../components/subscription/paid_feature';
import FileStep from './csv/file_step';
import PreviewStep from './csv/preview_step';
import ResultStep from './csv/result_step';
import RowList from './csv/row_list';
import useNavigationLock from './use_navigation_lock';

const CurrentStep = observer(function CurrentStep({importer}) {
  useEffect(() => () => importer.resetImport(), [importer]);
  useNavigationLock(importer.activity === 'writing');

  if (importer.outcome === 'completed') {
    return <ResultStep importer={importer} />;
  }
  return importer.table ? (
    <PreviewStep importer={importer} />
  ) : (
    <FileStep importer={importer} />
  );
});

/** Imports clients. With `route.params.rowGroup`, it lists that group of the open preview. */
export default function CsvImport({route}) {
  const {importer} = useStore().csvTransfer;
  const rowGroup = route.params?.rowGroup;
  return (
    <PaidFeature feature="csvImport">
      {rowGroup ? (
        <RowList importer={importer} rowGroup={rowGroup} />
      ) : (
        <CurrentStep importer={importer} />
      )}
    </PaidFeature>
  );
}
