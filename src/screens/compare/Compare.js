import {observer} from 'mobx-react';
import {useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import ChartPairPage from '../../components/chart_pair/chart_pair_page';
import TooFewClients from '../../components/chart_pair/too_few_clients';
import Button from '../../components/controls/button';
import Row from '../../components/layout/row';
import ScrollPage from '../../components/layout/scroll_page';
import ClientPickerSheet from '../../components/sheets/client_picker_sheet';
import EmptyState from '../../components/status/empty_state';
import PaidFeature from '../../components/subscription/paid_feature';
import {formatPairNames} from '../../readings/chart_pair';
import ClientSelect from './client_select';
import SwapButton from './swap_button';

const ComparisonPage = observer(function ComparisonPage({onOpenPicker}) {
  const {t} = useTranslation();
  const store = useStore();
  // A locked screen previews two of the user's own charts behind the blur.
  const selectedClients = store.subscription.canUse('compare')
    ? store.comparison.selectedClients
    : store.clients.sorted.slice(0, 2);
  const emptySideIndex = selectedClients.findIndex(client => !client);

  if (store.clients.count < 2) {
    return (
      <TooFewClients
        title={t('compare.tooFewClients.title')}
        message={t('compare.tooFewClients.message')}
      />
    );
  }

  const selects = (
    <Row>
      {selectedClients.map((client, sideIndex) => (
        <ClientSelect
          key={sideIndex}
          label={t(`compare.sides.${sideIndex}.label`)}
          client={client}
          onPress={() => onOpenPicker(sideIndex)}
        />
      ))}
    </Row>
  );

  if (emptySideIndex !== -1) {
    return (
      <ScrollPage>
        {selects}
        <EmptyState
          icon="compare"
          title={t('compare.unselected.title')}
          message={t('compare.unselected.message')}>
          <Button
            label={t(`compare.sides.${emptySideIndex}.choose`)}
            onPress={() => onOpenPicker(emptySideIndex)}
          />
        </EmptyState>
      </ScrollPage>
    );
  }
  return (
    <ChartPairPage
      charts={selectedClients.map(store.calculateClientChart)}
      names={formatPairNames(t, ...selectedClients)}
      showsNames={false}
      header={selects}
    />
  );
});

/** Two charts side by side with their relations. It gives no verdict. */
export default observer(function Compare({navigation}) {
  const {t} = useTranslation();
  const {comparison, subscription} = useStore();
  const sheetRef = useRef(null);
  const [pickerSideIndex, setPickerSideIndex] = useState(0);

  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => <SwapButton />});
  }, [navigation]);

  function openPicker(sideIndex) {
    setPickerSideIndex(sideIndex);
    sheetRef.current.show();
  }

  return (
    <PaidFeature feature="compare">
      <ComparisonPage onOpenPicker={openPicker} />
      {/* An open sheet would stay above the lock if the subscription lapsed. */}
      {subscription.canUse('compare') && (
        <ClientPickerSheet
          ref={sheetRef}
          title={t(`compare.sides.${pickerSideIndex}.choose`)}
          selectedClientId={comparison.clientIds[pickerSideIndex]}
          excludedClientId={comparison.clientIds[1 - pickerSideIndex]}
          onSelect={clientId =>
            comparison.selectClient(pickerSideIndex, clientId)
          }
        />
      )}
    </PaidFeature>
  );
});
