import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import LinkRow from '../../components/cells/link_row';
import {rowStyles} from '../../components/cells/row_styles';
import useExportDestination from '../../components/hooks/use_export_destination';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import Banner from '../../components/status/banner';
import ProgressBar from '../../components/status/progress_bar';

export default observer(function CsvSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clients, csvTransfer, subscription} = useStore();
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

  /** Returns the props that make a row lead to the Paywall while `feature` is locked. */
  function getLockedProps(feature, name, nextRoute) {
    return subscription.canUse(feature)
      ? {}
      : {
          'aria-label': t('subscription.lockedTab', {name}),
          trailingIcon: 'lock',
          disabled: false,
          onPress: () => navigation.navigate('Paywall', {feature, nextRoute}),
        };
  }

  return (
    <Section title={t('csv.section')}>
      {hasExportFailed && (
        <Banner tone="error" message={t('csv.export.failed')} />
      )}
      <CardList>
        <LinkRow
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
          {...getLockedProps('csvExport', t('csv.export.title'))}
        />
        {isExporting && (
          <View style={rowStyles.stack}>
            <ProgressBar
              label={t('csv.activities.exporting')}
              fraction={csvTransfer.exportProgress}
            />
          </View>
        )}
        <LinkRow
          icon="import"
          label={t('csv.title')}
          description={t('csv.description')}
          onPress={() => navigation.navigate('CsvImport')}
          {...getLockedProps('csvImport', t('csv.title'), {name: 'CsvImport'})}
        />
      </CardList>
    </Section>
  );
});
