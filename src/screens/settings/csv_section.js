import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import {rowStyles} from '../../components/cells/row_styles';
import useExportDestination from '../../components/hooks/use_export_destination';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import Banner from '../../components/status/banner';
import ProgressBar from '../../components/status/progress_bar';
import PaidLinkRow from './paid_link_row';

export default observer(function CsvSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clients, csvTransfer} = useStore();
  const chooseDestination = useExportDestination();
  const [hasExportFailed, setHasExportFailed] = useState(false);
  const isExporting = csvTransfer.exportProgress !== null;

  async function exportClients() {
    setHasExportFailed(false);
    const destination = await chooseDestination(t('csv.export.description'));
    if (destination) {
      await csvTransfer
        .exportClients(t, destination)
        .catch(() => setHasExportFailed(true));
    }
  }

  return (
    <Section title={t('csv.section')}>
      {hasExportFailed && (
        <Banner tone="error" message={t('csv.export.failed')} />
      )}
      <CardList>
        <PaidLinkRow
          feature="csvExport"
          icon="export"
          label={t('csv.export.title')}
          description={
            clients.count === 0
              ? t('clients.empty.title')
              : t('csv.export.description')
          }
          trailingIcon={null}
          disabled={isExporting || clients.count === 0}
          onPress={exportClients}
          onLockedPress={() =>
            navigation.navigate('Paywall', {feature: 'csvExport'})
          }
        />
        {isExporting && (
          <View style={rowStyles.stack}>
            <ProgressBar
              label={t('csv.activities.exporting')}
              fraction={csvTransfer.exportProgress}
            />
          </View>
        )}
        <PaidLinkRow
          feature="csvImport"
          icon="import"
          label={t('csv.title')}
          description={t('csv.description')}
          onPress={() => navigation.navigate('CsvImport')}
          onLockedPress={() =>
            navigation.navigate('Paywall', {
              feature: 'csvImport',
              nextRoute: {name: 'CsvImport'},
            })
          }
        />
      </CardList>
    </Section>
  );
});
